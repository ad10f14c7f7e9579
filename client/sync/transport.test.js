import { AxiosError } from "axios";

import { buildErrorResponse } from "@/test/fakeServer";
import { listRejectionCodes, startDevice } from "@/test/syncHarness";

async function startDeviceWithCreate(handleCreate) {
  const device = await startDevice();
  device.server.setHandler("POST /customers", handleCreate);
  await device.engine.createRecord("customers", { name: "Jonas Weber" });
  return device;
}

async function runFailingSyncs(device, syncCount) {
  for (let index = 0; index < syncCount; index += 1) {
    await expect(device.engine.syncRecords()).rejects.toMatchObject({ name: "ApiError" });
  }
}

const listTimeoutsInSeconds = ({ server }) => server.requests.map(({ timeout }) => timeout / 1000);

function throwTimeout() {
  throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT);
}

test.each([
  ["401", buildErrorResponse(401, "not_authenticated")],
  ["429", buildErrorResponse(429, "too_many_attempts")],
  ["503", buildErrorResponse(503, "database_unavailable")],
  ["a proxy's 502", { status: 502, data: "Bad gateway" }],
  ["a proxy's 504", { status: 504, data: "Gateway timeout" }],
  ["a proxy's 500", { status: 500, data: "Internal error" }],
  ["a proxy's 404", { status: 404, data: "Not found" }],
  ["a captive portal's page", { data: "<html>", headers: { "content-type": "text/html" } }],
  ["a captive portal's JSON", { data: { captive: true } }],
  ["a captive portal's 204", { status: 204 }],
  ["truncated JSON", { data: '{"id":"' }],
])("keeps a mutation pending after %s", async (description, response) => {
  const device = await startDeviceWithCreate(() => response);

  await runFailingSyncs(device, 4);

  expect(listRejectionCodes(device)).toEqual([null]);
});

test("does not take a captive portal's JSON for a page of changes", async () => {
  const device = await startDevice();
  device.server.setHandler("GET /changes", () => ({ data: { captive: true } }));

  await expect(device.engine.syncRecords()).rejects.toMatchObject({ code: "unexpected_response", status: null });
});

test.each([403, 404, 409, 410, 422])("rejects a mutation after status %i", async (status) => {
  const device = await startDeviceWithCreate(() => buildErrorResponse(status, "refused", { name: "too long" }));

  await device.engine.syncRecords();

  expect(device.mutations[0].rejection).toEqual({ status, code: "refused", fields: { name: "too long" } });
});

test("rejects a mutation at its third 500", async () => {
  const device = await startDeviceWithCreate(() => buildErrorResponse(500, "internal_error"));
  await runFailingSyncs(device, 2);

  await device.engine.syncRecords();

  expect(listRejectionCodes(device)).toEqual(["internal_error"]);
});

test("counts the 500s of a retried mutation from zero", async () => {
  const device = await startDeviceWithCreate(() => buildErrorResponse(500, "internal_error"));
  await runFailingSyncs(device, 2);
  await device.engine.syncRecords();

  await device.engine.retryMutation(device.mutations[0].id);
  await runFailingSyncs(device, 2);

  expect(listRejectionCodes(device)).toEqual([null]);
});

test("doubles the timeout up to four minutes", async () => {
  const device = await startDeviceWithCreate(throwTimeout);

  await runFailingSyncs(device, 6);

  expect(listTimeoutsInSeconds(device)).toEqual([15, 30, 60, 120, 240, 240]);
});

test("resets the timeout after a success", async () => {
  const device = await startDeviceWithCreate(throwTimeout);
  await runFailingSyncs(device, 1);
  device.server.removeHandler("POST /customers");

  await device.engine.syncRecords();

  expect(listTimeoutsInSeconds(device)).toEqual([15, 30, 15]);
});

test.each([404, 410])("drops a deletion after status %i", async (status) => {
  const device = await startDevice();
  device.server.setHandler("DELETE /customers/a", () => buildErrorResponse(status, "gone"));
  await device.engine.deleteRecord("customers", "a");

  await device.engine.syncRecords();

  expect(device.mutations).toEqual([]);
});

test.each([
  [true, []],
  [false, ["not_found"]],
])("an action on a missing record with isDiscardable=%s leaves %j", async (isDiscardable, expectedCodes) => {
  const device = await startDevice();
  device.server.setHandler("POST /appointments/a/read", () => buildErrorResponse(404, "not_found"));
  await device.engine.runAction("appointments", "a", { action: "read", isDiscardable });

  await device.engine.syncRecords();

  expect(listRejectionCodes(device)).toEqual(expectedCodes);
});
