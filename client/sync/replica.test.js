import { buildCustomer } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import {
  crashAfterWrites,
  delayResponse,
  fillStorage,
  listRejectionCodes,
  startDevice,
  startSyncedDevice,
} from "@/test/syncHarness";

const customer = buildCustomer({ id: "customer-1" });

async function startDeviceWithEdit() {
  const device = await startSyncedDevice({ customers: [customer] });
  await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });
  return device;
}

async function hasStoredShards({ storage }) {
  return (await storage.getAllKeys()).some((key) => key.includes(":shards:"));
}

describe("after a crash", () => {
  test.each([0, 1, 2])("that follows %i writes of a push, the edit still shows", async (writeCount) => {
    const device = await startDeviceWithEdit();

    const restartedDevice = await crashAfterWrites(device, writeCount, device.engine.syncRecords);

    expect(restartedDevice.records.customers.get(customer.id).phone).toBe("030 1234");
  });

  test("between caching and dequeuing, the mutation is sent again with the same key", async () => {
    const device = await startDeviceWithEdit();
    const mutationId = device.mutations[0].id;
    const restartedDevice = await crashAfterWrites(device, 1, device.engine.syncRecords);

    await restartedDevice.engine.syncRecords();

    const keys = device.server.requests.flatMap(({ headers }) => headers["Idempotency-Key"] ?? []);
    expect(keys).toEqual([mutationId, mutationId]);
    expect(restartedDevice.mutations).toEqual([]);
  });
});

test("restores the queue in order, whatever the order of the storage keys", async () => {
  const device = await startDeviceWithEdit();
  await device.engine.updateRecord("customers", customer.id, { phone: "030 5678" });
  const reversedKeys = (await device.storage.getAllKeys()).reverse();
  jest.spyOn(device.storage, "getAllKeys").mockResolvedValue(reversedKeys);

  const { mutations } = await startDevice(device);

  expect(mutations.map(({ payload }) => payload.phone)).toEqual(["030 1234", "030 5678"]);
});

test("a save after a failed read of the queue overwrites no mutation", async () => {
  const device = await startDeviceWithEdit();
  jest.spyOn(device.storage, "multiGet").mockRejectedValueOnce(new Error("storage is locked"));
  const restartedDevice = await startDevice(device);
  expect(restartedDevice.loadError.message).toBe("storage is locked");

  await restartedDevice.engine.createRecord("customers", { name: "Jonas Weber" });

  expect((await startDevice(device)).mutations.map(({ type }) => type)).toEqual(["update", "create"]);
});

describe("with full storage", () => {
  test("the cache is evicted to store a mutation", async () => {
    const device = await startSyncedDevice({ customers: [customer] });
    fillStorage(device, () => hasStoredShards(device));

    await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });

    expect(device.isStorageFull).toBe(true);
    expect(await startDevice(device)).toMatchObject({ cursor: null, mutations: [{ payload: { phone: "030 1234" } }] });
  });

  test("an acknowledged edit still shows after an offline restart", async () => {
    const device = await startDeviceWithEdit();
    fillStorage(device);

    await device.engine.syncRecords();

    expect(device).toMatchObject({ mutations: [], isStorageFull: true });
    expect((await startDevice(device)).records.customers.get(customer.id).phone).toBe("030 1234");
  });

  test("a rejection does not block the queue", async () => {
    const device = await startDeviceWithEdit();
    await device.engine.createRecord("jobs", { title: "Fuse box" });
    device.server.setHandler("PATCH /customers/customer-1", () => buildErrorResponse(422, "invalid_input"));
    fillStorage(device);

    await device.engine.syncRecords();

    expect(listRejectionCodes(device)).toEqual(["invalid_input"]);
    expect(device.server.listRecords("jobs")).toMatchObject([{ title: "Fuse box" }]);
  });

  test("a retry that evicts a partly read cache loses no record", async () => {
    const device = await startDeviceWithEdit();
    device.server.setHandler("PATCH /customers/customer-1", () => buildErrorResponse(422, "invalid_input"));
    await device.engine.syncRecords();
    const keys = await device.storage.getAllKeys();
    // The queue and the business load, and the customers do not.
    const getAllKeys = jest.spyOn(device.storage, "getAllKeys");
    getAllKeys
      .mockResolvedValueOnce(keys)
      .mockResolvedValueOnce(keys)
      .mockRejectedValueOnce(new Error("storage is locked"));
    const restartedDevice = await startDevice(device);
    fillStorage(device, () => hasStoredShards(device));

    await restartedDevice.engine.retryMutation(device.mutations[0].id);
    await restartedDevice.engine.syncRecords();

    expect(restartedDevice.records.customers.has(customer.id)).toBe(true);
  });

  test("the cache is not written again for each response", async () => {
    const device = await startSyncedDevice();
    for (const name of ["Albers", "Becker", "Conrad", "Dietz"]) {
      await device.engine.createRecord("customers", { name });
    }
    fillStorage(device);
    const multiSet = jest.spyOn(device.storage, "multiSet");

    await device.engine.syncRecords();

    expect(multiSet).toHaveBeenCalledTimes(2);
  });

  test("the first sync with free space stores everything", async () => {
    const device = await startDeviceWithEdit();
    const freeStorage = fillStorage(device);
    await device.engine.syncRecords();
    freeStorage();

    await device.engine.syncRecords();

    const { mutations, records } = await startDevice(device);
    expect(device.isStorageFull).toBe(false);
    expect(mutations).toEqual([]);
    expect(records.customers.get(customer.id).phone).toBe("030 1234");
  });
});

