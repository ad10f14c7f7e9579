import isEqual from "lodash/isEqual";

import { getHashBucket } from "@/utils/hash";
import { createMutex } from "@/utils/mutex";

import { createEmptyRecords } from "./collections";
import { createRecordsDraft } from "./recordChanges";
import { buildStorageKey, listStorageKeys, readJsonEntries, removeStorageKeys } from "./storageKeys";

// Android cannot read a value above 2 MB, and iOS slows down with thousands of keys.
const SHARD_COUNT = 64;

/** The server-confirmed records and the cursor, in memory and in `storage`. */
export function createCache({ storage, userId }) {
  const cursorKey = buildStorageKey(userId, "cursor");
  const shardsKey = buildStorageKey(userId, "shards");
  const runExclusive = createMutex();
  const shards = new Map();
  let dirtyShardKeys = new Set();
  let isStorageOutdated = false;
  let records = createEmptyRecords();
  let cursor = null;
  let storedCursor = null;

  async function loadCursor() {
    storedCursor = await storage.getItem(cursorKey);
    cursor = storedCursor;
  }

  async function loadCollection(collection) {
    try {
      const entries = await readJsonEntries(storage, await listStorageKeys(storage, `${shardsKey}:${collection}`));
      for (const [key, shard] of entries) {
        if (!shard) {
          throw new Error(`shard ${key} has no value`);
        }
        shards.set(key, shard);
      }
      records = { ...records, [collection]: Object.assign({}, ...entries.map(([, shard]) => shard)) };
    } catch {
      // Without a cursor, the next pull replaces the unreadable cache.
      cursor = null;
    }
  }

  /** @param {import("./recordChanges").RecordChange[]} changes */
  function applyChanges(changes, nextCursor = cursor) {
    const draft = createRecordsDraft(records);
    for (const change of changes) {
      // An unchanged record keeps its identity, so its row does not render again.
      if (!isEqual(draft.records[change.collection][change.recordId] ?? null, change.record)) {
        draft.applyChange(change);
        updateShard(change);
      }
    }
    records = draft.records;
    cursor = nextCursor;
  }

  function updateShard({ collection, recordId, record }) {
    const key = `${shardsKey}:${collection}:${getHashBucket(recordId.slice(-4), SHARD_COUNT)}`;
    const shard = shards.get(key) ?? {};
    if (record) {
      shard[recordId] = record;
    } else {
      delete shard[recordId];
    }
    shards.set(key, shard);
    dirtyShardKeys.add(key);
  }

  function clearRecords() {
    shards.clear();
    dirtyShardKeys.clear();
    records = createEmptyRecords();
    isStorageOutdated = true;
  }

  // The cursor is written after the records and erased before them, so a crash never leaves it ahead of them.
  async function writeChanges() {
    if (isStorageOutdated) {
      await eraseStoredRecords();
    }
    if (dirtyShardKeys.size > 0) {
      await storage.multiSet([...dirtyShardKeys].map((key) => [key, JSON.stringify(shards.get(key))]));
      dirtyShardKeys.clear();
    }
    if (cursor && cursor !== storedCursor) {
      await storage.setItem(cursorKey, cursor);
      storedCursor = cursor;
    }
  }

  async function eraseStoredRecords() {
    await storage.removeItem(cursorKey);
    storedCursor = null;
    dirtyShardKeys = new Set(shards.keys());
    await removeStorageKeys(storage, shardsKey);
    isStorageOutdated = false;
  }

  /** Resolves to false if storage is full. The changes then stay in memory, and the next call writes them. */
  async function persistChanges() {
    try {
      await runExclusive(writeChanges);
      return true;
    } catch {
      return false;
    }
  }

  return {
    getRecords: () => records,
    getCursor: () => cursor,
    loadCursor,
    loadCollection,
    applyChanges,
    clearRecords,
    persistChanges,
    eraseStorage: () => runExclusive(eraseStoredRecords),
  };
}
