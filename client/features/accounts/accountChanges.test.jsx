import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildCustomer, buildDocument } from "@/test/factories";
import { buildErrorResponse, UNAUTHENTICATED_RESPONSE } from "@/test/fakeServer";
import { buildSession, deferResponse, fillField, OWNER, pressButton, renderApp, settleApp } from "@/test/renderApp";

const CAPTIVE_PORTAL_RESPONSE = { data: { captive: true } };
const customer = buildCustomer();
const updateRoute = `PATCH /customers/${customer.id}`;

const renderMore = () => renderApp("/more", { customers: [customer] });
const openUrl = (url) => settleApp(() => router.push(url));

describe("a password change", () => {
  const newTokens = { accessToken: "new-access-token", refreshToken: "new-refresh-token" };
  const successResponse = { data: { ...buildSession(), ...newTokens } };

  async function submitPasswords(newPassword = "battery staple") {
    await openUrl("/change-password");
    await fillField("Current password", "correct horse");
    await fillField("New password", newPassword);
    await pressButton("Save password");
  }

  async function saveUnsentEdit(server) {
    server.setHandler(updateRoute, () => buildErrorResponse(503, "database_unavailable"));
    await openUrl(`/customers/${customer.id}/edit`);
    await fillField("Phone", "030 23125001");
    await pressButton("Save customer");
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

  test("keeps the tokens when a captive portal answers", async () => {
    const { adapters, server } = await renderMore();
    server.setHandler("POST /auth/password", () => CAPTIVE_PORTAL_RESPONSE);

    await submitPasswords();

    expect(await adapters.tokenStorage.readTokens()).toMatchObject({ refreshToken: "refresh-token" });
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

    const keys = await adapters.storage.getAllKeys();
    expect(keys.filter((key) => key.includes(OWNER.id) || key.endsWith(":user"))).toEqual([]);
  });

  test("stays signed in when a captive portal answers", async () => {
    await requestDeletion(CAPTIVE_PORTAL_RESPONSE);

    await pressButton("Delete everything");

    expect(screen).toHavePathname("/delete-account");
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
