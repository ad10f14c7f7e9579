import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { USER_STORAGE_KEY } from "@/store/runtime";
import { useSyncStore } from "@/store/syncStore";
import { buildAppointment, buildCustomer, buildJob, buildStaffMember } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { buildSession, buildStaffUser, fillField, OWNER, pressButton, renderApp, settleApp } from "@/test/renderApp";

const anna = buildStaffMember();
const birgit = buildCustomer({ phone: "+49 171 3920045" });
const job = buildJob({ customerId: birgit.id, site: { address: "Lindenstraße 14", accessNote: "Gate code 4711" } });
const appointment = buildAppointment({ jobId: job.id, staffIds: [anna.id], start: "2027-03-15T09:00:00Z" });
const movedAppointment = { ...appointment, start: "2027-03-18T09:00:00Z" };
const records = { staff: [anna], customers: [birgit], jobs: [job], appointments: [appointment] };
const url = `/appointments/${appointment.id}`;

test("a rejected read marker is sent once, with the start that was shown", async () => {
  const server = createFakeServer({ ...records, appointments: [{ ...appointment, unreadBy: [OWNER.id] }] });
  server.setHandler(`POST ${url}/read`, () => buildErrorResponse(422, "invalid_input"));

  await renderApp(url, { server });

  expect(server.listRequestBodies(`POST ${url}/read`)).toEqual([{ start: "2027-03-15T09:00:00Z" }]);
});

test("shows how late a member arrived", async () => {
  const arrivals = { [anna.id]: "2027-03-15T09:20:00Z" };
  await renderApp(url, { ...records, appointments: [{ ...appointment, arrivals }] });

  expect(screen.getByRole("button", { name: /Anna Becker/ })).toHaveTextContent(/Arrived at 10:20.*20 min late/);
});

test("opens before its job and staff have been pulled", async () => {
  await renderApp(url, { appointments: [appointment] });

  expect(screen.getByText("10:00–14:00")).toBeOnTheScreen();
});

test("deletes after a confirmation", async () => {
  const { server } = await renderApp(url, records);

  await pressButton("Delete appointment");
  await pressButton("Delete");

  expect(server.listRecords("appointments")).toEqual([]);
});

describe("a staff member", () => {
  const user = buildStaffUser(anna);

  test("sees the access note", async () => {
    await renderApp(url, { ...records, user });

    expect(screen.getByText("Gate code 4711")).toBeOnTheScreen();
  });

  test("sees no status for a colleague", async () => {
    const marek = buildStaffMember({ name: "Marek Nowak" });
    const appointments = [{ ...appointment, staffIds: [anna.id, marek.id] }];
    await renderApp(url, { ...records, staff: [anna, marek], appointments, user });

    expect(screen.getAllByText("No arrival recorded")).toHaveLength(1);
  });

  test("is left with no sync error when the server refuses the arrival", async () => {
    const { server } = await renderApp(url, { ...records, user });
    server.setHandler(`POST ${url}/arrival`, () => buildErrorResponse(410, "record_deleted"));

    await pressButton("I've arrived");

    expect(useSyncStore.getState().mutations).toEqual([]);
  });

  test("cannot edit or delete", async () => {
    await renderApp(url, { ...records, user });

    expect(screen.queryByRole("button", { name: /(Edit|Delete) appointment/ })).toBeNull();
  });

  test("records an arrival offline", async () => {
    const { setOnline } = await renderApp(url, { ...records, user });
    await setOnline(false);

    await pressButton("I've arrived");

    expect(screen.getByText("Arrived at 10:00")).toBeOnTheScreen();
  });

  test("cannot record an arrival days ahead", async () => {
    await renderApp(url, { ...records, appointments: [movedAppointment], user });

    expect(screen.queryByRole("button", { name: "I've arrived" })).toBeNull();
  });

  test("is told when the appointment is taken away", async () => {
    const { server, syncApp } = await renderApp(url, { ...records, user });

    server.removeRecord("appointments", appointment.id);
    await syncApp();

    expect(screen.getByText("No longer in your calendar")).toBeOnTheScreen();
  });
});

