import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { billing as trialOnlyBilling } from "@/adapters/billing";
import { createFakeBilling } from "@/dev/fakeBilling";
import { buildCustomer, buildFreeBusiness } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { doubleTapButton, pressButton, pressControl, renderApp } from "@/test/renderApp";

const RECEIPTS_ROUTE = "POST /subscription/receipts";
const TRIAL_ROUTE = "POST /subscription/trial";
const TRIAL_BUTTON = "Start 7-day free trial";
const TRIAL_ENDS_AT = "2027-03-22T09:00:00Z";
const PAST_TIMESTAMP = "2027-03-08T09:00:00Z";
const THREE_CUSTOMERS = ["Amira", "Ben", "Chloé"].map((name) => buildCustomer({ name }));

function acceptPurchases(server) {
  function updateBusiness(fields) {
    server.business = { ...server.business, trialEndsAt: server.business.trialEndsAt ?? TRIAL_ENDS_AT, ...fields };
    return { data: server.business };
  }
  server.setHandler(TRIAL_ROUTE, () => updateBusiness({}));
  server.setHandler(RECEIPTS_ROUTE, ({ body }) => {
    const { expiresAt, willRenew } = JSON.parse(body.receipt);
    return updateBusiness({ planRenewsAt: expiresAt, cancelAtPeriodEnd: !willRenew });
  });
}

function renderFreeApp(url, { scenario = "success", billing, ...serverData } = {}) {
  const server = createFakeServer({ business: buildFreeBusiness(), ...serverData });
  acceptPurchases(server);
  const fakeBilling = createFakeBilling({ selectScenario: async () => scenario });
  return renderApp(url, { server, adapters: { ...createFakeAdapters(), billing: { ...fakeBilling, ...billing } } });
}

async function openCustomerPaywall(options) {
  const app = await renderFreeApp("/customers", { customers: THREE_CUSTOMERS, ...options });
  await pressButton("New customer");
  return app;
}

const listReceipts = (server) => server.listRequestBodies(RECEIPTS_ROUTE).map(({ receipt }) => JSON.parse(receipt));

describe("Paywall", () => {
  test("names the limit that opened it", async () => {
    await openCustomerPaywall();

    expect(screen.getByText("You've used all 3 customers on the free plan.")).toBeVisible();
  });

  test("continues with the blocked form after a purchase", async () => {
    await openCustomerPaywall();

    await pressButton(TRIAL_BUTTON);

    expect(screen).toHavePathname("/customers/new");
  });

  test("returns to the previous screen when the purchase is cancelled", async () => {
    await openCustomerPaywall({ scenario: "cancel" });

    await pressButton(TRIAL_BUTTON);

    expect(screen).toHavePathname("/customers");
  });

  test("ignores a `next` URL outside the app", async () => {
    await renderFreeApp("/paywall?next=tel:123");

    await pressButton(TRIAL_BUTTON);

    expect(screen).toHavePathname("/dashboard");
  });

  test("buys the selected offer", async () => {
    const { server } = await renderFreeApp("/paywall");
    await pressControl("radio", /Monthly/);

    await pressButton(TRIAL_BUTTON);

    expect(listReceipts(server)).toMatchObject([{ expiresAt: expect.stringMatching(/^2027-04-15/) }]);
  });

  test("buys once on a double tap", async () => {
    const { server } = await renderFreeApp("/paywall");

    await doubleTapButton(TRIAL_BUTTON);

    expect(listReceipts(server)).toHaveLength(1);
  });

  test("explains a failed payment", async () => {
    await renderFreeApp("/paywall", { scenario: "failure" });

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByRole("alert")).toHaveTextContent(/The payment didn't go through/);
  });

  test("starts no purchase offline", async () => {
    const purchase = jest.fn();
    const { setOnline } = await renderFreeApp("/paywall", { billing: { purchase } });
    await setOnline(false);

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByRole("alert")).toHaveTextContent(/Buying a plan needs a connection/);
    expect(purchase).not.toHaveBeenCalled();
  });

  test("reloads the offers after a failure", async () => {
    const getOffers = jest.fn(createFakeBilling().getOffers).mockRejectedValueOnce(new Error("store unavailable"));
    await renderFreeApp("/paywall", { billing: { getOffers } });

    await pressButton(/Couldn't load the plans/);

    expect(screen.getByRole("radio", { name: /Yearly/ })).toBeChecked();
  });
});

describe("Paywall without a store", () => {
  test("starts the trial without a receipt", async () => {
    const { server } = await openCustomerPaywall({ billing: trialOnlyBilling });

    await pressButton(TRIAL_BUTTON);

    expect(server.business).toMatchObject({ trialEndsAt: TRIAL_ENDS_AT, planRenewsAt: null });
  });

  test("offers only the operator's address once the trial is used", async () => {
    await renderFreeApp("/paywall", {
      billing: trialOnlyBilling,
      business: buildFreeBusiness({ trialEndsAt: PAST_TIMESTAMP }),
    });

    expect(screen.getByText("Write to hello@crewslate.example")).toBeVisible();
    expect(screen.queryByRole("button", { name: TRIAL_BUTTON })).toBeNull();
  });

  test("opens an e-mail to the operator once the trial is used", async () => {
    const business = buildFreeBusiness({ trialEndsAt: PAST_TIMESTAMP });
    await renderFreeApp("/paywall", { billing: trialOnlyBilling, business });

    await pressButton("Ask for Pro by e-mail");

    expect(Linking.openURL).toHaveBeenLastCalledWith("mailto:hello@crewslate.example");
  });
});

describe("receipts", () => {
  async function purchaseWithResponse(response) {
    const app = await renderFreeApp("/paywall");
    app.server.setHandler(RECEIPTS_ROUTE, () => response);
    await pressButton(TRIAL_BUTTON);
    acceptPurchases(app.server);
    return app;
  }

  test("an undelivered receipt prevents a second purchase", async () => {
    await purchaseWithResponse(buildErrorResponse(503, "database_unavailable"));

    expect(screen.getByText(/Your purchase is saved on this phone/)).toBeVisible();
    expect(screen.queryByRole("radio", { name: /Monthly/ })).toBeNull();
    expect(screen.queryByRole("button", { name: TRIAL_BUTTON })).toBeNull();
  });

  test("an undelivered receipt is posted after a restart", async () => {
    const { server, adapters } = await purchaseWithResponse(buildErrorResponse(503, "database_unavailable"));
    screen.unmount();

    await renderApp("/subscription", { server, adapters });

    expect(screen.getByText("Trial · 7 days left")).toBeVisible();
  });

  test("a refused receipt is not posted again", async () => {
    const { server, syncApp } = await purchaseWithResponse(buildErrorResponse(409, "receipt_already_used"));

    await syncApp();

    expect(screen.getByRole("alert")).toHaveTextContent(/belongs to another Crewslate business/);
    expect(listReceipts(server)).toHaveLength(1);
  });

  test("a cancellation from the store is posted", async () => {
    const { server } = await renderFreeApp("/paywall", { scenario: "cancellationAtPeriodEnd" });

    await pressButton(TRIAL_BUTTON);

    expect(server.business.cancelAtPeriodEnd).toBe(true);
  });
});
