import { useEffect } from "react";

import { buildSearchIndex, prepareSearchIndex, updateSearchIndex } from "@/domain/search";

import { useBusiness, useRecords } from "./records";

// Small enough to fit between two frames on a slow phone.
const PREPARATION_BATCH_SIZE = 100;

let latestIndex = null;
let indexedCustomers = null;

function getSearchIndex(customers, countryCode) {
  if (latestIndex?.countryCode !== countryCode) {
    latestIndex = buildSearchIndex(customers, { countryCode });
  } else if (customers !== indexedCustomers) {
    latestIndex = updateSearchIndex(latestIndex, customers);
  }
  indexedCustomers = customers;
  return latestIndex;
}

/** The one index that all screens share. Its `customers` are sorted by name. */
export function useCustomerSearchIndex() {
  const searchIndex = getSearchIndex(useRecords("customers"), useBusiness().countryCode);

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
