import { logInDemoOwner } from "../support/account";
import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";

test("an owner registers and keeps a first customer", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Set up your business").click();
  await fillFields(page, {
    "Business name": "Vogel Gartenbau",
    "Your e-mail": `${crypto.randomUUID()}@example.com`,
    Password: "correct horse",
  });
  await getButton(page, "Create account").click();
  await openTab(page, "Customers");
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: "Birgit Müller", Phone: "+49 171 3920045" });

  await getButton(page, "Save customer").click();

  await expect(getButton(page, "Copy phone: +49 171 3920045")).toBeVisible();
});

test("acceptance check 8: part of a phone number lists only the matching customer", async ({ page, owner }) => {
  await owner.post("/customers", { name: "Amira Albers", phone: "030-231 25001" });
  await owner.post("/customers", { name: "Ben Okafor", phone: "+49 171 3920011" });
  await owner.post("/customers", { name: "Chloé Dubois", phone: "030-231 25002" });
  await signInUser(page, owner, "/customers");

  await fillFields(page, { "Search customers": "0171 392" });

  await expect(getText(page, /^(Amira Albers|Ben Okafor|Chloé Dubois)$/)).toHaveText(["Ben Okafor"]);
});

test("the A–Z index jumps to a letter", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/customers");
  const letterBox = await page.getByRole("slider", { name: "Jump to letter" }).getByText("T").boundingBox();

  await page.mouse.click(letterBox.x + letterBox.width / 2, letterBox.y + letterBox.height / 2);

  await expect(getText(page, "Tomás Rivera")).toBeInViewport();
});

test("the header shows the name once the page is scrolled", async ({ page, owner }) => {
  const { id } = await owner.post("/customers", { name: "Birgit Müller", notes: "Line\n".repeat(50) });
  await signInUser(page, owner, `/customers/${id}`);

  await page.getByRole("tab", { name: "History" }).scrollIntoViewIfNeeded();

  await expect(page.getByRole("heading", { name: "Birgit Müller" }).first()).toBeInViewport();
});

async function createCustomerWithHistory(owner, name) {
  const { id: customerId } = await owner.post("/customers", { name, phone: "0171 3920045" });
  await owner.post("/jobs", { customerId, title: "Wallbox", projectType: "installation" });
  await owner.post("/customer-notes", { customerId, text: "Key is with the neighbour" });
  return customerId;
}

const getHistoryTexts = (page) => getText(page, /^(Wallbox|Key is with the neighbour)$/);

test("a merge moves the job and the note on a second device too", async ({ page, secondPage, owner }) => {
  const kept = await owner.post("/customers", { name: "Birgit Müller", phone: "+49 171 3920045" });
  await createCustomerWithHistory(owner, "B. Mueller");
  await signInUser(secondPage, owner, `/customers/${kept.id}`);
  await signInUser(page, owner, "/customers/duplicates");
  await getButton(page, "Merge").click();
  await getButton(page, "Merge customers").click();

  await getButton(page, "Merge").click();

  await expect(getHistoryTexts(secondPage)).toHaveCount(2);
});

test("a restore brings back the job and the note on a second device too", async ({ page, secondPage, owner }) => {
  const customerId = await createCustomerWithHistory(owner, "Birgit Müller");
  await owner.delete(`/customers/${customerId}`);
  await signInUser(secondPage, owner, `/customers/${customerId}`);
  await signInUser(page, owner, "/customers/deleted");
  await getButton(page, /^Birgit Müller/).click();

  await getButton(page, "Restore customer").click();

  await expect(getHistoryTexts(secondPage)).toHaveCount(2);
});

test("a list that became shorter while it was covered shows its new rows", async ({ page, owner }) => {
  await owner.post("/customers", { name: "Amira Albers" });
  await owner.post("/customers", { name: "Ben Okafor" });
  await signInUser(page, owner, "/customers");
  await getButton(page, "Ben Okafor").click();
  await expect(getButton(page, "Edit customer")).toBeVisible();
  await owner.delete(new URL(page.url()).pathname);

  await getButton(page, "Go back").click();

  await expect(getText(page, /^(Amira Albers|Ben Okafor)$/)).toHaveText(["Amira Albers"]);
});
