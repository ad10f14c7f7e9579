import { fetchChanges, sendMutation } from "@/api/changes";
import { DEFAULT_TIMEOUT_MS } from "@/api/client";

const MAX_TIMEOUT_MS = 240_000;
const MAX_SERVER_ERROR_COUNT = 3;
const RETRYABLE_CLIENT_STATUSES = [401, 429];

/** The engine's two requests. A thrown error means that the same request should be tried again later. */
export function createTransport(apiClient) {
  const abortController = new AbortController();
  let timeoutMs = DEFAULT_TIMEOUT_MS;
  // A retry by the user creates a new mutation object, and so starts a new count.
  const serverErrorCounts = new WeakMap();

  async function runRequest(sendRequest) {
    try {
      const result = await sendRequest({ timeout: timeoutMs, signal: abortController.signal });
      timeoutMs = DEFAULT_TIMEOUT_MS;
      return result;
    } catch (error) {
      // A large request on a slow connection would otherwise never finish.
      if (error.code === "timeout") {
        timeoutMs = Math.min(timeoutMs * 2, MAX_TIMEOUT_MS);
      }
      throw error;
    }
  }

  /** Resolves to `{ record }`, where null is a deleted record, or to `{ rejection }`. */
  async function pushMutation(mutation) {
    try {
      return { record: await runRequest((options) => sendMutation(apiClient, mutation, options)) };
    } catch (error) {
      const serverErrorCount = (serverErrorCounts.get(mutation) ?? 0) + (error.status === 500 ? 1 : 0);
      serverErrorCounts.set(mutation, serverErrorCount);
      if (!isRefusal(error) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        throw error;
      }
      return isObsolete(mutation, error) ? { record: null } : { rejection: error };
    }
  }

  return {
    pushMutation,
    pullPage: (cursor) => runRequest((options) => fetchChanges(apiClient, cursor, options)),
    abortRequests: () => abortController.abort(),
  };
}

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Deleting or marking a record that is already gone loses nothing that the user typed. */
function isObsolete(mutation, { status }) {
  return (mutation.type === "delete" || mutation.isDiscardable) && (status === 404 || status === 410);
}
