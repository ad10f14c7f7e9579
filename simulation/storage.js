import sumBy from "lodash/sumBy";

/** An AsyncStorage that can fill up and crash. As on iOS, `multiSet` and `multiRemove` are not atomic. */
export function createFaultyStorage() {
  const valuesByKey = new Map();
  let capacity = Infinity;
  let remainingWriteCount = Infinity;

  const readValue = (key) => valuesByKey.get(key) ?? null;
  const getUsedSize = () => sumBy([...valuesByKey.values()], "length");
  const hasCrashed = () => remainingWriteCount < 0;

  /** A null value removes its key. */
  async function writeEntries(entries) {
    for (const [key, value] of entries) {
      remainingWriteCount -= 1;
      if (hasCrashed()) {
        // A killed process runs no `catch` or `finally` block, so the call never settles.
        await new Promise(() => {});
      }
      if (value === null) {
        valuesByKey.delete(key);
      } else if (getUsedSize() - (readValue(key)?.length ?? 0) + value.length > capacity) {
        throw new Error(`storage is full: capacity=${capacity}`);
      } else {
        valuesByKey.set(key, value);
      }
    }
  }

  return {
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...valuesByKey.keys()],
    setItem: (key, value) => writeEntries([[key, value]]),
    multiSet: writeEntries,
    removeItem: (key) => writeEntries([[key, null]]),
    multiRemove: (keys) => writeEntries(keys.map((key) => [key, null])),

    hasCrashed,
    corruptValue: (key) => valuesByKey.set(key, "{"),
    crashAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    /** `freeSize` is in characters. With a negative one, other apps take the space that this app frees. */
    setFreeSize(freeSize) {
      capacity = getUsedSize() + freeSize;
    },
  };
}

export function isStorageFullError(error) {
  return error.message.startsWith("storage is full");
}
