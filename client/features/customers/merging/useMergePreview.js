import { useEffect, useState } from "react";

import { previewMerge } from "@/api/customers";
import { useIsOffline } from "@/store/syncStore";

import { useSyncedRequest } from "@/store/useSyncedRequest";

/** Loads again when either customer changes and on reconnect. `preview` and `error` are undefined while it loads. */
export function useMergePreview(kept, other) {
  const sendSyncedRequest = useSyncedRequest();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState({});
  const requestKey = [kept.id, kept.updatedAt, other.id, other.updatedAt, isOffline, attemptCount].join();

  useEffect(() => {
    let isCurrent = true;
    const storeResponse = (fields) => isCurrent && setResponse({ ...fields, requestKey });
    sendSyncedRequest(previewMerge, kept.id, other.id).then(
      (preview) => storeResponse({ preview }),
      (error) => storeResponse({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sendSyncedRequest, kept.id, other.id, requestKey]);

  const { preview, error } = response.requestKey === requestKey ? response : {};
  return { preview, error, reloadPreview: () => setAttemptCount(attemptCount + 1) };
}
