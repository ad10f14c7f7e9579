import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildCustomer, buildDocument } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { buildErrorResponse, UNAUTHENTICATED_RESPONSE } from "@/test/fakeServer";
import { buildSession, deferResponse, fillField, OWNER, pressButton, renderApp, settleApp } from "@/test/renderApp";

const customer = buildCustomer();
const updateRoute = `PATCH /customers/${customer.id}`;

const renderMore = () => renderApp("/more", { customers: [customer] });
const openUrl = (url) => settleApp(() => router.push(url));

async function startEdit() {
  await openUrl(`/customers/${customer.id}/edit`);
  await fillField("Phone", "030 23125001");
}

/** Saves an edit that the server answers with `status`. */
async function saveUnsentEdit(server, status = 503) {
  server.setHandler(updateRoute, () => buildErrorResponse(status, "refused"));
  await startEdit();
  await pressButton("Save customer");
}

async function listUserKeys({ storage }) {
  return (await storage.getAllKeys()).filter((key) => key.includes(OWNER.id) || key.endsWith(":user"));
}

test("the app opens signed in with no connection", async () => {
  const { adapters, server, setOnline } = await renderMore();
  await setOnline(false);
  screen.unmount();

  await renderApp("/customers", { adapters, server, user: null });

  expect(screen.getByText("Birgit Müller")).toBeOnTheScreen();
});

test("a failed storage read at start is repeated by the next sync", async () => {
  const adapters = createFakeAdapters();
  const readItem = adapters.storage.getItem.getMockImplementation();
  adapters.storage.getItem.mockImplementation((key) =>
    key.endsWith(":user") ? readItem(key) : Promise.reject(new Error("storage is busy")),
  );
  const { syncApp } = await renderApp("/customers", { adapters, customers: [customer] });
  adapters.storage.getItem.mockImplementation(readItem);

  await syncApp();

  expect(screen.getByText("Birgit Müller")).toBeOnTheScreen();
});

