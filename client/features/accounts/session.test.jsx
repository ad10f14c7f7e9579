import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildCustomer } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { buildErrorResponse, UNAUTHENTICATED_RESPONSE } from "@/test/fakeServer";
import { buildSession, fillField, OWNER, pressButton, renderApp, settleApp } from "@/test/renderApp";

const customer = buildCustomer();
const updateRoute = `PATCH /customers/${customer.id}`;

const renderMore = () => renderApp("/more", { customers: [customer] });

async function startEdit() {
  await settleApp(() => router.push(`/customers/${customer.id}/edit`));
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

  test("holds after a restart even if the cache could not be erased", async () => {
    const { adapters, server } = await renderMore();
    jest.spyOn(adapters.storage, "multiRemove").mockRejectedValue(new Error("storage is unavailable"));
    await pressButton("Sign out");
    screen.unmount();

    await renderApp("/", { user: null, adapters, server });

    expect(screen).toHavePathname("/sign-in");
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
