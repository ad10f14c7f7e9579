import { buildCustomer, buildCustomerNote } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { delayResponse, startDevice, startSyncedDevice } from "@/test/syncHarness";

const customer = buildCustomer({ id: "customer-1" });
const listRoutes = ({ server }) => server.requests.map(({ route }) => route);

test("pushes the queue in order, then pulls", async () => {
  const device = await startDevice();
  const customerId = await device.engine.createRecord("customers", { name: "Jonas Weber" });
  await device.engine.updateRecord("customers", customerId, { phone: "030 1234" });
  await device.engine.deleteRecord("customers", customerId);

  await device.engine.syncRecords();

  const path = `/customers/${customerId}`;
  expect(listRoutes(device)).toEqual(["POST /customers", `PATCH ${path}`, `DELETE ${path}`, "GET /changes"]);
});

test("removes acknowledged mutations from storage", async () => {
  const device = await startDevice();
  await device.engine.createRecord("customers", { name: "Jonas Weber" });

  await device.engine.syncRecords();

  expect((await startDevice(device)).mutations).toEqual([]);
});

test("a slow pull does not bring back a record that was deleted meanwhile", async () => {
  const device = await startSyncedDevice({ customers: [customer] });
  device.server.putRecord("customers", { ...customer, phone: "030 1234" });
  const pullRequest = delayResponse(device.server, "GET /changes");
  const slowSync = device.engine.syncRecords();
  const deliverResponse = await pullRequest;

  await device.engine.deleteRecord("customers", customer.id);
  const nextSync = device.engine.syncRecords();
  await new Promise(setImmediate);
  expect(listRoutes(device)).not.toContain("DELETE /customers/customer-1");

  deliverResponse();
  await Promise.all([slowSync, nextSync]);
  expect(device.records.customers.listRecords()).toEqual([]);
});

test("keeps a pending edit on top of a pulled record", async () => {
  const device = await startSyncedDevice({ customers: [customer] });
  device.server.putRecord("customers", { ...customer, notes: "Has a dog" });
  const pullRequest = delayResponse(device.server, "GET /changes");
  const sync = device.engine.syncRecords();
  const deliverResponse = await pullRequest;

  await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });
  deliverResponse();
  await sync;

  expect(device.records.customers.get(customer.id)).toMatchObject({ notes: "Has a dog", phone: "030 1234" });
});

test("a pull without changes keeps the identity of pending records", async () => {
  const device = await startSyncedDevice({ customers: [customer] });
  const pullRequest = delayResponse(device.server, "GET /changes");
  const sync = device.engine.syncRecords();
  const deliverResponse = await pullRequest;
  await device.engine.createRecord("customers", { name: "Jonas Weber" });
  await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });
  const previousRecords = device.records;

  deliverResponse();
  await sync;

  expect(device.records).toBe(previousRecords);
});

test("hides the children of a deleted record until a pull has removed them", async () => {
  const note = buildCustomerNote({ customerId: customer.id });
  const device = await startSyncedDevice({ customers: [customer], customerNotes: [note] });
  device.server.setHandler("GET /changes", () => buildErrorResponse(503, "database_unavailable"));
  await device.engine.deleteRecord("customers", customer.id);

  await expect(device.engine.syncRecords()).rejects.toMatchObject({ status: 503 });

  expect(device.records.customerNotes.listRecords()).toEqual([]);
  expect((await startDevice(device)).records.customerNotes.listRecords()).toEqual([]);
});

test("keeps the appointments of a job that another device moved away from the deleted customer", async () => {
  const job = { id: "job-1", customerId: customer.id };
  const appointment = { id: "appointment-1", jobId: job.id };
  const device = await startSyncedDevice({ customers: [customer], jobs: [job], appointments: [appointment] });
  device.server.putRecord("jobs", { ...job, customerId: "customer-2" });

  await device.engine.deleteRecord("customers", customer.id);
  await device.engine.syncRecords();

  expect(device.records.appointments.listRecords()).toMatchObject([{ id: "appointment-1" }]);
});

test("corrects a wrong device clock with the time of the last pull", async () => {
  const device = await startDevice({ getDeviceTime: () => 0 });
  device.server.setHandler("GET /changes", (request, handleByDefault) => ({
    data: { ...handleByDefault(request).data, serverTime: "2027-03-01T09:00:00Z" },
  }));
  await device.engine.syncRecords();

  await device.engine.createRecord("customers", { name: "Jonas Weber" });

  expect(device.mutations[0].payload.createdAt).toBe("2027-03-01T09:00:00.000Z");
});

test("ignores a response that arrives after stopRequests", async () => {
  const device = await startSyncedDevice();
  device.server.putRecord("customers", customer);
  const pullRequest = delayResponse(device.server, "GET /changes");
  const sync = device.engine.syncRecords();
  const deliverResponse = await pullRequest;

  const stopping = device.engine.stopRequests();
  deliverResponse();
  await Promise.allSettled([sync, stopping]);

  expect((await startDevice(device)).records.customers.listRecords()).toEqual([]);
});
