import { useEffect, useState } from "react";

import { previewMerge } from "@/api/customers";
import { useIsOffline } from "@/store/syncStore";

import { useSyncedRequest } from "@/store/useSyncedRequest";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */

/**
 * Loads again when either customer changes and on reconnect. `preview` and `error` are undefined while it loads.
 *
 * @param {Customer} keptCustomer
 * @param {Customer} otherCustomer
 */
export function useMergePreview(keptCustomer, otherCustomer) {
  const sendSyncedRequest = useSyncedRequest();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState({});
  const requestKey = [
    keptCustomer.id,
    keptCustomer.updatedAt,
    otherCustomer.id,
    otherCustomer.updatedAt,
    isOffline,
    attemptCount,
  ].join();

  useEffect(() => {
    let isCurrent = true;
    const storeResponse = (fields) => isCurrent && setResponse({ ...fields, requestKey });
    sendSyncedRequest(previewMerge, keptCustomer.id, otherCustomer.id).then(
      (preview) => storeResponse({ preview }),
      (error) => storeResponse({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sendSyncedRequest, keptCustomer.id, otherCustomer.id, requestKey]);

  const { preview, error } = response.requestKey === requestKey ? response : {};
  return { preview, error, reloadPreview: () => setAttemptCount(attemptCount + 1) };
}
