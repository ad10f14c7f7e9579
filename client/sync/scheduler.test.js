import { createSyncScheduler } from "./scheduler";

jest.mock("./backoff", () => ({ getBackoffDelay: (failureCount) => failureCount * 1000 }));

const syncError = new Error("offline");

function createScheduler() {
  const syncRecords = jest.fn(async () => {});
  const status = {};
  const onStatusChange = (change) => Object.assign(status, change);
  return { syncRecords, status, ...createSyncScheduler({ syncRecords, onStatusChange }) };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test("merges the requests that arrive during a run into one further run", async () => {
  const { requestSync, syncRecords } = createScheduler();

  const results = await Promise.all([requestSync(), requestSync(), requestSync()]);

  expect(results).toEqual([true, true, true]);
  expect(syncRecords).toHaveBeenCalledTimes(2);
});

test("reports a failed run", async () => {
  const { requestSync, syncRecords, status } = createScheduler();
  syncRecords.mockRejectedValue(syncError);

  expect(await requestSync()).toBe(false);
  expect(status).toEqual({ isSyncing: false, syncError });
});

test("retries with a growing delay until a run succeeds", async () => {
  const { requestSync, syncRecords, status } = createScheduler();
  syncRecords.mockRejectedValueOnce(syncError).mockRejectedValueOnce(syncError);

  await requestSync();
  await jest.runAllTimersAsync();

  expect(status).toEqual({ isSyncing: false, syncError: null, lastSyncedAt: "1970-01-01T00:00:03.000Z" });
});

test("a request during the back-off replaces the scheduled retry", async () => {
  const { requestSync, syncRecords } = createScheduler();
  syncRecords.mockRejectedValueOnce(syncError);
  await requestSync();

  expect(await requestSync()).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test("neither retries nor runs once it is stopped", async () => {
  const { requestSync, stopScheduler, syncRecords } = createScheduler();
  syncRecords.mockRejectedValue(syncError);
  await requestSync();

  stopScheduler();
  await requestSync();
  await jest.runAllTimersAsync();

  expect(syncRecords).toHaveBeenCalledTimes(1);
});
