import { useCallback } from "react";

import { useRuntime } from "./runtime";
import { useSyncStore } from "./syncStore";

/** Returns a function that calls `sendRequest(apiClient, ...parameters)` once the server has the pending mutations. */
export function useSyncedRequest() {
  const { apiClient, requestSync } = useRuntime();

  return useCallback(
    async (sendRequest, ...parameters) => {
      if (!(await requestSync())) {
        throw useSyncStore.getState().syncError ?? new Error("sync session ended before the request was sent");
      }
      return sendRequest(apiClient, ...parameters);
    },
    [apiClient, requestSync],
  );
}
