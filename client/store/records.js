/** Hooks that read the local copy. None of them waits for the network. */

import castArray from "lodash/castArray";
import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";
import { useShallow } from "zustand/react/shallow";

import { BUSINESS_RECORD_ID } from "@/sync/collections";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { useSyncStore } from "./syncStore";

const listRecords = memoizeByIdentity(Object.values);
const getGrouper = memoizeByIdentity((recordsById) => memoize((field) => groupBy(listRecords(recordsById), field)));

/** For event handlers. Components use the hooks. */
export function getRecords() {
  return useSyncStore.getState().records;
}

/** Undefined for a deleted record, and for one that has not arrived yet. */
export function useRecord(collection, recordId) {
  return useSyncStore((state) => state.records[collection][recordId]);
}

export function useRecordsById(collection) {
  return useSyncStore((state) => state.records[collection]);
}

/** All records, unordered. The array keeps its identity until the collection changes. */
export function useRecords(collection) {
  return listRecords(useRecordsById(collection));
}

/** The records whose `field` equals `value`, or one of an array of values, from an index that all callers share. */
export function useRecordsWhere(collection, field, value) {
  function selectRecords(state) {
    const recordsByValue = getGrouper(state.records[collection])(field);
    return castArray(value).flatMap((fieldValue) => recordsByValue[fieldValue] ?? []);
  }
  return useSyncStore(useShallow(selectRecords));
}

/**
 * Undefined until the first pull. Staff receive only `id`, `name`, `timeZone` and `countryCode`.
 *
 * @returns {import("@/api/schema").components["schemas"]["BusinessResponse"] | undefined}
 */
export function useBusiness() {
  return useRecord("businesses", BUSINESS_RECORD_ID);
}

/** False while one of `collections` is still being read from storage, or nothing has been pulled yet. */
export function useAreRecordsLoaded(collections) {
  return useSyncStore(
    (state) =>
      BUSINESS_RECORD_ID in state.records.businesses &&
      collections.every((collection) => state.loadedCollections.includes(collection)),
  );
}
