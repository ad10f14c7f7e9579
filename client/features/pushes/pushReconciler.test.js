import { createFakePush } from "@/dev/fakePush";
import { buildReminderPush } from "@/test/pushFactories";

import { createPushReconciler } from "./pushReconciler";

const REMINDER = buildReminderPush({ id: "a1", start: "2027-03-16T07:30:00Z" });

async function scheduleReminder() {
  jest.useFakeTimers({ now: new Date("2027-03-15T09:00:00Z") });
  const push = createFakePush();
  const reconciler = createPushReconciler(push);
  await reconciler.reconcilePushes([REMINDER]);
  return { push, ...reconciler };
}

test("leaves an unchanged notification alone", async () => {
  const { push, reconcilePushes } = await scheduleReminder();

  await reconcilePushes([{ ...REMINDER }]);

  expect(push.calls).toHaveLength(1);
});

test.each([
  [{ text: "New text" }, { text: "New text" }],
  [{ dueAt: "2027-03-17T06:00:00Z" }, { at: "2027-03-17T06:00:00.000Z" }],
])("reschedules after the change %j", async (changedFields, expectedFields) => {
  const { push, reconcilePushes } = await scheduleReminder();

  await reconcilePushes([{ ...REMINDER, ...changedFields }]);

  expect(push.listScheduled()).toMatchObject([expectedFields]);
});

test("keeps a due notification that the system has not delivered yet", async () => {
  const { push, reconcilePushes } = await scheduleReminder();
  jest.setSystemTime(new Date("2027-03-16T06:35:00Z"));

  await reconcilePushes([]);

  expect(await push.listScheduledIds()).toEqual(["reminder:a1"]);
});

test("clears what a running reconciliation is still scheduling", async () => {
  const { push, reconcilePushes, clearPushes } = await scheduleReminder();

  await Promise.all([reconcilePushes([REMINDER, { ...REMINDER, id: "reminder:a2" }]), clearPushes()]);

  expect(push.listScheduled()).toEqual([]);
});