describe("device calendar", () => {
  async function renderWithEvent() {
    const app = await renderApp("/calendar", records);
    await pressButton(/Stairwell lighting/);
    await pressButton(/Add to device calendar/);
    return { ...app, deviceCalendar: app.adapters.deviceCalendar };
  }

  async function signOut() {
    await settleApp(() => router.navigate("/more"));
    await pressButton("Sign out");
  }

  test("gets the job, time and site, without the access note", async () => {
    const { deviceCalendar } = await renderWithEvent();

    expect(deviceCalendar.listEvents()).toEqual([
      {
        eventId: "event-1",
        title: "Stairwell lighting · Birgit Müller",
        start: "2027-03-15T09:00:00.000Z",
        end: "2027-03-15T13:00:00.000Z",
        location: "Lindenstraße 14",
        notes: "+49 171 3920045",
      },
    ]);
  });

  test("keeps one event when it is added twice", async () => {
    const { deviceCalendar } = await renderWithEvent();

    await pressButton(/In your device calendar/);

    expect(deviceCalendar.listEvents()).toHaveLength(1);
  });

  test("follows a move on another device", async () => {
    const { deviceCalendar, server, syncApp } = await renderWithEvent();

    server.putRecord("appointments", movedAppointment);
    await syncApp();

    expect(deviceCalendar.listEvents()).toMatchObject([{ start: "2027-03-18T09:00:00.000Z" }]);
  });

  test("follows a deletion on another device", async () => {
    const { deviceCalendar, server, syncApp } = await renderWithEvent();

    server.removeRecord("appointments", appointment.id);
    await syncApp();

    expect(deviceCalendar.listEvents()).toEqual([]);
  });

  test("follows an offline deletion", async () => {
    const { deviceCalendar, setOnline } = await renderWithEvent();
    await setOnline(false);

    await pressButton("Delete appointment");
    await pressButton("Delete");

    expect(deviceCalendar.listEvents()).toEqual([]);
  });

  test("keeps the event during an unfinished full pull", async () => {
    const { deviceCalendar, server, syncApp } = await renderWithEvent();
    server.setHandler("GET /changes", (request, handleByDefault) => {
      server.isReachable = false;
      return { data: { ...handleByDefault(request).data, resyncRequired: true, hasMore: true } };
    });

    await syncApp();

    expect(deviceCalendar.listEvents()).toHaveLength(1);
  });

  test("follows a move after a forced sign-out and a new sign-in", async () => {
    const { deviceCalendar, server, expireSession } = await renderWithEvent();
    await expireSession();
    server.setHandler("POST /auth/login", () => ({ data: buildSession() }));
    server.putRecord("appointments", movedAppointment);

    await fillField("E-mail or staff login", OWNER.email);
    await fillField("Password", "correct horse");
    await pressButton("Sign in");

    expect(deviceCalendar.listEvents()).toMatchObject([{ eventId: "event-1", start: "2027-03-18T09:00:00.000Z" }]);
  });

  test("loses the event at a voluntary sign-out", async () => {
    const { deviceCalendar } = await renderWithEvent();

    await signOut();

    expect(deviceCalendar.listEvents()).toEqual([]);
  });

  test("a revoked permission does not prevent the sign-out", async () => {
    const { adapters, deviceCalendar } = await renderWithEvent();
    deviceCalendar.setPermission(false);

    await signOut();

    expect(await adapters.storage.getItem(USER_STORAGE_KEY)).toBeNull();
  });

  test("offers an update that a revoked permission has prevented", async () => {
    const { deviceCalendar, server, syncApp } = await renderWithEvent();
    deviceCalendar.setPermission(false);

    server.putRecord("appointments", movedAppointment);
    await syncApp();

    expect(screen.getByText("Update device calendar")).toBeOnTheScreen();
  });

  test.each([
    ["setPermission", "Calendar access is off. Open your phone's Settings, choose Crewslate and allow Calendar."],
    ["setWritable", "This phone has no calendar to add to. Set one up in your calendar app first."],
  ])("explains the failure after %s(false)", async (setterName, expectedMessage) => {
    const { adapters } = await renderApp(url, records);
    adapters.deviceCalendar[setterName](false);

    await pressButton(/Add to device calendar/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
