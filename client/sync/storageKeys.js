const FORMAT_VERSION = 1;

/** Every key that the app stores starts with the format version. */
export function buildStorageKey(...segments) {
  return ["crewslate", `v${FORMAT_VERSION}`, ...segments].join(":");
}

export async function listStorageKeys(storage, parentKey) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(`${parentKey}:`));
}

export async function removeStorageKeys(storage, parentKey) {
  const keys = await listStorageKeys(storage, parentKey);
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}

/** Resolves to `[key, parsedValue]` pairs. */
export async function readJsonEntries(storage, keys) {
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.map(([key, json]) => [key, JSON.parse(json)]);
}
