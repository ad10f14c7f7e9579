import partition from "lodash/partition";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isConnectionError } from "@/api/errors";
import { createEmptyRecords } from "@/sync/collections";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

/** Written by the sync session, and reset by the runtime at sign-out. */
export const useSyncStore = create(() => ({
  records: createEmptyRecords(),
  loadedCollections: [],
  cursor: null,
  mutations: [],
  isStorageFull: false,
  isConnected: true,
  isSyncing: false,
  syncError: null,
  lastSyncedAt: null,
}));

const splitMutations = memoizeByIdentity((mutations) => {
  const [rejectedMutations, pendingMutations] = partition(mutations, "rejection");
  return { rejectedMutations, pendingMutations, pendingIds: new Set(pendingMutations.map(({ recordId }) => recordId)) };
});

export function selectPendingMutations(state) {
  return splitMutations(state.mutations).pendingMutations;
}

function selectIsOffline(state) {
  return !state.isConnected || isConnectionError(state.syncError);
}

/** True without a network, and on a network that does not reach the server. */
export function useIsOffline() {
  return useSyncStore(selectIsOffline);
}

/** True for a record whose change cannot be sent now. The moment between a save and its response does not count. */
export function useIsUnsynced(recordId) {
  return useSyncStore(
    (state) =>
      (!state.isConnected || state.syncError !== null) && splitMutations(state.mutations).pendingIds.has(recordId),
  );
}

export function useSyncStatus() {
  return useSyncStore(
    useShallow((state) => ({
      isOffline: selectIsOffline(state),
      hasServerError: state.syncError !== null && !selectIsOffline(state),
      isStorageFull: state.isStorageFull,
      pendingMutations: selectPendingMutations(state),
      rejectedMutations: splitMutations(state.mutations).rejectedMutations,
    })),
  );
}
