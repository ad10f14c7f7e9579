/** Lets an index of a collection follow an edit without grouping every record again. */

/**
 * Returns a new array for each of the `groups` that `diff` changes, by key.
 *
 * @param {Record<string, object[]>} groups
 * @param {import("./RecordMap").RecordDiff} diff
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
