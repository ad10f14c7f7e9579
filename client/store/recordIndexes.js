import groupBy from "lodash/groupBy";

import { buildChangedGroups } from "@/domain/recordGroups";
import { diffRecords } from "@/domain/RecordMap";

const NO_RECORDS = [];

/** @type {Record<string, { recordsById: object, recordsByValue: Record<string, object[]> }>} By collection and field. */
const latestIndexes = {};

function getRecordsByValue(records, collection, field) {
  const recordsById = records[collection];
  const indexKey = `${collection}.${field}`;
  latestIndexes[indexKey] ??= { recordsById, recordsByValue: groupBy(recordsById.listRecords(), field) };
  const index = latestIndexes[indexKey];
  if (index.recordsById !== recordsById) {
    const diff = diffRecords(index.recordsById, recordsById);
    const changedGroups = buildChangedGroups(index.recordsByValue, diff, (record) => [record[field]]);
    Object.assign(index.recordsByValue, changedGroups);
    index.recordsById = recordsById;
  }
  return index.recordsByValue;
}

/**
 * The records whose `field` equals `value`, or one of an array of values, unordered. The result for a single value
 * keeps its identity until one of its records changes.
 *
 * @param {import("@/sync/collections").Records} records
 */
export function listRecordsWhere(records, collection, field, value) {
  const recordsByValue = getRecordsByValue(records, collection, field);
  const getGroup = (fieldValue) => recordsByValue[fieldValue] ?? NO_RECORDS;
  return Array.isArray(value) ? value.flatMap(getGroup) : getGroup(value);
}
