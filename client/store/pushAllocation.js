import { useUserValue } from "./storedValues";

const RESOURCE_NAME = "pushAllocation";

/** @returns {import("@/api/schema").components["schemas"]["PushAllocation"] | undefined} */
export function usePushAllocation() {
  return useUserValue(RESOURCE_NAME)?.data;
}
