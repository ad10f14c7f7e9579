import { fireEvent, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { buildAppointment, buildFreeBusiness, buildJob, buildStaffMember } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { createFakeServer } from "@/test/fakeServer";
import { buildAllocation, buildCappedAllocation, buildReminderPush, buildTipPush } from "@/test/pushFactories";
import { buildStaffUser, pressButton, renderApp, settleApp } from "@/test/renderApp";

const STAFF_USER = buildStaffUser(buildStaffMember());
const JOB = buildJob();
const APPOINTMENT = buildAppointment({ id: "a1", jobId: JOB.id, start: "2027-03-16T07:30:00Z" });
const PUSHES = [buildReminderPush(APPOINTMENT), buildTipPush("2027-03-16")];

function setAllocation(server, fields) {
  server.setHandler("GET /pushes", () => ({ data: buildAllocation(fields) }));
}

function renderWithPushes(
  url,
  { permission = "granted", dailyCap = null, adapters = createFakeAdapters(), business, user } = {},
) {
  adapters.push.setPermission(permission);
  const server = createFakeServer({ business, jobs: [JOB], appointments: [APPOINTMENT] });
  setAllocation(server, { pushes: PUSHES, dailyCap });
  server.setHandler("GET /tips", () => ({
    data: [14, 15].map((day) => ({ id: `tip-${day}`, day, text: `Tip ${day}` })),
  }));
  return renderApp(url, { adapters, server, user });
}

function toggleSwitch(name, isOn) {
  return settleApp(() => fireEvent(screen.getByLabelText(name), "valueChange", isOn));
}

describe("scheduling", () => {
  test("schedules the allocation after a sync", async () => {
    const { adapters } = await renderWithPushes("/notifications");

    expect(adapters.push.listScheduled()).toMatchObject([
      { id: "reminder:a1", at: "2027-03-16T06:30:00.000Z", url: "/appointments/a1" },
      { id: "tip:2027-03-16", at: "2027-03-16T07:00:00.000Z", url: "/notifications" },
    ]);
  });

  test("cancels the reminder of a deleted appointment", async () => {
    const { adapters, server, syncApp } = await renderWithPushes("/notifications");
    server.removeRecord("appointments", "a1");

    await syncApp();

    expect(await adapters.push.listScheduledIds()).toEqual(["tip:2027-03-16"]);
  });

  test("cancels all notifications at sign-out", async () => {
    const { adapters } = await renderWithPushes("/more");

    await pressButton("Sign out");

    expect(adapters.push.listScheduled()).toEqual([]);
  });

  test("keeps the notifications when the app starts offline", async () => {
    const { adapters, server } = await renderWithPushes("/notifications");
    screen.unmount();
    server.isReachable = false;

    await renderApp("/notifications", { adapters, server });

    expect(adapters.push.cancel).not.toHaveBeenCalled();
  });

  test("opens the appointment of a tapped reminder", async () => {
    const { adapters } = await renderWithPushes("/notifications");

    await settleApp(() => adapters.push.simulateTap("/appointments/a1"));

    expect(screen).toHavePathname("/appointments/a1");
  });

  test("opens the appointment of the reminder that started the app", async () => {
    const adapters = createFakeAdapters();
    adapters.push.onOpen.mockImplementationOnce((listener) => listener("/appointments/a1"));

    await renderWithPushes("/", { adapters });

    expect(screen).toHavePathname("/appointments/a1");
  });
});

describe("booking", () => {
  const NEW_APPOINTMENT_URL = `/appointments/new?jobId=${JOB.id}&date=2027-03-16`;

  test("schedules a new appointment's reminder offline", async () => {
    const { adapters, setOnline } = await renderWithPushes(NEW_APPOINTMENT_URL);
    await setOnline(false);

    await pressButton("Save appointment");

    expect(adapters.push.listScheduled().at(-1)).toMatchObject({
      at: "2027-03-16T06:00:00.000Z",
      text: "Tue 16 Mar at 08:00",
    });
  });

  test("requests the permission after the first booking", async () => {
    const { adapters } = await renderWithPushes(NEW_APPOINTMENT_URL, { permission: "undetermined" });

    await pressButton("Save appointment");

    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("turns reminders on from the form", async () => {
    await renderWithPushes(NEW_APPOINTMENT_URL, { permission: "undetermined" });

    await pressButton("Turn on reminders");

    expect(screen.getByText("You get a reminder at 07:00.")).toBeVisible();
  });

  test("says that a reminder over the free cap is held", async () => {
    const appointments = ["04", "05", "06"].map((hour) => buildAppointment({ start: `2027-03-16T${hour}:00:00Z` }));
    const { server, syncApp } = await renderWithPushes(NEW_APPOINTMENT_URL);
    setAllocation(server, buildCappedAllocation(appointments));

    await syncApp();

    expect(screen.getByText(/so this one waits until the next day/)).toBeVisible();
  });
});

describe("the permission prompt of staff", () => {
  const renderMyJobs = () => renderWithPushes("/my-jobs", { permission: "undetermined", user: STAFF_USER });

  test("schedules the reminders once accepted", async () => {
    const { adapters } = await renderMyJobs();

    await pressButton("Turn on reminders");

    expect(await adapters.push.listScheduledIds()).toEqual(["reminder:a1"]);
  });

  test("disappears once declined", async () => {
    await renderMyJobs();

    await pressButton("No thanks");

    expect(screen.queryByText("Never miss an appointment")).toBeNull();
  });
});

test("the permission prompt on the Dashboard schedules the owner's reminders", async () => {
  const { adapters } = await renderWithPushes("/dashboard", { permission: "undetermined" });

  await pressButton("Turn on reminders");

  expect(await adapters.push.listScheduledIds()).toContain("reminder:a1");
});

describe("a forced sign-out", () => {
  async function expireSession() {
    const app = await renderWithPushes("/notifications");
    await app.expireSession();
    return app.adapters;
  }

  test("cancels all notifications", async () => {
    expect((await expireSession()).push.listScheduled()).toEqual([]);
  });

  test("dismisses the delivered notifications", async () => {
    expect((await expireSession()).push.dismissDelivered).toHaveBeenCalledTimes(1);
  });
});

describe("Notifications screen", () => {
  test("requests the permission when reminders are switched on", async () => {
    const { adapters } = await renderWithPushes("/notifications", { permission: "undetermined" });

    await toggleSwitch("Reminders", true);

    expect(await adapters.push.listScheduledIds()).toContain("reminder:a1");
  });

  test("cancels the tips when they are switched off", async () => {
    const { adapters } = await renderWithPushes("/notifications");

    await toggleSwitch("Daily tip", false);

    expect(await adapters.push.listScheduledIds()).toEqual(["reminder:a1"]);
  });

  test("opens the system settings after a refusal", async () => {
    await renderWithPushes("/notifications", { permission: "denied" });

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("reads the permission again on foreground", async () => {
    AppState.addEventListener.mockClear();
    const { adapters } = await renderWithPushes("/notifications", { permission: "denied" });
    adapters.push.setPermission("granted");

    await settleApp(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

    expect(screen.getByText("Next reminders")).toBeVisible();
  });

  test("leads from the free cap to the Paywall", async () => {
    await renderWithPushes("/notifications", { business: buildFreeBusiness(), dailyCap: 3 });

    await pressButton(/The free plan sends 3 notifications a day/);

    expect(screen.getByText("A reminder for every appointment")).toBeVisible();
  });

  test("shows the tip for the day of the month", async () => {
    await renderWithPushes("/notifications");

    expect(screen.getByText("Tip 15")).toBeVisible();
  });

  test("offers staff no tips", async () => {
    await renderWithPushes("/notifications", { user: STAFF_USER });

    expect(screen.getByLabelText("Reminders")).toBeVisible();
    expect(screen.queryByLabelText("Daily tip")).toBeNull();
  });
});
