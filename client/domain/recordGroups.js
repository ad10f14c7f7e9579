/** Lets an index of a collection follow an edit without grouping every record again. */

import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

/** @typedef {{ addedRecords: object[], removedRecords: Set<object> }} RecordDiff An edit is a removal and an addition. */

/** The records of a collection, unordered, in one array that all callers share. */
export const listRecords = memoizeByIdentity(Object.values);

/**
 * Compares records by identity.
 *
 * @returns {RecordDiff}
 */
export function diffRecords(previousById, nextById) {
  const previousRecords = listRecords(previousById);
  const nextRecords = listRecords(nextById);
  // A copied collection keeps its order, so only the records between the equal ends need a lookup by id.
  let start = 0;
  let previousEnd = previousRecords.length;
  let nextEnd = nextRecords.length;
  while (start < nextEnd && previousRecords[start] === nextRecords[start]) {
    start += 1;
  }
  while (nextEnd > start && previousRecords[previousEnd - 1] === nextRecords[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return {
    addedRecords: nextRecords.slice(start, nextEnd).filter((record) => previousById[record.id] !== record),
    removedRecords: new Set(
      previousRecords.slice(start, previousEnd).filter((record) => nextById[record.id] !== record),
    ),
  };
}

/**
 * Returns a new array for each of the `groups` that `diff` changes, by key.
 *
 * @param {Record<string, object[]>} groups
 * @param {RecordDiff} diff
 * @param {(record: object) => string[]} listKeys The keys of the groups that a record belongs to.
 */
export function buildChangedGroups(groups, { addedRecords, removedRecords }, listKeys) {
  const changedGroups = {};
  function getChangedGroup(key) {
    changedGroups[key] ??= groups[key]?.filter((record) => !removedRecords.has(record)) ?? [];
    return changedGroups[key];
  }
  removedRecords.forEach((record) => listKeys(record).forEach(getChangedGroup));
  addedRecords.forEach((record) => listKeys(record).forEach((key) => getChangedGroup(key).push(record)));
  return changedGroups;
}