test("tokens from an earlier installation are erased", async () => {
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.writeTokens(buildSession());

  await renderApp("/", { adapters, user: null });

  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

describe("sign-out", () => {
  test("erases the cache and the tokens, offline too", async () => {
    const { adapters, setOnline } = await renderMore();
    await setOnline(false);

    await pressButton("Sign out");

    expect(await listUserKeys(adapters)).toEqual([]);
    expect(await adapters.tokenStorage.readTokens()).toBeNull();
  });

  test("ends the session on the server", async () => {
    const { server } = await renderMore();
    server.setHandler("POST /auth/refresh", () => ({ data: buildSession() }));

    await pressButton("Sign out");

    expect(server.listRequestBodies("POST /auth/logout")).toHaveLength(1);
  });

  test.each([
    ["pending", 503],
    ["rejected", 422],
  ])("asks first about a %s change", async (_, status) => {
    const { server } = await renderMore();
    await saveUnsentEdit(server, status);

    await pressButton("Sign out");

    expect(screen.getByText("Sign out and lose 1 change?")).toBeOnTheScreen();
  });

  test("can be cancelled", async () => {
    const { server } = await renderMore();
    await saveUnsentEdit(server);
    await pressButton("Sign out");

    await pressButton("Stay signed in");

    expect(screen).toHavePathname("/more");
  });

  test("erases the queue once confirmed", async () => {
    const { adapters, server } = await renderMore();
    await saveUnsentEdit(server);
    await pressButton("Sign out");

    await pressButton("Sign out anyway");

    expect(await listUserKeys(adapters)).toEqual([]);
  });

  test("erases the cache even if the keychain fails", async () => {
    const { adapters } = await renderMore();
    adapters.tokenStorage.clearTokens.mockRejectedValue(new Error("keychain is unavailable"));

    await pressButton("Sign out");

    expect(await listUserKeys(adapters)).toEqual([]);
  });
});

describe("a forced sign-out", () => {
  async function expireSession(app) {
    app.server.setHandler(updateRoute, () => UNAUTHENTICATED_RESPONSE);
    await app.expireSession();
    app.server.removeHandler(updateRoute);
  }

  test("erases the cached files", async () => {
    const app = await renderMore();

    await expireSession(app);

    expect(app.adapters.cachedFiles.eraseFiles).toHaveBeenCalledTimes(1);
  });

  test("keeps only the queue on the device", async () => {
    const app = await renderMore();
    await saveUnsentEdit(app.server);

    await expireSession(app);

    expect(await listUserKeys(app.adapters)).toEqual(["crewslate:v1:owner-user-id:mutations:1"]);
  });

  test.each([
    ["sends the queue when the same user", OWNER, "030 23125001"],
    ["does not send the queue when another user", { ...OWNER, id: "other-user-id" }, null],
  ])("%s signs in", async (_, user, expectedPhone) => {
    const app = await renderMore();
    await saveUnsentEdit(app.server);
    await expireSession(app);
    app.server.setHandler("POST /auth/login", () => ({ data: buildSession(user) }));

    await fillField("E-mail or staff login", user.email);
    await fillField("Password", "correct horse");
    await pressButton("Sign in");

    expect(screen).toHavePathname("/dashboard");
    expect(app.server.listRecords("customers")).toMatchObject([{ phone: expectedPhone }]);
  });

  test("is not blocked by a form with unsaved changes", async () => {
    const app = await renderMore();
    await startEdit();

    await expireSession(app);

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  test("cancels an open question", async () => {
    const app = await renderMore();
    await startEdit();
    await pressButton("Close");

    await expireSession(app);

    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  test("closes an open sheet", async () => {
    const app = await renderApp("/dashboard");
    await pressButton("Account");

    await expireSession(app);

    expect(screen.queryByText("owner@example.com")).toBeNull();
  });
});

describe("a password change", () => {
  const newTokens = { accessToken: "new-access-token", refreshToken: "new-refresh-token" };
  const successResponse = { data: { ...buildSession(), ...newTokens } };

  async function submitPasswords(newPassword = "battery staple") {
    await openUrl("/change-password");
    await fillField("Current password", "correct horse");
    await fillField("New password", newPassword);
    await pressButton("Save password");
  }

  test("holds a queued change back, then sends it with the new token", async () => {
    const { server, syncApp } = await renderMore();
    await saveUnsentEdit(server);
    const sendResponse = deferResponse(server, "POST /auth/password");
    await submitPasswords();
    const authorizationHeaders = [];
    server.setHandler(updateRoute, (request, handleByDefault) => {
      authorizationHeaders.push(request.headers.Authorization);
      return handleByDefault(request);
    });

    await syncApp();
    await sendResponse(successResponse);

    expect(authorizationHeaders).toEqual(["Bearer new-access-token"]);
  });

  test("outlasts the refusal of a request that was already under way", async () => {
    const { adapters, server } = await renderApp("/more", { documents: [buildDocument({ status: "paid" })] });
    server.setHandler("POST /auth/refresh", () => UNAUTHENTICATED_RESPONSE);
    const sendDashboardResponse = deferResponse(server, "GET /dashboard");
    const sendPasswordResponse = deferResponse(server, "POST /auth/password");
    await openUrl("/dashboard");
    await submitPasswords();
    server.removeHandler("GET /dashboard");

    await sendDashboardResponse(UNAUTHENTICATED_RESPONSE);
    await sendPasswordResponse(successResponse);

    expect(await adapters.tokenStorage.readTokens()).toEqual(newTokens);
  });

  test("names a wrong current password", async () => {
    const { server } = await renderMore();
    server.setHandler("POST /auth/password", () => buildErrorResponse(422, "wrong_password"));

    await submitPasswords();

    expect(screen.getByRole("alert")).toHaveTextContent("That isn't your current password.");
  });

  test("resumes sync after a refusal", async () => {
    const { server, syncApp } = await renderMore();
    await saveUnsentEdit(server);
    server.setHandler("POST /auth/password", () => buildErrorResponse(422, "wrong_password"));
    await submitPasswords();
    server.removeHandler(updateRoute);

    await syncApp();

    expect(server.listRecords("customers")).toMatchObject([{ phone: "030 23125001" }]);
  });

  test("refuses the current password as the new one", async () => {
    await renderMore();

    await submitPasswords("correct horse");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a different password.");
  });
});

describe("account deletion", () => {
  async function requestDeletion(response) {
    const app = await renderMore();
    app.server.setHandler("POST /auth/account-deletion", () => response);
    await pressButton("Delete account");
    await fillField("Password", "correct horse");
    await pressButton("Delete my account");
    return app;
  }

  test("offers the customer export first", async () => {
    const { adapters, server } = await renderApp("/delete-account", { customers: [customer] });
    server.setHandler("GET /customers/export", () => ({
      data: new ArrayBuffer(4),
      headers: { "content-type": "text/csv" },
    }));

    await pressButton("Export customers first");

    expect(adapters.sharing.shareBytes.mock.calls).toMatchObject([[{ name: "customers-2027-03-15.csv" }]]);
  });

  test("erases the device's data", async () => {
    const { adapters } = await requestDeletion({ status: 204 });

    await pressButton("Delete everything");

    expect(await listUserKeys(adapters)).toEqual([]);
  });

  test("sends nothing when cancelled", async () => {
    const { server } = await requestDeletion({ status: 204 });

    await pressButton("Cancel");

    expect(server.listRequestBodies("POST /auth/account-deletion")).toEqual([]);
  });

  test("names a wrong password", async () => {
    await requestDeletion(buildErrorResponse(422, "wrong_password"));

    await pressButton("Delete everything");

    expect(screen.getByRole("alert")).toHaveTextContent("That isn't your password. Nothing was deleted.");
  });
});
