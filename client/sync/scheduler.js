import { getBackoffDelay } from "./backoff";

/** Runs `syncRecords` on request, merges the requests that arrive during a run, and retries a failed run. */
export function createSyncScheduler({ syncRecords, onStatusChange }) {
  let currentRun = null;
  let nextRun = null;
  let retryTimer = null;
  let failureCount = 0;
  let isStopped = false;

  async function runSync() {
    clearTimeout(retryTimer);
    onStatusChange({ isSyncing: true });
    try {
      await syncRecords();
      failureCount = 0;
      onStatusChange({ isSyncing: false, syncError: null, lastSyncedAt: new Date().toISOString() });
      return true;
    } catch (syncError) {
      if (!isStopped) {
        failureCount += 1;
        retryTimer = setTimeout(requestSync, getBackoffDelay(failureCount));
        onStatusChange({ isSyncing: false, syncError });
      }
      return false;
    }
  }

  /** Resolves, to whether it succeeded, after a run that started no earlier than this call. */
  function requestSync() {
    if (isStopped) {
      return Promise.resolve(false);
    }
    if (!currentRun) {
      currentRun = runSync().finally(() => {
        currentRun = null;
        nextRun = null;
      });
      return currentRun;
    }
    nextRun ??= currentRun.then(requestSync);
    return nextRun;
  }

  function stopScheduler() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestSync, stopScheduler };
}
