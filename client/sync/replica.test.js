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
    fillStorage(device, async () => (await device.storage.getAllKeys()).some((key) => key.includes(":shards:")));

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
