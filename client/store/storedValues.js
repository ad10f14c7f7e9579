/** Small values that stay on this phone and never sync. */

import { create } from "zustand";

import { listStorageKeys, readJsonEntries, removeStorageKeys } from "@/sync/storageKeys";

function createValueStore() {
  const useStore = create(() => ({}));
  let location = null;

  return {
    useStore,
    getValue: (name) => useStore.getState()[name],

    async loadValues(storage, parentKey) {
      const entries = await readJsonEntries(storage, await listStorageKeys(storage, parentKey));
      location = { storage, parentKey };
      useStore.setState(
        Object.fromEntries(entries.map(([key, value]) => [key.slice(parentKey.length + 1), value])),
        true,
      );
    },

    async setValue(name, value) {
      // A request that was started before sign-out can finish after it.
      if (!location) {
        return;
      }
      useStore.setState({ [name]: value });
      // With full storage the value lasts until the app closes. The sync notice reports full storage.
      await location.storage.setItem(`${location.parentKey}:${name}`, JSON.stringify(value)).catch(() => {});
    },

    async eraseValues() {
      const { storage, parentKey } = location;
      location = null;
      useStore.setState({}, true);
      await removeStorageKeys(storage, parentKey);
    },
  };
}

/** Values of the phone, such as the theme. They outlast sign-out. */
export const deviceValues = createValueStore();
/** Values of the signed-in user, erased at sign-out. */
export const userValues = createValueStore();

const useDeviceValueStore = deviceValues.useStore;
const useUserValueStore = userValues.useStore;

export function useDeviceValue(name) {
  return useDeviceValueStore((values) => values[name]);
}

export function useUserValue(name) {
  return useUserValueStore((values) => values[name]);
}
