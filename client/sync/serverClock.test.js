import { createMemoryStorage } from "@/test/memoryStorage";
import { fillStorage } from "@/test/syncHarness";

import { createServerClock } from "./serverClock";

function createClock(storage = createMemoryStorage()) {
  return createServerClock({ storage, getDeviceTime: () => Date.parse("2020-01-01T00:00:00Z") });
}

test("corrects the device time with the stored offset after a restart", async () => {
  const storage = createMemoryStorage();
  await createClock(storage).updateOffset("2027-03-01T09:00:00Z");
  const restartedClock = createClock(storage);

  await restartedClock.loadOffset();

  expect(restartedClock.createTimestamp()).toBe("2027-03-01T09:00:00.000Z");
});

test("corrects the device time when storage is full", async () => {
  const storage = createMemoryStorage();
  fillStorage({ storage });
  const clock = createClock(storage);

  await clock.updateOffset("2027-03-01T09:00:00Z");

  expect(clock.createTimestamp()).toBe("2027-03-01T09:00:00.000Z");
});

test("ignores an offset within the network latency", async () => {
  const clock = createClock();

  await clock.updateOffset("2020-01-01T00:00:00.800Z");

  expect(clock.createTimestamp()).toBe("2020-01-01T00:00:00.000Z");
});
