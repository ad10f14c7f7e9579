import { createMutex } from "@/utils/mutex";

import { createRecordActions } from "./recordActions";
import { createReplica } from "./replica";
import { createServerClock } from "./serverClock";
import { createTransport } from "./transport";

/**
 * Synchronises one user's local copy of the business with the server. It starts no timer: `scheduler.js` decides when
 * `syncRecords` runs. `onChange` receives the cache with the pending mutations applied on top.
 */
export function createSyncEngine({ apiClient, storage, userId, createId, onChange, getDeviceTime = Date.now }) {
  const serverClock = createServerClock({ storage, getDeviceTime });
  const replica = createReplica({ storage, userId, serverClock, createId, onChange });
  const transport = createTransport(apiClient);
  // One request at a time: a slow response could otherwise bring back a deleted record.
  const runNetworkTask = createMutex();

  async function pushMutations() {
    for (let mutation = replica.getNextMutation(); mutation; mutation = replica.getNextMutation()) {
      const { record, rejection } = await transport.pushMutation(mutation);
      await (rejection ? replica.rejectMutation(mutation, rejection) : replica.acknowledgeMutation(mutation, record));
    }
  }

  async function pullChanges() {
    let page;
    do {
      page = await transport.pullPage(replica.getCursor());
      await serverClock.updateOffset(page.serverTime);
      await replica.applyPage(page);
    } while (page.hasMore);
  }

  async function syncRecords() {
    await replica.loadStoredState();
    try {
      await pushMutations();
      await pullChanges();
    } finally {
      // Once for all pages: each page touches most shards, so a write per page would cost quadratic time.
      await replica.persistChanges();
    }
  }

  return {
    ...createRecordActions({ enqueueMutations: replica.enqueueMutations, serverClock, createId }),
    loadStoredState: replica.loadStoredState,
    /** Pushes the queue, then pulls. Rejects if it has to be called again. */
    syncRecords: () => runNetworkTask(syncRecords),
    retryMutation: replica.retryMutation,
    /** Also discards the mutations that depend on it. */
    discardMutation: replica.discardMutation,
    /** Resolves once no request can write to storage any more. */
    async stopRequests() {
      transport.abortRequests();
      await runNetworkTask(() => {});
    },
    eraseCache: replica.eraseCache,
    eraseQueue: replica.eraseQueue,
  };
}
