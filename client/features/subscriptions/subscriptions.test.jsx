import { screen } from "@testing-library/react-native";

import { buildBusiness, buildFreeBusiness, buildStaffMember } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { fillField, pressButton, renderApp } from "@/test/renderApp";

const PAST_TIMESTAMP = "2027-03-08T09:00:00Z";

/** The phone's store account has a subscription until `expiresAt`, or none if that is null. */
function renderWithStoreSubscription(expiresAt, business = buildFreeBusiness()) {
  const adapters = createFakeAdapters();
  adapters.billing.restore.mockResolvedValue(expiresAt && "receipt");
  const server = createFakeServer({ business });
  server.setHandler("POST /subscription/receipts", () => {
    server.business = { ...business, planRenewsAt: expiresAt };
    return { data: server.business };
  });
  return renderApp("/subscription", { server, adapters });
}

describe("renewal", () => {
  test("a renewal is restored on start once planRenewsAt has passed", async () => {
    const business = buildFreeBusiness({ trialEndsAt: PAST_TIMESTAMP, planRenewsAt: PAST_TIMESTAMP });

    await renderWithStoreSubscription("2027-04-08T09:00:00Z", business);

    expect(screen.getByText("Renews on 8 Apr 2027.")).toBeVisible();
  });

  test("nothing is restored on start before planRenewsAt", async () => {
    const { adapters } = await renderApp("/subscription", { business: buildBusiness() });

    expect(adapters.billing.restore).not.toHaveBeenCalled();
  });
});

describe("a mutation rejected with 402", () => {
  async function createRejectedCustomer() {
    const app = await renderApp("/customers", { business: buildFreeBusiness() });
    app.server.setHandler("POST /customers", (request, handleByDefault) =>
      app.server.business.trialEndsAt ? handleByDefault(request) : buildErrorResponse(402, "plan_limit_reached"),
    );
    await app.setOnline(false);
    await pressButton("New customer");
    await fillField("Name", "Dana Fischer");
    await pressButton("Save customer");
    await app.setOnline(true);
    return app;
  }

  test("opens the Paywall for its collection", async () => {
    await createRejectedCustomer();

    expect(screen.getByText("Room for every customer")).toBeVisible();
  });

  test("does not reopen the Paywall after a restart", async () => {
    const { server, adapters } = await createRejectedCustomer();
    screen.unmount();

    await renderApp("/customers", { server, adapters });

    expect(screen).toHavePathname("/customers");
  });

  test("is retried after an upgrade", async () => {
    const { server, syncApp } = await createRejectedCustomer();
    server.business = { ...server.business, trialEndsAt: "2027-03-22T09:00:00Z" };

    await syncApp();

    expect(server.listRecords("customers")).toMatchObject([{ name: "Dana Fischer" }]);
  });
});

describe("Subscription screen", () => {
  test("counts only active staff against the free limit", async () => {
    await renderApp("/subscription", {
      business: buildFreeBusiness(),
      staff: [buildStaffMember(), buildStaffMember({ active: false })],
    });

    expect(screen.getByLabelText("Staff: 1 of 1")).toBeVisible();
  });

  test.each([
    [null, /has no Crewslate subscription/],
    [PAST_TIMESTAMP, /Your last subscription has ended/],
    ["2028-01-01T00:00:00Z", "Subscription restored"],
  ])("reports the result of restoring a subscription with expiresAt=%s", async (expiresAt, expectedText) => {
    await renderWithStoreSubscription(expiresAt);

    await pressButton(/Restore purchase/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
