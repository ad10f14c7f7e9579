import difference from "lodash/difference";
import partition from "lodash/partition";
import { useMemo } from "react";

import { listDuplicatePairs } from "@/domain/customers/duplicates";
import { useRecordsById } from "@/store/records";
import { deviceValues, useDeviceValue } from "@/store/storedValues";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { useDuplicateIndex } from "../common/useDuplicateIndex";

// A device value, so that the owner's answers outlast a sign-out. It holds only ids.
const VALUE_NAME = "dismissedDuplicatePairIds";

const getPairs = memoizeByIdentity(listDuplicatePairs);

/** The possible duplicates, without those that the owner has marked as different people. */
export function useDuplicatePairs() {
  const duplicateIndex = useDuplicateIndex();
  const customersById = useRecordsById("customers");
  const dismissedIds = useDeviceValue(VALUE_NAME);

  const [dismissedPairs, pairs] = useMemo(() => {
    const dismissedIdSet = new Set(dismissedIds);
    const indexedPairs = duplicateIndex ? getPairs(duplicateIndex) : [];
    const currentPairs = indexedPairs.filter(({ customers }) => customers.every(({ id }) => customersById.has(id)));
    return partition(currentPairs, ({ id }) => dismissedIdSet.has(id));
  }, [duplicateIndex, customersById, dismissedIds]);

  function restoreDismissedPairs() {
    const restoredIds = dismissedPairs.map(({ id }) => id);
    return deviceValues.setValue(VALUE_NAME, difference(dismissedIds, restoredIds));
  }

  return {
    isLoading: duplicateIndex === null,
    pairs,
    dismissedCount: dismissedPairs.length,
    dismissPair: (pair) => deviceValues.setValue(VALUE_NAME, [...(dismissedIds ?? []), pair.id]),
    restoreDismissedPairs,
  };
}
