import reject from "lodash/reject";

import { createMutex } from "@/utils/mutex";

import { createCache } from "./cache";
import { COLLECTION_NAMES } from "./collections";
import { createMutationQueue } from "./mutationQueue";
import { applyMutations, listPageChanges, reuseEqualRecords } from "./recordChanges";
import { buildSupersededMutation, listDependents, SUPERSEDED_CODE } from "./rejections";

/** One user's local copy of the business: the cache with the pending mutations applied on top. It sends no request. */
export function createReplica({ storage, userId, serverClock, createId, onChange }) {
  const cache = createCache({ storage, userId });
  const queue = createMutationQueue({ storage, userId, freeStorage });
  const runExclusive = createMutex();
  // Only the change feed tells which children the server deleted with a record. Until then the mutation hides them.
  const confirmedDeletions = new Set();
  let records = cache.getRecords();
  let loadedCollections = [];
  let isStorageFull = false;

  function predictRecords() {
    const mutations = queue.getPendingMutations();
    return reuseEqualRecords(records, applyMutations(cache.getRecords(), mutations), mutations);
  }

  function publishState(nextRecords = predictRecords()) {
    records = nextRecords;
    onChange({ records, mutations: queue.getMutations(), cursor: cache.getCursor(), loadedCollections, isStorageFull });
  }

  function freeStorage() {
    isStorageFull = true;
    return cache.eraseStorage();
  }

  /** Reads what has not been read yet, so it can be called again after a failure. */
  async function loadStoredState() {
    if (loadedCollections.length === 0) {
      await Promise.all([queue.loadMutations(), cache.loadCursor(), serverClock.loadOffset()]);
    }
    for (const collection of COLLECTION_NAMES.slice(loadedCollections.length)) {
      await cache.loadCollection(collection);
      loadedCollections = [...loadedCollections, collection];
      publishState();
    }
  }

  /** A mutation leaves storage only after its record is stored. With full storage, syncing continues in memory. */
  async function writeStorage() {
    try {
      await cache.persistChanges();
      await queue.persistOutcomes();
      isStorageFull = false;
    } catch {
      isStorageFull = true;
    }
  }

  async function persistChanges() {
    await writeStorage();
    publishState();
  }

  function appendMutation({ buildPayload, ...fields }) {
    const record = records[fields.collection].get(fields.recordId);
    const payload = buildPayload?.(record);
    const { name, title, number } = record ?? payload ?? {};
    return queue.appendMutation({ ...fields, id: createId(), payload, recordLabel: name ?? title ?? number });
  }

  /** Each request holds a mutation's fields and `buildPayload`, which receives the record as it is shown. */
  async function enqueueMutations(requests) {
    // An append to a queue that failed to load would overwrite a stored mutation.
    await loadStoredState();
    const mutations = [];
    try {
      for (const request of requests) {
        mutations.push(await appendMutation(request));
      }
    } finally {
      publishState(applyMutations(records, reject(mutations, "rejection")));
    }
  }

  async function acknowledgeMutation(mutation, record) {
    cache.applyChanges([{ collection: mutation.collection, recordId: mutation.recordId, record }]);
    if (mutation.type === "delete" && !record) {
      confirmedDeletions.add(mutation);
    } else {
      queue.setOutcome(mutation, buildSupersededMutation(mutation, record, queue.getPendingMutations()));
    }
    // Each attempt serialises every unstored shard, so full storage is tried again only at the end of the sync.
    if (!isStorageFull) {
      await writeStorage();
    }
    // Predicting applies the whole queue, so the predicted records stay on screen until the queue is empty.
    publishState(getNextMutation() ? records : predictRecords());
  }

  function getNextMutation() {
    return queue.getPendingMutations().find((mutation) => !confirmedDeletions.has(mutation));
  }

  function rejectMutation(mutation, { code, status, fields }) {
    queue.setOutcome(mutation, { ...mutation, rejection: { code, status, fields } });
    return persistChanges();
  }

  /** @param {import("@/api/schema").components["schemas"]["ChangesResponse"]} page */
  function applyPage(page) {
    const startsFullPull = page.resyncRequired || !cache.getCursor();
    if (startsFullPull) {
      cache.startFullPull();
    }
    cache.applyChanges(listPageChanges(page), page.cursor);
    if (!page.hasMore) {
      cache.finishPull();
      confirmedDeletions.forEach((mutation) => queue.setOutcome(mutation, null));
      confirmedDeletions.clear();
    }
    // Publishing each page of a long pull would copy and index the collections in quadratic time.
    if (startsFullPull || !page.hasMore) {
      publishState();
    }
  }

  function findRejectedMutation(mutationId) {
    return queue.getMutations().find(({ id, rejection }) => id === mutationId && rejection);
  }

  async function retryMutation(mutationId) {
    // A write can evict the stored cache, which would leave the cursor ahead of the collections not yet read.
    await loadStoredState();
    const rejectedMutation = findRejectedMutation(mutationId);
    if (!rejectedMutation) {
      return;
    }
    const { rejection, ...mutation } = rejectedMutation;
    await (rejection.code === SUPERSEDED_CODE ? repeatEdit(mutation) : queue.replaceMutation(mutation));
    publishState();
  }

  /** A new edit with the same values: the server has stored the old id, and the old time and position would lose. */
  async function repeatEdit(mutation) {
    const updatedAt = serverClock.createTimestamp(records[mutation.collection].get(mutation.recordId)?.updatedAt);
    await queue.appendMutation({ ...mutation, id: createId(), payload: { ...mutation.payload, updatedAt } });
    await queue.removeMutation(mutation);
  }

  async function discardMutation(mutationId) {
    const mutation = findRejectedMutation(mutationId);
    const discardedMutations = mutation ? [mutation, ...listDependents(queue.getMutations(), mutation)] : [];
    // Dependents first: after a crash, one without its rejected create would be sent.
    for (const discardedMutation of discardedMutations.reverse()) {
      await queue.removeMutation(discardedMutation);
      publishState(records);
    }
  }

  function serializeCalls(task) {
    return (...parameters) => runExclusive(() => task(...parameters));
  }

  return {
    getCursor: cache.getCursor,
    getNextMutation,
    loadStoredState: serializeCalls(loadStoredState),
    enqueueMutations: serializeCalls(enqueueMutations),
    acknowledgeMutation: serializeCalls(acknowledgeMutation),
    rejectMutation: serializeCalls(rejectMutation),
    retryMutation: serializeCalls(retryMutation),
    discardMutation: serializeCalls(discardMutation),
    applyPage: serializeCalls(applyPage),
    persistChanges: serializeCalls(persistChanges),
    eraseCache: serializeCalls(cache.eraseStorage),
    eraseQueue: serializeCalls(queue.eraseStorage),
  };
}
