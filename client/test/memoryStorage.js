/** The part of the AsyncStorage interface that the app uses, in memory. */
export function createMemoryStorage() {
  const valuesByKey = new Map();

  const readValue = (key) => valuesByKey.get(key) ?? null;

  function writeValue(key, value) {
    if (typeof value !== "string") {
      throw new TypeError(`value for key "${key}" must be a string, got ${typeof value}`);
    }
    valuesByKey.set(key, value);
  }

  function removeValue(key) {
    valuesByKey.delete(key);
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}
