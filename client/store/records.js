/** Hooks that read the local copy. None of them waits for the network. */

import { useShallow } from "zustand/react/shallow";

import { BUSINESS_RECORD_ID } from "@/sync/collections";

import { listRecordsWhere } from "./recordIndexes";
import { useSyncStore } from "./syncStore";

/** For event handlers. Components use the hooks. */
export function getRecords() {
  return useSyncStore.getState().records;
}

/** Undefined for a deleted record, and for one that has not arrived yet. */
export function useRecord(collection, recordId) {
  return useSyncStore((state) => state.records[collection].get(recordId));
}

export function useRecordsById(collection) {
  return useSyncStore((state) => state.records[collection]);
}

/** All records, unordered. The array keeps its identity until the collection changes. */
export function useRecords(collection) {
  return useRecordsById(collection).listRecords();
}

/** The records whose `field` equals `value`, or one of an array of values, from an index that all callers share. */
export function useRecordsWhere(collection, field, value) {
  return useSyncStore(useShallow((state) => listRecordsWhere(state.records, collection, field, value)));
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
      state.records.businesses.has(BUSINESS_RECORD_ID) &&
      collections.every((collection) => state.loadedCollections.includes(collection)),
  );
}
