import times from "lodash/times";

import { buildBusiness, buildCustomer } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { crashAfterWrites, startDevice, startSyncedDevice } from "@/test/syncHarness";

const customers = ["a", "b", "c"].map((id) => buildCustomer({ id }));
const UNAVAILABLE_RESPONSE = buildErrorResponse(503, "database_unavailable");

const listCustomerIds = (device) =>
  device.records.customers
    .listRecords()
    .map(({ id }) => id)
    .sort();

async function listCustomerShardKeys({ storage }) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith("crewslate:v1:user-1:shards:customers:"));
}

describe("shards", () => {
  const manyCustomers = times(2000, (index) => buildCustomer({ id: index.toString(16).padStart(4, "0") }));

  test("each hold a small part of a collection", async () => {
    const device = await startSyncedDevice({ customers: manyCustomers });

    const entries = await device.storage.multiGet(await listCustomerShardKeys(device));

    const recordCounts = entries.map(([, json]) => Object.keys(JSON.parse(json)).length);
    expect(Math.max(...recordCounts)).toBeLessThan(100);
  });

  test("restore the whole collection after a restart", async () => {
    const device = await startSyncedDevice({ customers: manyCustomers });

    expect(listCustomerIds(await startDevice(device))).toHaveLength(2000);
  });

  test("are written only if one of their records changed", async () => {
    const device = await startSyncedDevice({ customers: manyCustomers });
    const multiSet = jest.spyOn(device.storage, "multiSet");
    device.server.putRecord("customers", { ...manyCustomers[0], phone: "030 1234" });

    await device.engine.syncRecords();

    expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([1]);
  });
});

test("resumes from the stored cursor after a restart", async () => {
  const device = await startDevice(await startSyncedDevice({ customers }));

  await device.engine.syncRecords();

  expect(device.server.requests.at(-1).params.cursor).toBe("3");
});

test("stores a removal from the change feed", async () => {
  const device = await startSyncedDevice({ customers });
  device.server.removeRecord("customers", "b");

  await device.engine.syncRecords();

  expect(listCustomerIds(await startDevice(device))).toEqual(["a", "c"]);
});

test.each([0, 1])("misses no record after a crash that follows %i writes of a pull", async (writeCount) => {
  const device = await startDevice({ server: createFakeServer({ customers }) });
  const restartedDevice = await crashAfterWrites(device, writeCount, device.engine.syncRecords);

  await restartedDevice.engine.syncRecords();

  expect(listCustomerIds(restartedDevice)).toEqual(["a", "b", "c"]);
});

describe("an unreadable shard", () => {
  async function startDamagedDevice() {
    const device = await startSyncedDevice({ customers });
    const [shardKey] = await listCustomerShardKeys(device);
    await device.storage.setItem(shardKey, "{");
    return startDevice(device);
  }

  test("is repaired by a full pull", async () => {
    const device = await startDamagedDevice();

    await device.engine.syncRecords();

    expect(listCustomerIds(await startDevice(device))).toEqual(["a", "b", "c"]);
  });

  // iOS drops the key of a value whose file is missing once that value has been read.
  test("still causes a full pull after its key has disappeared", async () => {
    const device = await startDamagedDevice();

    await device.storage.multiRemove(await listCustomerShardKeys(device));

    expect((await startDevice(device)).cursor).toBeNull();
  });

  test("still causes a full pull after a push has overwritten it", async () => {
    const device = await startDamagedDevice();
    device.server.setHandler("GET /changes", () => UNAVAILABLE_RESPONSE);
    await device.engine.updateRecord("customers", "a", { phone: "030 1234" });

    await expect(device.engine.syncRecords()).rejects.toMatchObject({ status: 503 });

    expect((await startDevice(device)).cursor).toBeNull();
  });
});

describe("a resync of two pages that no longer have customer c", () => {
  function buildPage(record, fields) {
    const collections = { customers: { records: [record], removedIds: [] } };
    return { data: { business: buildBusiness(), collections, serverTime: new Date().toISOString(), ...fields } };
  }

  const firstPage = buildPage(customers[0], { cursor: "new.1", hasMore: true, resyncRequired: true });
  const lastPage = buildPage(customers[1], { cursor: "new.2", hasMore: false, resyncRequired: false });

  function setSecondResponse({ server }, response) {
    server.setHandler("GET /changes", ({ params }) => (params.cursor === "new.1" ? response : firstPage));
  }

  async function startInterruptedDevice() {
    const device = await startSyncedDevice({ customers });
    setSecondResponse(device, UNAVAILABLE_RESPONSE);
    await expect(device.engine.syncRecords()).rejects.toMatchObject({ status: 503 });
    setSecondResponse(device, lastPage);
    return device;
  }

  test("keeps showing all records while it is interrupted", async () => {
    const device = await startInterruptedDevice();

    expect(listCustomerIds(device)).toEqual(["a", "b", "c"]);
  });

  test("removes customer c with its last page", async () => {
    const device = await startInterruptedDevice();

    await device.engine.syncRecords();

    expect(listCustomerIds(await startDevice(device))).toEqual(["a", "b"]);
  });

  test("removes customer c after a restart between the pages", async () => {
    const device = await startDevice(await startInterruptedDevice());

    await device.engine.syncRecords();

    expect(listCustomerIds(device)).toEqual(["a", "b"]);
  });
});
