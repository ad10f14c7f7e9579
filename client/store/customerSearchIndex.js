import { useEffect } from "react";

import { diffRecords } from "@/domain/RecordMap";
import { buildSearchIndex, prepareSearchIndex, updateSearchIndex } from "@/domain/search";

import { useBusiness, useRecordsById } from "./records";

// Small enough to fit between two frames on a slow phone.
const PREPARATION_BATCH_SIZE = 100;

let latestIndex = null;
let indexedCustomersById = null;

function getSearchIndex(customersById, countryCode) {
  if (latestIndex?.countryCode !== countryCode) {
    latestIndex = buildSearchIndex(customersById.listRecords(), { countryCode });
  } else if (customersById !== indexedCustomersById) {
    latestIndex = updateSearchIndex(latestIndex, diffRecords(indexedCustomersById, customersById));
  }
  indexedCustomersById = customersById;
  return latestIndex;
}

/** The one index that all screens share. Its `customers` are sorted by name. */
export function useCustomerSearchIndex() {
  const searchIndex = getSearchIndex(useRecordsById("customers"), useBusiness().countryCode);

  useEffect(() => {
    let timer = null;
    function prepareNextBatch() {
      if (!prepareSearchIndex(searchIndex, PREPARATION_BATCH_SIZE)) {
        timer = setTimeout(prepareNextBatch);
      }
    }
    timer = setTimeout(prepareNextBatch);
    return () => clearTimeout(timer);
  }, [searchIndex]);

  return searchIndex;
}
