import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";

test("pending and rejected changes", async ({ page, context, owner }) => {
  const customer = await owner.post("/customers", { name: "Birgit Müller" });
  await signInUser(page, owner, "/customers");
  await getButton(page, "Birgit Müller").click();
  await context.setOffline(true);
  await getButton(page, "Edit customer").click();
  await fillFields(page, { Phone: "030 23125001", Notes: "Prefers calls before 10:00." });
  await getButton(page, "Save customer").click();
  await getButton(page, "Back").click();
  await captureScreen(page, "sync-unsynced-row");

  await getButton(page, /You're offline/).click();
  await captureScreen(page, "sync-pending");

  await owner.delete(`/customers/${customer.id}`);
  await context.setOffline(false);
  await expect(getButton(page, "Discard")).toBeVisible();
  await captureScreen(page, "sync-rejected");

  await page.goto(`/customers/${customer.id}`);
  await expect(getButton(page, "Go back")).toBeVisible();
  await captureScreen(page, "sync-record-deleted");
});

test("first download", async ({ page, owner }) => {
  const heldRoute = new Promise((resolve) => page.route(`${API_URL}/changes*`, resolve));
  await signInUser(page, owner);
  await openTab(page, "Customers");
  await captureScreen(page, "sync-loading");

  await (await heldRoute).abort();
  await expect(getText(page, "Couldn't load your business").last()).toBeVisible();
  await captureScreen(page, "sync-load-failed");
});
