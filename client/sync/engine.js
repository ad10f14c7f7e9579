import isEmpty from "lodash/isEmpty";

import { createMutex } from "@/utils/mutex";

import { createCache } from "./cache";
import { BUSINESS_RECORD_ID, COLLECTION_NAMES } from "./collections";
import { createMutationQueue } from "./mutationQueue";
import { createRecordActions } from "./recordActions";
import { applyMutations, listRemovals } from "./recordChanges";
import { getSupersededValues, listDependents, rejectMutation, SUPERSEDED_CODE } from "./rejections";
import { createServerClock } from "./serverClock";
import { createTransport } from "./transport";

/**
 * Keeps one user's local copy of the business in step with the server. It starts no timer: `scheduler.js` decides when
 * `syncRecords` runs. `onChange` receives the cache with the pending mutations applied on top.
 */
export function createSyncEngine({ apiClient, storage, userId, createId, onChange, getDeviceTime = Date.now }) {
  const cache = createCache({ storage, userId });
  const queue = createMutationQueue({ storage, userId, freeStorage: cache.eraseStorage });
  const serverClock = createServerClock({ storage, getDeviceTime });
  const transport = createTransport(apiClient);
  // One request at a time: a slow response could otherwise bring back a deleted record.
  const runNetworkTask = createMutex();
  // Guards the queue and the cache. It is never held during a request, so a save does not wait for the network.
  const runStorageTask = createMutex();
  let records = cache.getRecords();
  let loadedCollections = [];
  let isStorageFull = false;

  function publishState(nextRecords = applyMutations(cache.getRecords(), queue.getPendingMutations())) {
    records = nextRecords;
    onChange({ records, mutations: queue.getMutations(), cursor: cache.getCursor(), loadedCollections, isStorageFull });
  }

  async function loadStoredState() {
    await Promise.all([queue.loadMutations(), cache.loadCursor(), serverClock.loadOffset()]);
    for (const collection of COLLECTION_NAMES) {
      await cache.loadCollection(collection);
      loadedCollections = [...loadedCollections, collection];
      publishState();
    }
  }

  async function enqueueMutation(fields, buildPayload) {
    const record = records[fields.collection][fields.recordId];
    const payload = buildPayload(record);
    const { name, title, number } = record ?? payload ?? {};
    const recordLabel = name ?? title ?? number;
    const mutation = await queue.appendMutation({ ...fields, id: createId(), payload, recordLabel });
    publishState(applyMutations(records, [mutation]));
  }

  async function acknowledgeMutation(mutation, record) {
    const { collection, recordId } = mutation;
    const changes = record
      ? [{ collection, recordId, record }]
      : listRemovals(cache.getRecords(), collection, [recordId]);
    cache.applyChanges(changes);
    isStorageFull = !(await cache.persistChanges());

    const supersededValues = getSupersededValues(mutation, record);
    if (isEmpty(supersededValues)) {
      await queue.removeMutation(mutation);
    } else {
      const rejection = { code: SUPERSEDED_CODE, status: null };
      await queue.replaceMutation({ ...mutation, payload: supersededValues, rejection });
    }
  }

  async function pushMutations() {
    while (queue.getPendingMutations().length > 0) {
      const [mutation] = queue.getPendingMutations();
      const { record, rejection } = await transport.pushMutation(mutation);
      await runStorageTask(async () => {
        await (rejection ? rejectMutation(queue, mutation, rejection) : acknowledgeMutation(mutation, record));
        publishState();
      });
    }
  }

  function applyPage(page) {
    if (page.resyncRequired || !cache.getCursor()) {
      cache.clearRecords();
    }
    cache.applyChanges(listPageChanges(page), page.cursor);
    publishState();
  }

  async function pullChanges() {
    try {
      let page;
      do {
        page = await transport.pullPage(cache.getCursor());
        await serverClock.updateOffset(page.serverTime);
        await runStorageTask(() => applyPage(page));
      } while (page.hasMore);
    } finally {
      // Once for all pages: each page touches most shards, so a write per page would cost quadratic time.
      await runStorageTask(persistCache);
    }
  }

  async function persistCache() {
    isStorageFull = !(await cache.persistChanges());
    publishState(records);
  }

  /** Runs `handleMutation` for the rejected mutation `mutationId` and for those that depend on it. */
  async function resolveRejection(mutationId, handleMutation) {
    const mutation = queue.getMutations().find(({ id, rejection }) => id === mutationId && rejection);
    if (!mutation) {
      return;
    }
    try {
      for (const affectedMutation of [mutation, ...listDependents(queue.getMutations(), mutation)]) {
        await handleMutation(affectedMutation);
      }
    } finally {
      publishState();
    }
  }

  function requeueMutation({ rejection, ...mutation }) {
    if (rejection?.code !== SUPERSEDED_CODE) {
      return queue.replaceMutation(mutation);
    }
    // The server has stored the old id, and the old time would lose again.
    const updatedAt = serverClock.createTimestamp(records[mutation.collection][mutation.recordId]?.updatedAt);
    return queue.replaceMutation({ ...mutation, id: createId(), payload: { ...mutation.payload, updatedAt } });
  }

  return {
    ...createRecordActions({
      enqueueMutation: (fields, buildPayload) => runStorageTask(() => enqueueMutation(fields, buildPayload)),
      serverClock,
      createId,
    }),
    loadStoredState: () => runStorageTask(loadStoredState),
    /** Pushes the queue, then pulls. Rejects if it has to be called again. */
    syncRecords: () => runNetworkTask(() => pushMutations().then(pullChanges)),
    retryMutation: (mutationId) => runStorageTask(() => resolveRejection(mutationId, requeueMutation)),
    discardMutation: (mutationId) => runStorageTask(() => resolveRejection(mutationId, queue.removeMutation)),
    /** Resolves once no request can write to storage any more. */
    async stopRequests() {
      transport.abortRequests();
      await runNetworkTask(() => {});
    },
    eraseCache: () => runStorageTask(cache.eraseStorage),
    eraseQueue: () => runStorageTask(queue.eraseStorage),
  };
}

/** @param {import("@/api/schema").components["schemas"]["ChangesResponse"]} page */
function listPageChanges(page) {
  const collectionChanges = COLLECTION_NAMES.flatMap((collection) => {
    const { records = [], removedIds = [] } = page.collections[collection] ?? {};
    return [
      ...records.map((record) => ({ collection, recordId: record.id, record })),
      ...removedIds.map((recordId) => ({ collection, recordId, record: null })),
    ];
  });
  return [{ collection: "businesses", recordId: BUSINESS_RECORD_ID, record: page.business }, ...collectionChanges];
}
