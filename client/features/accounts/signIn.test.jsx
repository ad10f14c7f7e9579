import { screen } from "@testing-library/react-native";

import { buildStaffMember } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { buildSession, buildStaffUser, fillField, OWNER, pressButton, renderApp } from "@/test/renderApp";

const staffUser = buildStaffUser(buildStaffMember());

async function renderSignedOut(route, response) {
  const app = await renderApp("/sign-in", { user: null });
  app.server.setHandler(route, () => response);
  return app;
}

async function submitForm(valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fillField(label, value);
  }
  await pressButton(buttonName);
}

describe("sign-in", () => {
  const signIn = () => submitForm({ "E-mail or staff login": "owner@example.com", Password: " secret " }, "Sign in");

  test.each([
    ["/dashboard", OWNER],
    ["/my-jobs", staffUser],
  ])("opens %s for the user's role", async (expectedPathname, user) => {
    await renderSignedOut("POST /auth/login", { data: buildSession(user) });

    await signIn();

    expect(screen).toHavePathname(expectedPathname);
  });

  test("sends the password untrimmed", async () => {
    const { server } = await renderSignedOut("POST /auth/login", { data: buildSession() });

    await signIn();

    expect(server.listRequestBodies("POST /auth/login")).toEqual([
      { email: "owner@example.com", password: " secret " },
    ]);
  });

  test.each([
    [401, "invalid_credentials", /don't match/],
    [429, "too_many_attempts", /Too many attempts/],
  ])("explains the response %i %s", async (status, code, expectedMessage) => {
    await renderSignedOut("POST /auth/login", buildErrorResponse(status, code));

    await signIn();

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("takes a captive portal's JSON for a missing connection", async () => {
    await renderSignedOut("POST /auth/login", { data: { captive: true } });

    await signIn();

    expect(screen.getByRole("alert")).toHaveTextContent(/needs a connection/);
  });

  test("says that it needs a connection", async () => {
    const { setOnline } = await renderApp("/sign-in", { user: null });
    await setOnline(false);

    await signIn();

    expect(screen.getByRole("alert")).toHaveTextContent(/needs a connection/);
  });
});

describe("registration", () => {
  async function registerBusiness(overrides) {
    await pressButton("Set up your business");
    const values = {
      "Business name": "Vogel Gartenbau",
      "Your e-mail": "ida@example.com",
      Password: "correct horse",
    };
    await submitForm({ ...values, ...overrides }, "Create account");
  }

  test("sends the device's time zone and country", async () => {
    const { server } = await renderSignedOut("POST /auth/register", { data: buildSession() });

    await registerBusiness();

    expect(server.listRequestBodies("POST /auth/register")).toMatchObject([
      { timeZone: "Europe/Berlin", countryCode: "DE" },
    ]);
  });

  test("opens the empty Dashboard", async () => {
    await renderSignedOut("POST /auth/register", { data: buildSession() });

    await registerBusiness();

    expect(screen.getByRole("heading", { name: "Add your first customer" })).toBeOnTheScreen();
  });

  test.each([
    [{ "Business name": " " }, "Enter your business's name."],
    [{ "Your e-mail": "ida@example" }, "Enter a full address, like name@example.com."],
    [{ Password: "1234567" }, "Use at least 8 characters."],
    [{ "Your e-mail": "taken@example.com" }, "This address already has an account. Sign in instead."],
  ])("refuses %j", async (overrides, expectedMessage) => {
    await renderSignedOut("POST /auth/register", buildErrorResponse(409, "email_taken"));

    await registerBusiness(overrides);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("a forgotten password", () => {
  async function requestCode(login) {
    await submitForm({ "E-mail or staff login": login }, "Forgot password?");
    await pressButton("Send code");
  }

  test("carries the address on to the code form", async () => {
    await renderSignedOut("POST /auth/password-reset", { status: 204 });

    await requestCode("ida+work@example.com");

    expect(screen.getByRole("heading", { name: "Check your e-mail" })).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail or staff login")).toHaveDisplayValue("ida+work@example.com");
  });

  test("sends another code on request", async () => {
    const { server } = await renderSignedOut("POST /auth/password-reset", { status: 204 });
    await requestCode("ida@example.com");

    await pressButton("Send a new code");

    expect(server.listRequestBodies("POST /auth/password-reset")).toEqual([
      { email: "ida@example.com" },
      { email: "ida@example.com" },
    ]);
  });

  test("promises no e-mail to a staff login", async () => {
    await renderSignedOut("POST /auth/password-reset", { status: 204 });

    await requestCode("Anna.B@Staff.Crewslate.example");

    expect(screen.getByRole("alert")).toHaveTextContent(/staff login/);
  });

  test.each([
    ["mail_unavailable", /can't send e-mail right now/],
    ["mail_not_configured", /isn't set up/],
  ])("explains %s", async (code, expectedMessage) => {
    await renderSignedOut("POST /auth/password-reset", buildErrorResponse(503, code));

    await requestCode("ida@example.com");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("an invitation code", () => {
  async function enterCode(code) {
    await pressButton("Invited? Enter a code");
    const values = { "E-mail or staff login": staffUser.email, Code: code, "New password": "correct horse" };
    await submitForm(values, "Set password and sign in");
  }

  test("signs the staff member in", async () => {
    await renderSignedOut("POST /auth/password-reset/confirm", { data: buildSession(staffUser) });

    await enterCode("012 345 678");

    expect(screen).toHavePathname("/my-jobs");
  });

  test.each([
    ["012 345", /has 9 digits/],
    ["012 345 678", /That code didn't work/],
  ])("explains why %s is refused", async (code, expectedMessage) => {
    await renderSignedOut("POST /auth/password-reset/confirm", buildErrorResponse(422, "invalid_code"));

    await enterCode(code);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});
