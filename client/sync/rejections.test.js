import { buildCustomer, buildFreeBusiness } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { crashAfterWrites, listRejectionCodes, startDevice, startSyncedDevice } from "@/test/syncHarness";

import { buildSupersededMutation } from "./rejections";

const customer = buildCustomer({ id: "customer-1", updatedAt: "2099-01-01T00:00:00Z" });
const LOCAL_PHONE = "030 1111";
const REMOTE_PHONE = "030 2222";

describe("a rejected create", () => {
  async function startDeviceOverLimit() {
    const device = await startSyncedDevice({ business: buildFreeBusiness(), customers: [customer] });
    device.server.setHandler("POST /customers", () => buildErrorResponse(402, "plan_limit_reached"));
    const customerId = await device.engine.createRecord("customers", { name: "Jonas Weber" });
    const jobId = await device.engine.createRecord("jobs", { customerId, title: "Fuse box" });
    await device.engine.updateRecord("jobs", jobId, { title: "New fuse box" });
    await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });
    await device.engine.syncRecords();
    return device;
  }

  test("keeps its direct and indirect dependents rejected, also after a restart", async () => {
    const device = await startDevice(await startDeviceOverLimit());

    expect(listRejectionCodes(device)).toEqual(["plan_limit_reached", "dependency_rejected", "dependency_rejected"]);
    expect(device.records.jobs.listRecords()).toEqual([]);
  });

  test("does not block unrelated mutations", async () => {
    const { server } = await startDeviceOverLimit();

    expect(server.listRecords("customers")).toMatchObject([{ phone: "030 1234" }]);
  });

  test("rejects a dependent that is saved later", async () => {
    const device = await startDeviceOverLimit();

    await device.engine.createRecord("customerNotes", { customerId: device.mutations[0].recordId, text: "Has a dog" });

    expect(listRejectionCodes(device).at(-1)).toBe("dependency_rejected");
  });

  test("is not sent again without a retry", async () => {
    const device = await startDeviceOverLimit();

    await device.engine.syncRecords();

    expect(device.server.listRequestBodies("POST /customers")).toHaveLength(1);
  });

  test("reaches the server with its dependents after a retry", async () => {
    const device = await startDeviceOverLimit();
    device.server.removeHandler("POST /customers");

    await device.engine.retryMutation(device.mutations[0].id);
    await device.engine.syncRecords();

    expect(device.server.listRecords("jobs")).toMatchObject([{ title: "New fuse box" }]);
    expect(device.mutations).toEqual([]);
  });

  test("becomes pending with its dependents on retry", async () => {
    const device = await startDeviceOverLimit();

    await device.engine.retryMutation(device.mutations[0].id);

    expect(listRejectionCodes(device)).toEqual([null, null, null]);
    expect(listRejectionCodes(await startDevice(device))).toEqual([null, null, null]);
  });

  test("is discarded with its dependents", async () => {
    const device = await startDeviceOverLimit();

    await device.engine.discardMutation(device.mutations[0].id);

    expect((await startDevice(device)).mutations).toEqual([]);
  });

  test("keeps its remaining dependent rejected after a crash during the discard", async () => {
    const device = await startDeviceOverLimit();

    const restartedDevice = await crashAfterWrites(device, 1, () =>
      device.engine.discardMutation(device.mutations[0].id),
    );

    expect(listRejectionCodes(restartedDevice)).toEqual(["plan_limit_reached", "dependency_rejected"]);
  });
});

test("a pending mutation cannot be discarded", async () => {
  const device = await startDevice();
  await device.engine.createRecord("customers", { name: "Jonas Weber" });

  await device.engine.discardMutation(device.mutations[0].id);

  expect(device.mutations).toHaveLength(1);
});

describe("a value that lost to a newer edit", () => {
  async function startSupersededDevice() {
    const device = await startSyncedDevice({ customers: [customer] });
    const newerCustomer = { ...customer, phone: REMOTE_PHONE, notes: "Has a dog", updatedAt: "2099-06-01T00:00:00Z" };
    device.server.setHandler("PATCH /customers/customer-1", () => ({ data: newerCustomer }));
    await device.engine.updateRecord("customers", customer.id, { phone: LOCAL_PHONE, notes: "Has a dog" });
    await device.engine.syncRecords();
    return device;
  }

  test("is listed without the values that won", async () => {
    const device = await startDevice(await startSupersededDevice());

    expect(listRejectionCodes(device)).toEqual(["superseded"]);
    expect(device.mutations[0].payload).toEqual({ phone: LOCAL_PHONE });
  });

  test("is not shown in the record", async () => {
    const device = await startDevice(await startSupersededDevice());

    expect(device.records.customers.get(customer.id).phone).toBe(REMOTE_PHONE);
  });

  test("is retried with a new idempotency key and a later time", async () => {
    const device = await startSupersededDevice();
    const supersededId = device.mutations[0].id;

    await device.engine.retryMutation(supersededId);

    expect(device.mutations[0].id).not.toBe(supersededId);
    expect(device.mutations[0].payload).toEqual({ phone: LOCAL_PHONE, updatedAt: "2099-06-01T00:00:00.001Z" });
  });

  test("replaces a pending edit of the same field when it is retried", async () => {
    const device = await startSupersededDevice();
    await device.engine.updateRecord("customers", customer.id, { phone: "030 1234" });

    await device.engine.retryMutation(device.mutations[0].id);

    expect(device.records.customers.get(customer.id).phone).toBe(LOCAL_PHONE);
  });
});

describe("buildSupersededMutation", () => {
  const LATER_TIME = "2027-03-01T10:00:00Z";

  function buildUpdate(values, sequence = 1) {
    return { type: "update", recordId: "a", sequence, payload: { ...values, updatedAt: "2027-03-01T09:00:00.123Z" } };
  }

  test("reports a value that lost by less than a millisecond", () => {
    const record = { phone: REMOTE_PHONE, updatedAt: "2027-03-01T09:00:00.123004Z" };

    expect(buildSupersededMutation(buildUpdate({ phone: LOCAL_PHONE }), record, []).payload).toEqual({
      phone: LOCAL_PHONE,
    });
  });

  test("ignores a value that the server wrote in normalised form", () => {
    const record = { name: "Jonas", updatedAt: "2027-03-01T09:00:00.123000Z" };

    expect(buildSupersededMutation(buildUpdate({ name: "Jonas " }), record, [])).toBeNull();
  });

  test("compares timestamps as instants", () => {
    const record = { start: "2027-03-02T08:00:00Z", updatedAt: LATER_TIME };

    expect(buildSupersededMutation(buildUpdate({ start: "2027-03-02T08:00:00.000Z" }), record, [])).toBeNull();
  });

  test("ignores a value that the user has edited again", () => {
    const mutations = [buildUpdate({ phone: "first" }, 1), buildUpdate({ phone: "second" }, 2)];

    expect(buildSupersededMutation(mutations[0], { phone: "second", updatedAt: LATER_TIME }, mutations)).toBeNull();
  });
});
