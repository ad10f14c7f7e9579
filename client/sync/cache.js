import isEqual from "lodash/isEqual";

import { getHashBucket } from "@/utils/hash";

import { createEmptyRecords } from "./collections";
import { createRecordsDraft } from "./recordChanges";
import { buildStorageKey, listStorageKeys, readJsonEntries, removeStorageKeys } from "./storageKeys";

// Android cannot read a value above 2 MB, and iOS slows down with thousands of keys.
const SHARD_COUNT = 64;

/** The server-confirmed records and the cursor, in memory and in `storage`. Its writes must not run concurrently. */
export function createCache({ storage, userId }) {
  const cursorKey = buildStorageKey(userId, "cursor");
  const shardsKey = buildStorageKey(userId, "shards");
  const shards = new Map();
  // One removal for each record that the running full pull has not returned yet.
  const deferredRemovals = new Map();
  let dirtyShardKeys = new Set();
  let draft = createRecordsDraft(createEmptyRecords());
  let cursor = null;
  let storedCursor = null;

  /** The result is immutable. All changes between two calls share one copy of their collection. */
  function getRecords() {
    const { records } = draft;
    draft = createRecordsDraft(records);
    return records;
  }

  async function loadCursor() {
    storedCursor = await storage.getItem(cursorKey);
    cursor = storedCursor;
  }

  async function loadCollection(collection) {
    const keys = await listStorageKeys(storage, `${shardsKey}:${collection}`);
    const storedShards = new Map(await readJsonEntries(storage, keys).catch(() => []));
    for (const key of keys) {
      shards.set(key, storedShards.get(key) ?? {});
      if (!storedShards.get(key)) {
        // Without a cursor, the next pull is a full pull, which refills the unreadable shard.
        cursor = null;
        dirtyShardKeys.add(key);
      }
    }
    draft = createRecordsDraft({ ...draft.records, [collection]: Object.assign({}, ...storedShards.values()) });
  }

  /** @param {import("./recordChanges").RecordChange[]} changes */
  function applyChanges(changes, nextCursor = cursor) {
    for (const change of changes) {
      deferredRemovals.delete(`${change.collection}/${change.recordId}`);
      // An unchanged record keeps its identity, so its row does not render again.
      if (!isEqual(draft.records[change.collection][change.recordId] ?? null, change.record)) {
        draft.applyChange(change);
        updateShard(change);
      }
    }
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

  /** The current records stay until `finishPull`, so a connection lost between two pages takes none away. */
  function startFullPull() {
    for (const [collection, recordsById] of Object.entries(draft.records)) {
      for (const recordId of Object.keys(recordsById)) {
        deferredRemovals.set(`${collection}/${recordId}`, { collection, recordId, record: null });
      }
    }
  }

  /**
   * The cursor is written after the records and erased before them, so a crash never leaves it ahead of them.
   * If storage is full, this rejects, and the next call writes the same changes.
   */
  async function persistChanges() {
    const resumableCursor = deferredRemovals.size > 0 ? null : cursor;
    if (storedCursor && !resumableCursor) {
      await eraseCursor();
    }
    if (dirtyShardKeys.size > 0) {
      await storage.multiSet([...dirtyShardKeys].map((key) => [key, JSON.stringify(shards.get(key))]));
      dirtyShardKeys.clear();
    }
    if (resumableCursor !== storedCursor) {
      await storage.setItem(cursorKey, resumableCursor);
      storedCursor = resumableCursor;
    }
  }

  async function eraseCursor() {
    await storage.removeItem(cursorKey);
    storedCursor = null;
  }

  async function eraseStorage() {
    await eraseCursor();
    dirtyShardKeys = new Set(shards.keys());
    await removeStorageKeys(storage, shardsKey);
  }

  return {
    getRecords,
    getCursor: () => cursor,
    loadCursor,
    loadCollection,
    applyChanges,
    startFullPull,
    finishPull: () => applyChanges([...deferredRemovals.values()]),
    persistChanges,
    eraseStorage,
  };
}
