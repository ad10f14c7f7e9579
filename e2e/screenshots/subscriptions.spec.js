import { getButton, getText, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";
import { expireTrial, fillCustomerLimit, grantProPlan, startTrial } from "../support/plans";

const TRIAL_BUTTON = "Start 7-day free trial";

test("paywall with a store", async ({ page, context, owner }) => {
  await fillCustomerLimit(owner);
  await signInUser(page, owner, "/customers");
  await getButton(page, "New customer").click();
  await expect(getButton(page, TRIAL_BUTTON)).toBeVisible();
  await captureScreen(page, "paywall");

  await context.setOffline(true);
  await captureScreen(page, "paywall-offline");
  await context.setOffline(false);

  await getButton(page, TRIAL_BUTTON).click();
  await captureScreen(page, "paywall-test-store");
  await getText(page, "Decline the payment").click();
  await captureScreen(page, "paywall-payment-failed");

  await page.route(`${API_URL}/subscription/receipts`, (route) => route.abort());
  await getButton(page, TRIAL_BUTTON).click();
  await getText(page, "Pay").click();
  await expect(getButton(page, "Check my purchase")).toBeVisible();
  await captureScreen(page, "paywall-receipt-pending");
});

test("paywall without a store", async ({ page, owner }) => {
  await signInUser(page, owner, "/subscription");
  await expect(getText(page, "Free plan")).toBeVisible();
  await page.evaluate(() => {
    globalThis.crewslateDev.billing.getOffers = async () => [{ planId: "trial" }];
  });
  await getButton(page, "Upgrade to Pro").click();
  await captureScreen(page, "paywall-trial-only");

  await startTrial(owner);
  await expireTrial(owner);
  await expect(getButton(page, "Stay on the free plan")).toBeVisible();
  await captureScreen(page, "paywall-trial-used");
});

test("free and cancelled subscription", async ({ page, owner }) => {
  await fillCustomerLimit(owner);
  await signInUser(page, owner, "/subscription");
  await expect(getText(page, "3 of 3")).toBeVisible();
  await captureScreen(page, "subscription-free");

  await getButton(page, "Upgrade to Pro").click();
  await getButton(page, TRIAL_BUTTON).click();
  await getText(page, "Pay, then cancel").click();
  await expect(getText(page, "Cancelled")).toBeVisible();
  await captureScreen(page, "subscription-cancelled");
});

test("pro subscription and update banner", async ({ page, owner }) => {
  await fillCustomerLimit(owner);
  await grantProPlan(owner);
  await signInUser(page, owner, "/subscription");
  await expect(getText(page, "Pro plan")).toBeVisible();
  await captureScreen(page, "subscription-pro");

  await page.route(`${API_URL}/config`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), minVersion: "99.0.0" } });
  });
  await page.goto("/customers");
  await expect(getText(page, /out of date/)).toBeVisible();
  await captureScreen(page, "update-banner");
});
