import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPush } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

function emitResponse(data) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse(data));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date("2027-03-15T12:00:00Z") });
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("reads the permission %j as %s", async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPush().getPermission()).toBe(expected);
});

test("reports a refused prompt as denied even if the system allows another", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", granted: false, canAskAgain: true });

  expect(await createPush().requestPermission()).toBe("denied");
});

test("schedules an ISO time as a date trigger", async () => {
  await createPush().scheduleLocal("2027-03-16T06:30:00Z", "Today at 08:30", {
    id: "a1",
    title: "Stairwell",
    url: "/appointments/1",
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "a1",
    content: { title: "Stairwell", body: "Today at 08:30", sound: true, data: { url: "/appointments/1" } },
    trigger: { type: "date", date: Date.parse("2027-03-16T06:30:00Z"), channelId: "reminders" },
  });
});

test("schedules nothing for a time in the past", async () => {
  expect(await createPush().scheduleLocal(new Date("2027-03-15T11:59:59Z"), "Reminder")).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("delays an imminent notification to five seconds from now", async () => {
  await createPush().scheduleLocal(new Date("2027-03-15T12:00:00.300Z"), "Reminder");

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toBe(Date.parse("2027-03-15T12:00:05Z"));
});

test("creates the notification channel on Android only", async () => {
  await createPush().scheduleLocal("2027-03-16T06:30:00Z", "Reminder");

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ android: ["reminders"], ios: [] }));
});

test("shows a notification while the app is in the foreground", async () => {
  createPush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("lists the scheduled ids", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "a1" }, { identifier: "a2" }]);

  expect(await createPush().listScheduledIds()).toEqual(["a1", "a2"]);
});

test("cancels a notification by id", async () => {
  await createPush().cancel("a1");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("a1");
});

test("reports only the tapped notifications that have a URL", () => {
  const listener = jest.fn();
  createPush().onOpen(listener);

  emitResponse(null);
  emitResponse({ url: "/appointments/1" });

  expect(listener.mock.calls).toEqual([["/appointments/1"]]);
});

test("reports the notification that started the app once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ url: "/appointments/1" }));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const push = createPush();
  const listener = jest.fn();

  push.onOpen(listener);
  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([["/appointments/1"]]);
});
