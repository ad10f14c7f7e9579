import { useCallback, useEffect, useRef, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "./runtime";
import { userValues } from "./storedValues";
import { useIsOffline } from "./syncStore";

/**
 * A read-only API response that is cached on the device: `data` is the last known value, at once and offline too.
 * It is fetched on mount, on reconnect and when `refreshKey` changes. Pass the sync cursor to follow the records.
 *
 * @param {string} name The cache key.
 * @param {(apiClient: import("@/api/client").ApiClient) => Promise<unknown>} fetchResource Must keep its identity.
 */
export function useServerResource(name, fetchResource, { refreshKey, isEnabled = true, valueStore = userValues } = {}) {
  const { apiClient } = useRuntime();
  const isOffline = useIsOffline();
  const cachedValue = useStore(valueStore.useStore, (values) => values[name]);
  const [error, setError] = useState(null);
  const latestRequestRef = useRef(null);

  const refreshResource = useCallback(() => {
    const request = fetchResource(apiClient);
    latestRequestRef.current = request;
    const isLatest = () => latestRequestRef.current === request;

    async function storeResponse(data) {
      if (isLatest()) {
        setError(null);
        await valueStore.setValue(name, { data, fetchedAt: new Date().toISOString() });
      }
    }
    return request.then(storeResponse, (requestError) => isLatest() && setError(requestError));
  }, [apiClient, fetchResource, name, valueStore]);

  useEffect(() => {
    if (isEnabled && !isOffline) {
      refreshResource();
    }
    return () => {
      latestRequestRef.current = null;
    };
  }, [isEnabled, isOffline, refreshKey, refreshResource]);

  return { data: cachedValue?.data, fetchedAt: cachedValue?.fetchedAt, error, refreshResource };
}

/** The `data` that `useServerResource` has cached under `name`. Sends no request. */
export function useCachedResource(name, valueStore = userValues) {
  return useStore(valueStore.useStore, (values) => values[name]?.data);
}
