import { fillFields, getButton, getField, getText, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { expireTrial, fillCustomerLimit } from "../support/plans";

const LIMIT_MESSAGE = "You've used all 3 customers on the free plan.";

async function addCustomer(page, name) {
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: name });
  await getButton(page, "Save customer").click();
  await getButton(page, "Back").click();
}

async function purchasePlan(page, scenarioTitle) {
  await getButton(page, "Start 7-day free trial").click();
  await getText(page, scenarioTitle).click();
}

test("acceptance check 1: a fourth customer opens the Paywall", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers");
  for (const name of ["Amira Albers", "Ben Okafor", "Chloé Dubois"]) {
    await addCustomer(page, name);
  }

  await getButton(page, "New customer").click();

  await expect(getText(page, LIMIT_MESSAGE)).toBeVisible();
});

test("acceptance check 10: a cancelled trial ends in the free plan with its limits", async ({ page, owner }) => {
  await fillCustomerLimit(owner);
  await signInUser(page, owner, "/customers");
  await getButton(page, "New customer").click();
  await purchasePlan(page, "Pay, then cancel");
  await expect(getField(page, "Name")).toBeVisible();
  await page.goto("/subscription");
  await expect(getText(page, "Cancelled")).toBeVisible();

  await expireTrial(owner);

  await expect(getText(page, "Free plan")).toBeVisible();
  await page.goto("/customers");
  await getButton(page, "New customer").click();
  await expect(getText(page, LIMIT_MESSAGE)).toBeVisible();
});

test("a customer that the server refuses with 402 is saved after the upgrade", async ({ page, context, owner }) => {
  await signInUser(page, owner, "/customers");
  await expect(getButton(page, "New customer")).toBeVisible();
  await context.setOffline(true);
  await addCustomer(page, "Dana Fischer");
  await fillCustomerLimit(owner);
  await context.setOffline(false);

  await purchasePlan(page, "Pay");

  await expect.poll(async () => (await owner.get("/customers")).items).toHaveLength(4);
});
