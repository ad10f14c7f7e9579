import { buildCustomer, buildCustomerNote } from "@/test/factories";
import { fillStorage, startDevice, startSyncedDevice } from "@/test/syncHarness";

const customer = buildCustomer({ name: "Birgit Müller" });

test("shows a created record with its defaults before any request", async () => {
  const device = await startDevice();

  const customerId = await device.engine.createRecord("customers", { name: "Jonas Weber" });

  expect(device.records.customers.get(customerId)).toMatchObject({ name: "Jonas Weber", phone: null, tags: [] });
  expect(device.server.requests).toEqual([]);
});

test("shows a saved edit after a restart", async () => {
  const device = await startSyncedDevice({ customers: [customer] });

  await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });

  expect((await startDevice(device)).records.customers.get(customer.id).phone).toBe("030 1234");
});

test("fails a save that cannot be stored, and does not show it", async () => {
  const device = await startDevice();
  fillStorage(device);

  await expect(device.engine.createRecord("customers", { name: "Jonas Weber" })).rejects.toThrow("storage is full");
  expect(device.records.customers.listRecords()).toEqual([]);
});

test("queues nothing for an update without changed fields", async () => {
  const device = await startSyncedDevice({ customers: [customer] });

  await device.engine.updateRecord("customers", customer.id, {});

  expect(device.mutations).toEqual([]);
});

test("treats an undefined value as unchanged, as the server does", async () => {
  const device = await startSyncedDevice({ customers: [customer] });

  await device.engine.updateRecord("customers", customer.id, { name: undefined, phone: "030 1234" });

  expect(device.records.customers.get(customer.id).name).toBe("Birgit Müller");
});

test("hides the children of a deleted record", async () => {
  const note = buildCustomerNote({ customerId: customer.id });
  const device = await startSyncedDevice({ customers: [customer], customerNotes: [note] });

  await device.engine.deleteRecord("customers", customer.id);

  expect(device.records.customerNotes.listRecords()).toEqual([]);
});

describe("optimistic fields", () => {
  async function createTimeEntry() {
    const device = await startDevice();
    const optimisticFields = { hourlyCost: 3000 };
    return { device, entryId: await device.engine.createRecord("timeEntries", { hours: 2 }, { optimisticFields }) };
  }

  test("are shown before the sync", async () => {
    const { device, entryId } = await createTimeEntry();

    expect(device.records.timeEntries.get(entryId).hourlyCost).toBe(3000);
  });

  test("are not sent", async () => {
    const { device } = await createTimeEntry();

    await device.engine.syncRecords();

    expect(device.server.listRequestBodies("POST /time-entries")[0]).not.toHaveProperty("hourlyCost");
  });

  test("are dropped after the response", async () => {
    const { device, entryId } = await createTimeEntry();

    await device.engine.syncRecords();

    expect(device.records.timeEntries.get(entryId)).not.toHaveProperty("hourlyCost");
  });
});

test("dates an edit later than the version that it changes", async () => {
  const device = await startSyncedDevice({ customers: [{ ...customer, updatedAt: "2099-01-01T00:00:00.000500Z" }] });

  await device.engine.updateRecord("customers", customer.id, { phone: "1" });
  await device.engine.updateRecord("customers", customer.id, { phone: "2" });

  const timestamps = device.mutations.map(({ payload }) => payload.updatedAt);
  expect(timestamps).toEqual(["2099-01-01T00:00:00.001Z", "2099-01-01T00:00:00.002Z"]);
});
