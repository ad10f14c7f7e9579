import times from "lodash/times";

import { getHashBucket } from "@/utils/hash";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

/** @typedef {{ addedRecords: object[], removedRecords: Set<object> }} RecordDiff An edit is a removal and an addition. */

// The cache stores one value per shard. Android cannot read one above 2 MB, and iOS slows down with thousands of keys.
export const SHARD_COUNT = 64;
export const EMPTY_SHARD = Object.freeze({});

const getShardIndex = (recordId) => getHashBucket(String(recordId).slice(-4), SHARD_COUNT);
const listShardRecords = memoizeByIdentity(Object.values);
const concatenateShards = memoizeByIdentity((shards) => [].concat(...shards.map(listShardRecords)));

/** The records of `shard` that `otherShard` lacks or holds in another version. */
function subtractShard(shard, otherShard) {
  const recordIds = shard === otherShard ? [] : Object.keys(shard);
  return recordIds.filter((id) => shard[id] !== otherShard[id]).map((id) => shard[id]);
}

/**
 * An immutable collection of records by id. Its versions share their unchanged shards, so an edit copies one shard,
 * and a comparison reads only the changed ones.
 *
 * @template {object} Item
 */
export class RecordMap {
  /** @param {Record<string, Item>[]} shards */
  constructor(shards = times(SHARD_COUNT, () => EMPTY_SHARD)) {
    this.shards = shards;
  }

  static from(records) {
    return new RecordMap().applyChanges(records.map((record) => ({ recordId: record.id, record })));
  }

  /** @returns {Item | undefined} */
  get(recordId) {
    const shard = this.shards[getShardIndex(recordId)];
    return Object.hasOwn(shard, recordId) ? shard[recordId] : undefined;
  }

  has(recordId) {
    return this.get(recordId) !== undefined;
  }

  /** @returns {Item[]} Unordered, in one array that all callers share. */
  listRecords() {
    return concatenateShards(this.shards);
  }

  /**
   * @param {{ recordId: string, record: Item | null }[]} changes A null record is a removal.
   * @returns {RecordMap<Item>}
   */
  applyChanges(changes) {
    const shards = [...this.shards];
    for (const { recordId, record } of changes) {
      const index = getShardIndex(recordId);
      if (shards[index] === this.shards[index]) {
        shards[index] = { ...shards[index] };
      }
      if (record) {
        shards[index][recordId] = record;
      } else {
        delete shards[index][recordId];
      }
    }
    return new RecordMap(shards);
  }
}

/**
 * Compares records by identity.
 *
 * @param {RecordMap} previous
 * @param {RecordMap} next
 * @returns {RecordDiff}
 */
export function diffRecords(previous, next) {
  const subtractRecords = (left, right) =>
    left.shards.flatMap((shard, index) => subtractShard(shard, right.shards[index]));
  return { addedRecords: subtractRecords(next, previous), removedRecords: new Set(subtractRecords(previous, next)) };
}
