import { fillFields, getButton, getText, signInUser } from "../support/app";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";
import { dropNextResponse } from "../support/network";

async function createAndOpenCustomer(owner, ...pages) {
  const { id } = await owner.post("/customers", { name: "Birgit Müller" });
  for (const page of pages) {
    await signInUser(page, owner, `/customers/${id}`);
    await expect(getButton(page, "Edit customer")).toBeVisible();
  }
  return `/customers/${id}`;
}

async function editCustomer(page, valuesByLabel) {
  await getButton(page, "Edit customer").click();
  await fillFields(page, valuesByLabel);
  await getButton(page, "Save customer").click();
  await expect(getButton(page, "Edit customer")).toBeVisible();
}

test("acceptance check 11: an offline edit shows at once and syncs on reconnect", async ({ page, context, owner }) => {
  const customerPath = await createAndOpenCustomer(owner, page);
  await context.setOffline(true);

  await editCustomer(page, { Phone: "030 23125001" });
  await expect(getText(page, "030 23125001")).toBeVisible();
  await expect(getText(page, "Not synced yet")).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => owner.get(customerPath)).toMatchObject({ phone: "030 23125001" });
});

test("an offline edit survives a restart and then syncs", async ({ page, owner }) => {
  const customerPath = await createAndOpenCustomer(owner, page);
  // Only the API is cut off: a phone has the app installed, and the browser has to load it again.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await editCustomer(page, { Phone: "030 23125001" });

  await page.reload();
  await expect(getText(page, "030 23125001")).toBeVisible();
  await page.unrouteAll();

  await expect.poll(() => owner.get(customerPath)).toMatchObject({ phone: "030 23125001" });
});

test("two devices keep and see each other's edits to different fields", async ({ page, secondPage, owner }) => {
  const devices = [page, secondPage];
  await createAndOpenCustomer(owner, ...devices);
  await Promise.all(devices.map((device) => device.context().setOffline(true)));
  await editCustomer(page, { Phone: "030 23125001" });
  await editCustomer(secondPage, { Notes: "Call before 10:00" });

  await Promise.all(devices.map((device) => device.context().setOffline(false)));

  for (const device of devices) {
    await expect(getText(device, /^(030 23125001|Call before 10:00)$/)).toHaveCount(2);
  }
});

test("a lost response creates no duplicate", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers/new");
  await dropNextResponse(page, "/customers");
  await fillFields(page, { Name: "Ben Okafor" });
  const retryResponse = page.waitForResponse(`${API_URL}/customers`);

  await getButton(page, "Save customer").click();
  await retryResponse;

  expect((await owner.get("/customers")).items).toMatchObject([{ name: "Ben Okafor" }]);
});

test("an edit that lost to a newer one can be applied again", async ({ page, context, owner }) => {
  const customerPath = await createAndOpenCustomer(owner, page);
  await context.setOffline(true);
  await editCustomer(page, { Phone: "030 23125001" });
  await owner.patch(customerPath, { phone: "030 23125002" });
  await context.setOffline(false);
  await expect(getText(page, "030 23125002")).toBeVisible();
  await page.goto("/sync");

  await getButton(page, "Use mine").click();

  await expect.poll(() => owner.get(customerPath)).toMatchObject({ phone: "030 23125001" });
});