describe("with full storage on iOS", () => {
  /** iOS applies a write or a removal to its manifest in memory, and then rejects if it cannot store the manifest. */
  function failManifestWrites({ storage }, isFull) {
    for (const methodName of ["setItem", "multiSet", "removeItem", "multiRemove"]) {
      const applyCall = storage[methodName];
      storage[methodName] = async (...parameters) => {
        await applyCall(...parameters);
        if (await isFull()) {
          throw new Error("Failed to write manifest file.");
        }
      };
    }
  }

  test("the cache is evicted to store a mutation", async () => {
    const device = await startSyncedDevice({ customers: [customer] });
    failManifestWrites(device, () => hasStoredShards(device));

    await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });

    expect(await startDevice(device)).toMatchObject({ cursor: null, mutations: [{ payload: { phone: "030 1234" } }] });
  });

  test("a failed save is not in the queue after a restart", async () => {
    const device = await startSyncedDevice();
    failManifestWrites(device, () => true);

    await expect(device.engine.createRecord("customers", { name: "Jonas Weber" })).rejects.toThrow("manifest");

    expect((await startDevice(device)).mutations).toEqual([]);
  });
});

describe("on a shared phone", () => {
  test("another user gets neither the records nor the queue", async () => {
    const { storage } = await startDeviceWithEdit();

    const device = await startDevice({ storage, userId: "user-2" });

    expect([device.records.customers.listRecords(), device.mutations]).toEqual([[], []]);
  });

  test("erasing the cache keeps the queue", async () => {
    const device = await startDeviceWithEdit();

    await device.engine.eraseCache();

    expect(await device.storage.getAllKeys()).toEqual(["crewslate:v1:user-1:mutations:1"]);
  });

  test("erasing the cache and the queue leaves nothing", async () => {
    const device = await startDeviceWithEdit();

    await device.engine.eraseCache();
    await device.engine.eraseQueue();

    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});

describe("with a second mutation in the queue", () => {
  async function startDeviceWithTwoMutations() {
    const device = await startDeviceWithEdit();
    await device.engine.createRecord("customers", { name: "Ben Okafor" });
    device.server.putRecord("customers", { ...customer, notes: "From another device" });
    return device;
  }

  test("the first response does not publish a new collection", async () => {
    const device = await startDeviceWithTwoMutations();
    const { customers } = device.records;
    const secondRequest = delayResponse(device.server, "POST /customers");

    device.engine.syncRecords();
    await secondRequest;

    expect(device.records.customers).toBe(customers);
  });

  test("the first response shows once the second request has failed", async () => {
    const device = await startDeviceWithTwoMutations();
    device.server.setHandler("POST /customers", () => buildErrorResponse(503, "database_unavailable"));

    await device.engine.syncRecords().catch(() => {});

    expect(device.records.customers.get(customer.id).notes).toBe("From another device");
  });
});
