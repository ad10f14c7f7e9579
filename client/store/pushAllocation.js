import { fetchPushAllocation } from "@/api/pushes";

import { useUser } from "./sessionStore";
import { useSyncStore } from "./syncStore";
import { useCachedResource, useServerResource } from "./useServerResource";

const RESOURCE_NAME = "pushAllocation";
// Bounds the stored value. It covers all 30 days of a capped plan; without a cap, the device derives the rest.
const MAX_CACHED_PUSH_COUNT = 200;

async function fetchNearestPushes(apiClient) {
  const allocation = await fetchPushAllocation(apiClient);
  return { ...allocation, pushes: allocation.pushes.slice(0, MAX_CACHED_PUSH_COUNT) };
}

/** Fetches the allocation after each sync. Mounted once. */
export function usePushAllocationRefresh() {
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  const isEnabled = useUser() !== null && lastSyncedAt !== null;
  useServerResource(RESOURCE_NAME, fetchNearestPushes, { refreshKey: lastSyncedAt, isEnabled });
}

/** @returns {import("@/api/schema").components["schemas"]["PushAllocation"] | undefined} */
export function usePushAllocation() {
  return useCachedResource(RESOURCE_NAME);
}
