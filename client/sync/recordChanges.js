import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import isMatch from "lodash/isMatch";
import mapValues from "lodash/mapValues";
import maxBy from "lodash/maxBy";

import { diffRecords } from "@/domain/RecordMap";

import { BUSINESS_RECORD_ID, COLLECTION_NAMES, COLLECTIONS } from "./collections";

/** @typedef {import("./collections").Records} Records */
/** @typedef {{ collection: string, recordId: string, record: object | null }} RecordChange A null record is a removal. */

export const getRecordKey = ({ collection, recordId }) => `${collection}/${recordId}`;

/**
 * A collection without changes keeps its identity.
 *
 * @param {Records} records
 * @param {RecordChange[]} changes
 * @returns {Records}
 */
export function applyRecordChanges(records, changes) {
  const changedCollections = mapValues(groupBy(changes, "collection"), (collectionChanges, collection) =>
    records[collection].applyChanges(collectionChanges),
  );
  return { ...records, ...changedCollections };
}

/**
 * @param {import("@/api/schema").components["schemas"]["ChangesResponse"]} page
 * @returns {RecordChange[]}
 */
export function listPageChanges(page) {
  const collectionChanges = COLLECTION_NAMES.flatMap((collection) => {
    const { records = [], removedIds = [] } = page.collections[collection] ?? {};
    return [
      ...records.map((record) => ({ collection, recordId: record.id, record })),
      ...removedIds.map((recordId) => ({ collection, recordId, record: null })),
    ];
  });
  return [{ collection: "businesses", recordId: BUSINESS_RECORD_ID, record: page.business }, ...collectionChanges];
}

/**
 * Lists the removals that deleting `recordIds` causes, children included.
 *
 * @param {Records} records
 * @returns {RecordChange[]}
 */
export function listRemovals(records, collection, recordIds) {
  const parentIds = new Set(recordIds);
  const childRemovals = (COLLECTIONS[collection].children ?? []).flatMap((child) => {
    const childIds = records[child.collection]
      .listRecords()
      .filter((record) => parentIds.has(record[child.foreignKey]) && isMatch(record, child.match))
      .map((record) => record.id);
    return childIds.length > 0 ? listRemovals(records, child.collection, childIds) : [];
  });
  return [...recordIds.map((recordId) => ({ collection, recordId, record: null })), ...childRemovals];
}

/**
 * Returns `records` as they will be once the server has accepted `mutations`.
 *
 * @param {Records} records
 * @param {import("./mutationQueue").Mutation[]} mutations
 */
export function applyMutations(records, mutations) {
  let result = records;
  let edits = [];
  for (const mutation of mutations) {
    if (mutation.type === "delete") {
      // The earlier edits decide which children a deletion removes.
      result = applyEdits(result, edits);
      result = applyRecordChanges(result, listRemovals(result, mutation.collection, [mutation.recordId]));
      edits = [];
    } else {
      edits.push(mutation);
    }
  }
  return applyEdits(result, edits);
}

/** Applies creates, updates and actions together, so that they share one copy of each shard. */
function applyEdits(records, edits) {
  const changes = Object.values(groupBy(edits, getRecordKey)).flatMap((recordEdits) => {
    const [{ collection, recordId }] = recordEdits;
    const currentRecord = records[collection].get(recordId);
    const record = recordEdits.reduce(predictRecord, currentRecord);
    return record === currentRecord ? [] : { collection, recordId, record };
  });
  return applyRecordChanges(records, changes);
}

function predictRecord(record, { type, collection, payload, optimisticFields }) {
  if (type === "create") {
    return (
      record ?? { ...COLLECTIONS[collection].defaults, ...payload, updatedAt: payload.createdAt, ...optimisticFields }
    );
  }
  if (!record) {
    return undefined;
  }
  return { ...(type === "update" ? applyUpdate(record, payload) : record), ...optimisticFields };
}

// `updatedAt` never decreases: the next edit must be later than every value shown, also one from another device.
function applyUpdate(record, payload) {
  return { ...record, ...payload, updatedAt: maxBy([record.updatedAt, payload.updatedAt], Date.parse) };
}

/**
 * Applying `mutations` again builds new objects with the same content. This returns `nextRecords` with the equal
 * records and collections of `previousRecords` instead, so that screens neither render nor index them again.
 *
 * @param {Records} previousRecords
 * @param {Records} nextRecords
 * @param {import("./mutationQueue").Mutation[]} mutations
 */
export function reuseEqualRecords(previousRecords, nextRecords, mutations) {
  const reusedRecords = mutations
    .map(({ collection, recordId }) => ({ collection, recordId, record: previousRecords[collection].get(recordId) }))
    .filter(({ collection, recordId, record }) => record && isEqual(record, nextRecords[collection].get(recordId)));
  const records = mapValues(applyRecordChanges(nextRecords, reusedRecords), (recordsById, collection) =>
    haveEqualRecords(previousRecords[collection], recordsById) ? previousRecords[collection] : recordsById,
  );
  return COLLECTION_NAMES.every((name) => records[name] === previousRecords[name]) ? previousRecords : records;
}

function haveEqualRecords(previousById, nextById) {
  const { addedRecords, removedRecords } = diffRecords(previousById, nextById);
  return addedRecords.length === 0 && removedRecords.size === 0;
}
