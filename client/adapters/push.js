import { isPast } from "date-fns";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";
// iOS truncates a trigger to whole seconds and rejects it unless it is still in the future.
const MIN_DELAY_MS = 5000;

export function createPush() {
  // Without a handler, a notification that is due while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return { getPermission, requestPermission, scheduleLocal, cancel, listScheduledIds, dismissDelivered, onOpen };
}

/** @returns {Promise<"granted" | "denied" | "undetermined">} */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report "denied" before the first prompt.
  return !granted && canAskAgain ? "undetermined" : status;
}

async function requestPermission() {
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).status;
}

/**
 * Replaces a scheduled notification with the same `id`.
 *
 * @param {Date | string} at
 * @param {string} text
 * @returns {Promise<string | null>} `id` or a generated one; null if `at` has passed and nothing was scheduled.
 */
async function scheduleLocal(at, text, { id, title, url } = {}) {
  if (isPast(at)) {
    return null;
  }
  await ensureChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body: text, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(new Date(at).getTime(), Date.now() + MIN_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

function cancel(id) {
  return Notifications.cancelScheduledNotificationAsync(id);
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Removes the app's notifications from the lock screen and the notification centre. */
function dismissDelivered() {
  return Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener(url)` for each tapped notification that has a URL, including the one that started the app. */
function onOpen(listener) {
  function handleResponse(response) {
    // Otherwise the next subscriber would receive the same response again.
    Notifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (url) {
      listener(url);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const initialResponse = Notifications.getLastNotificationResponse();
  if (initialResponse) {
    handleResponse(initialResponse);
  }
  return () => subscription.remove();
}

async function ensureChannel() {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders and tips",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
