import { getShownContent } from "../../client/domain/documents/documentDrafts";
import { getButton, getText, signInUser } from "../support/app";
import { createDraft } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { createCustomerJob } from "../support/records";

/** 10 h × €40 and €100 of materials, with a 20% margin: €600 of revenue, at a cost of 10 h × €30 and the materials. */
async function createSentInvoice(owner) {
  await owner.patch("/businesses/me", { defaultHourlyRate: 3000 });
  const { today } = await owner.get("/dashboard");
  const invoice = await createDraft(owner, await createCustomerJob(owner), { issuedAt: today });
  await owner.post(`/documents/${invoice.id}/status`, { status: "sent", shownContent: getShownContent(invoice) });
}

test("a sent invoice appears in the revenue and the rankings without a refresh", async ({ page, owner }) => {
  await signInUser(page, owner);
  await expect(getText(page, "Add your first customer")).toBeVisible();

  await createSentInvoice(owner);

  await expect(getButton(page, /^Revenue in .* €600 /)).toBeVisible();
  await expect(getButton(page, "You, €200")).toBeVisible();
  await expect(getButton(page, "Door entry repair, 33% · €200")).toBeVisible();
});

test("a tap or a drag on the trend shows that month's revenue", async ({ page, owner }) => {
  await createSentInvoice(owner);
  await signInUser(page, owner);
  const chart = page.getByRole("slider", { name: "Revenue by month" });
  const { x, y, width } = await chart.boundingBox();

  await chart.click({ position: { x: 10, y: 50 } });
  await expect(getButton(page, /^Revenue in .* €0 /)).toBeVisible();

  await page.mouse.down();
  await page.mouse.move(x + width, y + 50, { steps: 5 });
  await expect(getButton(page, /^Revenue in .* €600 /)).toBeVisible();
});
