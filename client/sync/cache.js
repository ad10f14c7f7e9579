import isEqual from "lodash/isEqual";
import times from "lodash/times";

import { EMPTY_SHARD, RecordMap, SHARD_COUNT } from "@/domain/RecordMap";

import { createEmptyRecords } from "./collections";
import { applyRecordChanges, getRecordKey } from "./recordChanges";
import { buildStorageKey, listStorageKeys, readJsonEntries } from "./storageKeys";

/** The server-confirmed records and the cursor, in memory and in `storage`. Its writes must not run concurrently. */
export function createCache({ storage, userId }) {
  const cursorKey = buildStorageKey(userId, "cursor");
  const shardsKey = buildStorageKey(userId, "shards");
  const getShardKey = (collection, index) => `${shardsKey}:${collection}:${index}`;
  // What `storage` holds, by key. Null marks an unreadable value.
  const storedShards = new Map();
  // The latest change of each record since `getRecords` was last called.
  const bufferedChanges = new Map();
  // One removal for each record that the running full pull has not returned yet.
  const deferredRemovals = new Map();
  let records = createEmptyRecords();
  let cursor = null;
  let storedCursor = null;

  /** Applies the buffered changes together, so that the pages of a long pull share one copy of each shard. */
  function getRecords() {
    // An unchanged record keeps its identity, so its row does not render again.
    const changes = [...bufferedChanges.values()].filter(
      ({ collection, recordId, record }) => !isEqual(records[collection].get(recordId) ?? null, record),
    );
    records = applyRecordChanges(records, changes);
    bufferedChanges.clear();
    return records;
  }

  function listShards() {
    return Object.entries(getRecords()).flatMap(([collection, { shards }]) =>
      shards.map((shard, index) => ({ collection, shard, key: getShardKey(collection, index) })),
    );
  }

  async function loadCursor() {
    storedCursor = await storage.getItem(cursorKey);
    cursor = storedCursor;
  }

  async function loadCollection(collection) {
    const keys = await listStorageKeys(storage, `${shardsKey}:${collection}`);
    const readableShards = new Map(await readJsonEntries(storage, keys).catch(() => []));
    keys.forEach((key) => storedShards.set(key, readableShards.get(key) ?? null));
    if (keys.some((key) => !readableShards.get(key))) {
      // Without a cursor, the next pull is a full pull, which refills the unreadable shard.
      cursor = null;
      // At once, because iOS has now dropped the key of a missing file. After a failure, `persistChanges` repeats it.
      await eraseCursor().catch(() => {});
    }
    const shards = times(SHARD_COUNT, (index) => readableShards.get(getShardKey(collection, index)) ?? EMPTY_SHARD);
    records = { ...records, [collection]: new RecordMap(shards) };
  }

  /** @param {import("./recordChanges").RecordChange[]} changes */
  function applyChanges(changes, nextCursor = cursor) {
    for (const change of changes) {
      const key = getRecordKey(change);
      deferredRemovals.delete(key);
      bufferedChanges.set(key, change);
    }
    cursor = nextCursor;
  }

  /** The current records stay until `finishPull`, so a connection lost between two pages takes none away. */
  function startFullPull() {
    for (const { collection, shard } of listShards()) {
      for (const recordId of Object.keys(shard)) {
        const removal = { collection, recordId, record: null };
        deferredRemovals.set(getRecordKey(removal), removal);
      }
    }
  }

  function isShardStored({ key, shard }) {
    return shard === (storedShards.has(key) ? storedShards.get(key) : EMPTY_SHARD);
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
    const dirtyShards = listShards().filter((entry) => !isShardStored(entry));
    if (dirtyShards.length > 0) {
      await storage.multiSet(dirtyShards.map(({ key, shard }) => [key, JSON.stringify(shard)]));
      dirtyShards.forEach(({ key, shard }) => storedShards.set(key, shard));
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

  /** One call, because on a full iPhone a separate removal of the cursor rejects until the shards' files are gone. */
  async function eraseStorage() {
    const shardKeys = await listStorageKeys(storage, shardsKey);
    storedShards.clear();
    await storage.multiRemove([cursorKey, ...shardKeys]);
    storedCursor = null;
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
