import sortBy from "lodash/sortBy";

import { buildStorageKey, listStorageKeys, readJsonEntries, removeStorageKeys } from "./storageKeys";

/**
 * @typedef {object} Mutation
 * @property {string} id The request's `Idempotency-Key`.
 * @property {number} sequence The position in the queue.
 * @property {"create" | "update" | "delete" | "action"} type
 * @property {string} collection
 * @property {string} recordId
 * @property {string} [recordLabel] The record's name, kept for the case that the record is deleted elsewhere.
 * @property {string} [action] The last path segment of an action.
 * @property {object} [payload] The request body.
 * @property {object} [optimisticFields] Server-set fields to show until the server has answered.
 * @property {boolean} [isDiscardable] The mutation is dropped, not rejected, if its record is gone.
 * @property {{ code: string, status: number | null, fields?: object }} [rejection] Absent while pending.
 */

/** The persisted FIFO of mutations. Each has its own key, so no value grows with the queue. */
export function createMutationQueue({ storage, userId, freeStorage }) {
  const queueKey = buildStorageKey(userId, "mutations");
  const getKey = (mutation) => `${queueKey}:${mutation.sequence}`;
  /** @type {Mutation[]} */
  let mutations = [];
  let lastSequence = 0;

  async function loadMutations() {
    const entries = await readJsonEntries(storage, await listStorageKeys(storage, queueKey));
    mutations = sortBy(entries.map(([, mutation]) => mutation).filter(Boolean), "sequence");
    lastSequence = mutations.at(-1)?.sequence ?? 0;
  }

  async function writeMutation(mutation) {
    const json = JSON.stringify(mutation);
    try {
      await storage.setItem(getKey(mutation), json);
    } catch {
      // The server can replace the cache, but nothing can replace a mutation.
      await freeStorage();
      await storage.setItem(getKey(mutation), json);
    }
  }

  async function appendMutation(fields) {
    lastSequence += 1;
    const mutation = { ...fields, sequence: lastSequence };
    await writeMutation(mutation);
    mutations = [...mutations, mutation];
    return mutation;
  }

  async function replaceMutation(replacement) {
    await writeMutation(replacement);
    mutations = mutations.map((mutation) => (mutation.sequence === replacement.sequence ? replacement : mutation));
  }

  async function removeMutation(removedMutation) {
    await storage.removeItem(getKey(removedMutation));
    mutations = mutations.filter((mutation) => mutation.sequence !== removedMutation.sequence);
  }

  return {
    getMutations: () => mutations,
    getPendingMutations: () => mutations.filter((mutation) => !mutation.rejection),
    loadMutations,
    appendMutation,
    replaceMutation,
    removeMutation,
    eraseStorage: () => removeStorageKeys(storage, queueKey),
  };
}
