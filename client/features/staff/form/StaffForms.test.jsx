import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";

import { buildStaffMember } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { fillField, pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

function storeMember(server, { loginName, ...fields }) {
  const member = buildStaffMember({ ...fields, loginEmail: `${loginName}@staff.crewslate.example` });
  server.putRecord("staff", member);
  return member;
}

async function fillRequiredFields() {
  await fillField("Name", "Anna Becker");
  await fillField("Hourly cost", "25");
  await fillField("Hourly rate", "42,50");
}

async function renderFilledForm() {
  const app = await renderApp("/staff");
  app.server.setHandler("POST /staff", ({ body }) => ({
    data: { ...storeMember(app.server, body), password: "k7mq-x4tz-9hrw" },
  }));
  await pressButton("New staff member");
  await fillRequiredFields();
  return app;
}

test("previews the address", async () => {
  await renderFilledForm();

  expect(screen.getByText("Signs in as anna.becker@staff.crewslate.example")).toBeOnTheScreen();
});

test("an edited login name no longer follows the name", async () => {
  await renderFilledForm();
  await fillField("Login name", "anna.b");

  await fillField("Name", "Anna Bauer");

  expect(screen.getByLabelText("Login name")).toHaveDisplayValue("anna.b");
});

test("copies the login with the password", async () => {
  await renderFilledForm();
  await pressButton("Save staff member");

  await pressButton("Copy both");

  expect(setStringAsync).toHaveBeenLastCalledWith(
    "Login: anna.becker@staff.crewslate.example\nPassword: k7mq-x4tz-9hrw",
  );
});

test("the list shows the new member", async () => {
  await renderFilledForm();
  await pressControl("checkbox", "Repair");
  await pressButton("Save staff member");

  await pressButton("Done");

  expect(screen.getByRole("button", { name: /Anna Becker/ })).toHaveTextContent(/€42.50\/h · Repair.*Score 50/);
});

test("never stores the password on the device", async () => {
  const { adapters } = await renderFilledForm();

  await pressButton("Save staff member");

  const entries = await adapters.storage.multiGet(await adapters.storage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain("k7mq");
});

test.each(["", "ab", "Anna.B", "anna_b", "anna@b", "a".repeat(31)])("refuses the login name '%s'", async (text) => {
  await renderFilledForm();
  await fillField("Login name", text);

  await pressButton("Save staff member");

  expect(screen.getByText("Use 3 to 30 lowercase letters, digits or dots.")).toBeOnTheScreen();
});

test("reports a login that is taken", async () => {
  const { server } = await renderFilledForm();
  server.setHandler("POST /staff", () => buildErrorResponse(409, "login_taken"));

  await pressButton("Save staff member");

  expect(screen.getByText("Login already taken. Try adding a number.")).toBeOnTheScreen();
});

test("the server's plan limit opens the Paywall", async () => {
  const { server } = await renderFilledForm();
  server.setHandler("POST /staff", () => buildErrorResponse(402, "plan_limit_reached"));

  await pressButton("Save staff member");

  expect(screen).toHavePathname("/paywall");
});

test("a queued deactivation reaches the server before the new member", async () => {
  const marek = buildStaffMember({ name: "Marek Nowak" });
  const { server } = await renderApp(`/staff/${marek.id}`, { staff: [marek] });
  server.setHandler("POST /staff", ({ body }) =>
    server.listRecords("staff")[0].active
      ? buildErrorResponse(402, "plan_limit_reached")
      : { data: { ...storeMember(server, body), password: "k7mq-x4tz-9hrw" } },
  );
  server.isReachable = false;
  await pressButton("More actions");
  await pressButton(/Deactivate/);
  await pressButton("Deactivate");
  await settleApp(() => router.push("/staff/new"));
  await fillRequiredFields();
  server.isReachable = true;

  await pressButton("Save staff member");

  expect(screen.getByText("Anna can sign in now")).toBeOnTheScreen();
});

test("says offline that it needs a connection", async () => {
  const { setOnline } = await renderFilledForm();

  await setOnline(false);

  expect(screen.getByText("You're offline. Adding a staff member needs a connection.")).toBeOnTheScreen();
});

describe("a retry after a lost response", () => {
  async function renderAfterLostResponse() {
    const { server } = await renderFilledForm();
    server.setHandler("POST /staff", ({ body }) => {
      storeMember(server, body);
      return { status: 504 };
    });
    await pressButton("Save staff member");
    const [member] = server.listRecords("staff");
    server.setHandler("POST /staff", ({ body }) =>
      body.id === member.id ? { data: { ...member, password: null } } : buildErrorResponse(409, "login_taken"),
    );
    server.setHandler(`POST /staff/${member.id}/password`, () => ({ data: { ...member, password: "w2pd-8fne-c6ya" } }));
    return server;
  }

  test("shows a regenerated password", async () => {
    await renderAfterLostResponse();

    await pressButton("Save staff member");

    expect(screen.getByText("w2pd-8fne-c6ya")).toBeOnTheScreen();
  });

  test("saves a value that was corrected in between", async () => {
    const server = await renderAfterLostResponse();
    await fillField("Hourly rate", "45");

    await pressButton("Save staff member");

    expect(server.listRecords("staff")).toMatchObject([{ hourlyRate: 4500 }]);
  });
});

test("an edit sends only the changed field", async () => {
  const member = buildStaffMember();
  const { server } = await renderApp(`/staff/${member.id}/edit`, { staff: [member] });
  await fillField("Hourly cost", "27.50");

  await pressButton("Save staff member");

  expect(server.listRequestBodies(`PATCH /staff/${member.id}`)).toEqual([
    { hourlyCost: 2750, updatedAt: expect.any(String) },
  ]);
});
