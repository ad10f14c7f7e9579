import isEqual from "lodash/isEqual";

import { createMutex } from "@/utils/mutex";

/** Keeps the notifications of the `push` adapter equal to a list. Calls run one at a time, so the last one wins. */
export function createPushReconciler(push) {
  const runExclusive = createMutex();
  // The adapter lists only ids, so after a restart each notification is scheduled once more under its id.
  const notificationsById = new Map();

  async function cancelNotification(id) {
    await push.cancel(id);
    notificationsById.delete(id);
  }

  async function scheduleNotification(notification) {
    const { dueAt, text, ...options } = notification;
    await push.scheduleLocal(dueAt, text, options);
    notificationsById.set(notification.id, notification);
  }

  /** @param {import("@/domain/pushes/pushSchedule").PlannedPush[]} plannedPushes */
  async function reconcilePushes(plannedPushes) {
    const scheduledIds = new Set(await push.listScheduledIds());
    const plannedIds = new Set(plannedPushes.map(({ id }) => id));
    for (const id of scheduledIds) {
      // Android's inexact alarms fire late, and a notification that is already due must still appear.
      const isDue = notificationsById.get(id)?.dueAt <= new Date();
      if (!plannedIds.has(id) && !isDue) {
        await cancelNotification(id);
      }
    }
    for (const notification of plannedPushes.map(buildNotification)) {
      if (!scheduledIds.has(notification.id) || !isEqual(notification, notificationsById.get(notification.id))) {
        await scheduleNotification(notification);
      }
    }
  }

  async function clearPushes() {
    for (const id of await push.listScheduledIds()) {
      await cancelNotification(id);
    }
    await push.dismissDelivered();
  }

  return {
    reconcilePushes: (plannedPushes) => runExclusive(() => reconcilePushes(plannedPushes)),
    clearPushes: () => runExclusive(clearPushes),
  };
}

function buildNotification({ id, dueAt, title, text, appointmentId }) {
  const url = appointmentId ? `/appointments/${appointmentId}` : "/notifications";
  return { id, dueAt: new Date(dueAt), title, text, url };
}
