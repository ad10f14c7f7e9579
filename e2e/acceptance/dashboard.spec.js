import { getShownContent } from "../../client/domain/documents/documentDrafts";
import { getButton, getText, signInUser } from "../support/app";
import { createDraft } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { createCustomerJob } from "../support/records";

const FIRST_MONTH_POSITION = { x: 10, y: 50 };

/** 10 h × €40 and €100 of materials, with a 20% margin: €600 of revenue, at a cost of 10 h × €30 and the materials. */
async function createSentInvoice(owner) {
  await owner.patch("/businesses/me", { defaultHourlyRate: 3000 });
  const { today } = await owner.get("/dashboard");
  const invoice = await createDraft(owner, await createCustomerJob(owner), { issuedAt: today });
  await owner.post(`/documents/${invoice.id}/status`, { status: "sent", shownContent: getShownContent(invoice) });
}

async function openTrendChart(page, owner) {
  await createSentInvoice(owner);
  await signInUser(page, owner);
  return page.getByRole("slider", { name: "Revenue by month" });
}

test("a sent invoice appears in the revenue and the rankings without a refresh", async ({ page, owner }) => {
  await signInUser(page, owner);
  await expect(getText(page, "Add your first customer")).toBeVisible();

  await createSentInvoice(owner);

  await expect(getButton(page, /^Revenue in .* €600 /)).toBeVisible();
  await expect(getButton(page, "You, €200")).toBeVisible();
  await expect(getButton(page, "Door entry repair, 33% · €200")).toBeVisible();
});

test("a tap on the trend shows that month's revenue", async ({ page, owner }) => {
  const chart = await openTrendChart(page, owner);

  await chart.click({ position: FIRST_MONTH_POSITION });

  await expect(getButton(page, /^Revenue in .* €0 /)).toBeVisible();
});

test("a drag along the trend selects the month where it ends", async ({ page, owner }) => {
  const chart = await openTrendChart(page, owner);

  await chart.dragTo(chart, { targetPosition: FIRST_MONTH_POSITION, steps: 10 });

  await expect(chart).toHaveAttribute("aria-valuenow", "0");
});
