import sortBy from "lodash/sortBy";

import { flagDependents } from "./rejections";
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
  /** @type {Map<string, Mutation | null>} By storage key. */
  const unstoredOutcomes = new Map();
  /** @type {Mutation[]} */
  let mutations = [];
  let lastSequence = 0;

  function setMutations(nextMutations) {
    mutations = flagDependents(nextMutations);
  }

  function replaceInMemory({ sequence }, replacement) {
    setMutations(mutations.flatMap((mutation) => (mutation.sequence === sequence ? (replacement ?? []) : mutation)));
  }

  async function loadMutations() {
    const entries = await readJsonEntries(storage, await listStorageKeys(storage, queueKey));
    setMutations(sortBy(entries.map(([, mutation]) => mutation).filter(Boolean), "sequence"));
    lastSequence = mutations.at(-1)?.sequence ?? 0;
  }

  async function writeMutation(mutation) {
    const json = JSON.stringify(mutation);
    try {
      await storage.setItem(getKey(mutation), json);
    } catch {
      // The server can replace the cache, but nothing can replace a mutation.
      await freeStorage();
      await eraseAcknowledgedMutations();
      await storage.setItem(getKey(mutation), json);
    }
    unstoredOutcomes.delete(getKey(mutation));
  }

  /** Resolves to the queue entry, which is rejected from the start if it depends on a rejected create. */
  async function appendMutation(fields) {
    lastSequence += 1;
    // As the server and a restarted app will read it: without `undefined` values and `Date` objects.
    const mutation = JSON.parse(JSON.stringify({ ...fields, sequence: lastSequence }));
    try {
      await writeMutation(mutation);
    } catch (error) {
      // iOS keeps a refused value in memory and stores it with the next write, so a restart would send it.
      await storage.removeItem(getKey(mutation)).catch(() => {});
      throw error;
    }
    setMutations([...mutations, mutation]);
    return mutations.at(-1);
  }

  async function replaceMutation(replacement) {
    await writeMutation(replacement);
    replaceInMemory(replacement, replacement);
  }

  async function removeMutation(mutation) {
    await storage.removeItem(getKey(mutation));
    unstoredOutcomes.delete(getKey(mutation));
    replaceInMemory(mutation, null);
  }

  /**
   * Replaces an answered `mutation` with `rejectedMutation`, or removes it if that is null. Until `persistOutcomes`
   * has stored the outcome, a restart sends `mutation` again, which its idempotency key makes harmless.
   */
  function setOutcome(mutation, rejectedMutation) {
    unstoredOutcomes.set(getKey(mutation), rejectedMutation);
    replaceInMemory(mutation, rejectedMutation);
  }

  async function eraseAcknowledgedMutations() {
    for (const [key, rejectedMutation] of unstoredOutcomes) {
      if (!rejectedMutation) {
        await storage.removeItem(key);
        unstoredOutcomes.delete(key);
      }
    }
  }

  async function persistOutcomes() {
    await eraseAcknowledgedMutations();
    for (const [key, rejectedMutation] of unstoredOutcomes) {
      await storage.setItem(key, JSON.stringify(rejectedMutation));
      unstoredOutcomes.delete(key);
    }
  }

  return {
    getMutations: () => mutations,
    getPendingMutations: () => mutations.filter((mutation) => !mutation.rejection),
    loadMutations,
    appendMutation,
    replaceMutation,
    removeMutation,
    setOutcome,
    persistOutcomes,
    eraseStorage: () => removeStorageKeys(storage, queueKey),
  };
}
