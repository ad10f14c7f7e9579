/** The real sync engine and API client, on the fake server and in-memory storage. */

import { createApiClient } from "@/api/client";
import { createSyncEngine } from "@/sync/engine";

import { createFakeServer } from "./fakeServer";
import { createId } from "./ids";
import { createMemoryStorage } from "./memoryStorage";

/** Resolves to a device that has read `storage` and sent no request. Pass a device to restart it. */
export async function startDevice({
  server = createFakeServer(),
  storage = createMemoryStorage(),
  userId = "user-1",
  getDeviceTime,
} = {}) {
  const tokenStorage = { readTokens: async () => null };
  const apiClient = createApiClient({ baseUrl: "http://localhost", tokenStorage, onSessionExpired: () => {} });
  apiClient.defaults.adapter = server.handleAxiosRequest;
  const device = { server, storage, userId, getDeviceTime };
  const onChange = (state) => Object.assign(device, state);
  device.engine = createSyncEngine({ apiClient, storage, userId, createId, onChange, getDeviceTime });
  device.loadError = await device.engine.loadStoredState().catch((error) => error);
  return device;
}

export async function startSyncedDevice(serverData, options) {
  const device = await startDevice({ server: createFakeServer(serverData), ...options });
  await device.engine.syncRecords();
  return device;
}

export function listRejectionCodes(device) {
  return device.mutations.map(({ rejection }) => rejection?.code ?? null);
}

/** Awaits `onWrite(key)` before each call of one of `methodNames`. Returns a function that undoes this. */
function interceptWrites(storage, methodNames, onWrite) {
  const originalStorage = { ...storage };
  for (const methodName of methodNames) {
    storage[methodName] = async (keyOrList, value) => {
      const [firstKey] = [keyOrList].flat(2);
      await onWrite(firstKey);
      return originalStorage[methodName](keyOrList, value);
    };
  }
  return () => Object.assign(storage, originalStorage);
}

/** Refuses each write for which `isFull(key)` resolves to true. Returns a function that frees the storage. */
export function fillStorage({ storage }, isFull = () => true) {
  return interceptWrites(storage, ["setItem", "multiSet"], async (key) => {
    if (await isFull(key)) {
      throw new Error("storage is full");
    }
  });
}

/** Starts `runTask`, kills the app after `writeCount` storage writes, and resolves to the restarted device. */
export async function crashAfterWrites(device, writeCount, runTask) {
  let remainingWriteCount = writeCount;
  let restoreStorage;
  await new Promise((reportCrash, reject) => {
    restoreStorage = interceptWrites(device.storage, ["setItem", "multiSet", "removeItem", "multiRemove"], async () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) {
        reportCrash();
        await new Promise(() => {});
      }
    });
    runTask().then(() => reject(new Error(`runTask finished within writeCount=${writeCount}`)), reject);
  });
  restoreStorage();
  return startDevice(device);
}

/** Resolves once the server has handled the next request to `route`, to a function that delivers its response. */
export function delayResponse(server, route) {
  return new Promise((reportRequest) => {
    server.setHandler(route, async (request, handleByDefault) => {
      server.removeHandler(route);
      const response = handleByDefault(request);
      await new Promise((deliverResponse) => reportRequest(deliverResponse));
      return response;
    });
  });
}
