import { screen } from "@testing-library/react-native";

import { buildAppointment, buildFreeBusiness, buildJob, buildStaffMember } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { fillField, pressButton, renderApp } from "@/test/renderApp";

const anna = buildStaffMember({ email: "anna@example.com" });
const deactivatedAnna = { ...anna, active: false };
const url = `/staff/${anna.id}`;

test("shows the three parts of the score", async () => {
  await renderApp(url, {
    staff: [{ ...anna, score: 81, doneJobCount: 4, onTimeShare: 0.9, marginPercentile: 1, hoursShare: 0.3 }],
  });

  expect(screen.getAllByLabelText(/points$/).map(({ props }) => props["aria-label"])).toEqual([
    "On time: 45 of 50 points",
    "Job margin: 30 of 30 points",
    "Hours logged: 6 of 20 points",
  ]);
});

test("a starting score says when it changes", async () => {
  await renderApp(url, { staff: [{ ...anna, doneJobCount: 0 }] });

  expect(screen.getByText("Changes after their first finished job.")).toBeOnTheScreen();
});

test("lists the member's upcoming appointments", async () => {
  await renderApp(url, { staff: [anna], appointments: [buildAppointment({ staffIds: [anna.id] })] });

  expect(screen.getByText("Tomorrow 08:30 · Anna")).toBeOnTheScreen();
});

test("leaves out the appointments of other members", async () => {
  await renderApp(url, { staff: [anna], appointments: [buildAppointment({ staffIds: ["marek-id"] })] });

  expect(screen.getByText("No appointments planned.")).toBeOnTheScreen();
});

test("leaves out the appointments of a cancelled job", async () => {
  const job = buildJob({ status: "cancelled" });
  const appointments = [buildAppointment({ jobId: job.id, staffIds: [anna.id] })];
  await renderApp(url, { staff: [anna], jobs: [job], appointments });

  expect(screen.getByText("No appointments planned.")).toBeOnTheScreen();
});

test("an unknown id says that the member was not found", async () => {
  await renderApp("/staff/unknown");

  expect(screen.getByText("Staff member not found")).toBeOnTheScreen();
});

test("shows a new password after a confirmation", async () => {
  const { server } = await renderApp(url, { staff: [anna] });
  server.setHandler(`POST ${url}/password`, () => ({ data: { ...anna, password: "k7mq-x4tz-9hrw" } }));

  await pressButton(/New password/);
  await pressButton("Make new password");

  expect(screen.getByText("k7mq-x4tz-9hrw")).toBeOnTheScreen();
});

test("cancelling keeps the current password", async () => {
  const { server } = await renderApp(url, { staff: [anna] });

  await pressButton(/New password/);
  await pressButton("Cancel");

  expect(server.listRequestBodies(`POST ${url}/password`)).toHaveLength(0);
});

test("an offline deactivation reaches the server on reconnect", async () => {
  const { server, setOnline } = await renderApp(url, { staff: [anna] });
  await setOnline(false);
  await pressButton("More actions");
  await pressButton(/Deactivate/);
  await pressButton("Deactivate");

  await setOnline(true);

  expect(server.listRecords("staff")).toMatchObject([{ active: false }]);
});

test("reactivates within the free limit", async () => {
  const { server } = await renderApp(url, { business: buildFreeBusiness(), staff: [deactivatedAnna] });

  await pressButton("Reactivate");

  expect(server.listRecords("staff")).toMatchObject([{ active: true }]);
});

test("reactivating beyond the free limit opens the Paywall", async () => {
  await renderApp(url, { business: buildFreeBusiness(), staff: [deactivatedAnna, buildStaffMember()] });

  await pressButton("Reactivate");

  expect(screen).toHavePathname("/paywall");
});

describe("invitation", () => {
  const invitationRoute = `POST ${url}/invitations`;

  async function openInvitation(member = anna) {
    const { server, setOnline } = await renderApp(url, { staff: [member] });
    server.setHandler(invitationRoute, () => ({ data: { email: server.listRecords("staff")[0].email } }));
    await pressButton(/Invite/);
    return { server, setOnline };
  }

  test("opens the Paywall on the free plan", async () => {
    await renderApp(url, { business: buildFreeBusiness(), staff: [anna] });

    await pressButton(/Invite/);

    expect(screen).toHavePathname("/paywall");
  });

  test("asks for a missing address", async () => {
    await openInvitation({ ...anna, email: null });

    await pressButton("Send invitation");

    expect(screen.getByText("Enter their e-mail address.")).toBeOnTheScreen();
  });

  test("goes to a corrected address", async () => {
    await openInvitation();
    await fillField("Personal e-mail", "becker@example.com");

    await pressButton("Send invitation");

    expect(screen.getByText("Invitation sent to becker@example.com")).toBeOnTheScreen();
  });

  test.each([
    [503, "database_unavailable"],
    [422, "invalid_input"],
  ])("does not go to the old address when the correction gets %i", async (status, code) => {
    const { server } = await openInvitation();
    server.setHandler(`PATCH ${url}`, () => buildErrorResponse(status, code));
    await fillField("Personal e-mail", "becker@example.com");

    await pressButton("Send invitation");

    expect(server.listRequestBodies(invitationRoute)).toHaveLength(0);
  });

  test("says offline that it needs a connection", async () => {
    const { setOnline } = await openInvitation();
    await setOnline(false);

    await pressButton("Send invitation");

    expect(screen.getByText("This needs a connection. Check your signal and try again.")).toBeOnTheScreen();
  });

  test("opens the Paywall when the server finds that the plan has ended", async () => {
    const { server } = await openInvitation();
    server.setHandler(invitationRoute, () => buildErrorResponse(402, "plan_limit_reached"));

    await pressButton("Send invitation");

    expect(screen).toHavePathname("/paywall");
  });

  test.each([
    [404, "not_found", /no longer available/],
    [409, "staff_inactive", /Reactivate them before/],
    [422, "staff_email_missing", /address couldn't be saved/],
    [422, "recipient_rejected", /address was refused/],
    [429, "too_many_attempts", /Wait 15 minutes/],
    [503, "mail_not_configured", /E-mail isn't set up/],
    [503, "mail_unavailable", /couldn't be sent just now/],
  ])("explains %i %s", async (status, code, expectedMessage) => {
    const { server } = await openInvitation();
    server.setHandler(invitationRoute, () => buildErrorResponse(status, code));

    await pressButton("Send invitation");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
