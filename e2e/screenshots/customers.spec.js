import { logInDemoOwner } from "../support/account";
import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

async function openDemoCustomers(page) {
  await signInUser(page, await logInDemoOwner());
  await openTab(page, "Customers");
  await expect(getText(page, "Amira Albers")).toBeVisible();
}

test("customer list and search", async ({ page, context }) => {
  await openDemoCustomers(page);
  await captureScreen(page, "customers-list");

  await captureSheet(page, "Manage customers", "customers-list-menu");

  await context.setOffline(true);
  await fillFields(page, { "Search customers": "muller" });
  await captureScreen(page, "customers-search-offline");

  await fillFields(page, { "Search customers": "zander" });
  await captureScreen(page, "customers-search-no-matches");
});

test("customer detail", async ({ page }) => {
  await openDemoCustomers(page);
  await fillFields(page, { "Search customers": "birgit hausverwaltung" });
  await getButton(page, /^Birgit Müller/).click();
  await captureScreen(page, "customers-detail");

  await captureSheet(page, "Call", "customers-call-sheet");

  await captureSheet(page, "Add note", "customers-note-sheet");

  await page.getByRole("tab", { name: "History" }).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "customers-history");

  await getButton(page, "More actions").click();
  await captureScreen(page, "customers-detail-menu");

  await getButton(page, "Delete customer").click();
  await captureScreen(page, "customers-delete-dialog");
});

test("customer form", async ({ page }) => {
  await openDemoCustomers(page);
  await getButton(page, "New customer").click();
  await captureScreen(page, "customers-form");

  await fillFields(page, { Name: "B. Müller", Phone: "0171 3920045", "E-mail": "birgit@mueller" });
  await getButton(page, "Save customer").click();
  await captureScreen(page, "customers-form-errors");

  await getButton(page, "Add tags").click();
  await getButton(page, "Add site").click();
  await captureScreen(page, "customers-form-further-fields");
});

test("no customers", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers");
  await expect(getText(page, "No customers yet")).toBeVisible();
  await captureScreen(page, "customers-first-use");
});
