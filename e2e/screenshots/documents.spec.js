import { getShownContent } from "@/domain/documents/documentDrafts";

import { logInDemoOwner } from "../support/account";
import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { completeBusinessProfile, createDraft, getPreview } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { createCustomerJob, createStaffAccount } from "../support/records";

const LONG_NAME = "Wohnungseigentümergemeinschaft Am Alten Wasserturm 112 bis 118";

/** Sends a new document, applies `statusChange` to it, and resolves to its path. */
async function createFrozenDocument(owner, job, kind, statusChange) {
  const draft = await createDraft(owner, job, { kind, issuedAt: "2026-12-07", dueAt: "2026-12-21" });
  const documentPath = `/documents/${draft.id}`;
  await owner.post(`${documentPath}/status`, { status: "sent", shownContent: getShownContent(draft) });
  await owner.post(`${documentPath}/status`, statusChange);
  return documentPath;
}

test("document list", async ({ page }) => {
  await signInUser(page, await logInDemoOwner());
  await openTab(page, "Documents");
  await expect(getButton(page, /^Unpaid/)).toBeVisible();
  await captureScreen(page, "documents-list");

  await getButton(page, /^Overdue/).click();
  await captureScreen(page, "documents-list-overdue");

  await getButton(page, /days? overdue/)
    .first()
    .click();
  await captureScreen(page, "documents-invoice-overdue");

  await captureSheet(page, "Mark as paid", "documents-payment-sheet");

  await getButton(page, "Back").click();
  await getButton(page, "Clear filter").click();
  await getButton(page, "Search").click();
  await fillFields(page, { "Search documents": "zander" });
  await captureScreen(page, "documents-search-no-matches");
});

test("first document", async ({ page, context, owner }) => {
  await createCustomerJob(owner, { plannedHours: [{ hours: 10 }] });
  await signInUser(page, owner, "/documents");
  await expect(getText(page, "No documents yet")).toBeVisible();
  await captureScreen(page, "documents-first-use");

  await getButton(page, "New document").click();
  await captureScreen(page, "documents-kind-sheet");

  await getButton(page, /^Invoice/).click();
  await captureScreen(page, "documents-job-sheet");

  await getButton(page, /^Door entry repair/).click();
  await fillFields(page, { "Your hourly rate": "40" });
  await captureScreen(page, "documents-hourly-rate");

  await context.setOffline(true);
  await getButton(page, "Create invoice").click();
  await getButton(page, "Generate PDF").click();
  await captureScreen(page, "documents-business-details-sheet");

  await page.getByRole("checkbox", { name: "No VAT" }).click();
  await getButton(page, "Save and continue").click();
  await expect(getPreview(page).getByText("FREE VERSION")).toBeVisible();
  await captureScreen(page, "documents-preview-number-pending");
});

test("document editor", async ({ page, owner }) => {
  await completeBusinessProfile(owner);
  await createStaffAccount(owner);
  const job = await createCustomerJob(owner);
  const { id } = await createDraft(owner, job, { issuedAt: "2020-01-06", dueAt: "2020-01-20" });
  await signInUser(page, owner, `/documents/${id}`);
  await expect(getButton(page, "Generate PDF")).toBeVisible();
  await captureScreen(page, "documents-editor");

  await getButton(page, "Add labour").click();
  await captureSheet(page, "Save labour", "documents-labour-sheet");

  await getButton(page, /^Note/).scrollIntoViewIfNeeded();
  await captureScreen(page, "documents-editor-details");

  await getButton(page, "Generate PDF").click();
  await captureScreen(page, "documents-date-dialog");

  await getButton(page, "Use today's date").click();
  await expect(getPreview(page).getByText("FREE VERSION")).toBeVisible();
  await captureScreen(page, "documents-preview");

  await getButton(page, "Share PDF").click();
  await expect(getButton(page, "Mark as sent")).toBeVisible();
  await captureScreen(page, "documents-sent-dialog");
});

test("accepted, paid and void documents", async ({ page, owner }) => {
  await completeBusinessProfile(owner);
  const job = await createCustomerJob(owner);
  const quotePath = await createFrozenDocument(owner, job, "quote", { status: "accepted" });
  const paidPath = await createFrozenDocument(owner, job, "invoice", { status: "paid", paidAt: "2026-12-18" });
  const voidPath = await createFrozenDocument(owner, job, "invoice", { status: "void" });
  await signInUser(page, owner, quotePath);
  await expect(getText(page, "Accepted")).toBeVisible();
  await captureScreen(page, "documents-quote-accepted");

  await page.goto(paidPath);
  await expect(getText(page, "Paid")).toBeVisible();
  await captureScreen(page, "documents-invoice-paid");

  await getText(page, /can't be edited/).scrollIntoViewIfNeeded();
  await captureScreen(page, "documents-invoice-paid-totals");

  await page.goto(voidPath);
  await expect(getText(page, "Void")).toBeVisible();
  await captureScreen(page, "documents-invoice-void");
});

test("document with long names and large amounts", async ({ page, owner }) => {
  const materialLines = [{ name: LONG_NAME, qty: 1, unitPrice: 123456789 }];
  const job = await createCustomerJob(owner, { title: LONG_NAME, materialLines }, { name: LONG_NAME, address: null });
  const { id } = await createDraft(owner, job, { labourLines: [], materialLines, marginPct: 0, vatPct: 0 });
  await signInUser(page, owner, `/documents/${id}`);
  await expect(getButton(page, "Generate PDF")).toBeVisible();
  await captureScreen(page, "documents-editor-long");

  await getButton(page, "More actions").click();
  await captureScreen(page, "documents-menu");

  await getButton(page, "Mark as sent").click();
  await page.getByRole("checkbox", { name: "No VAT" }).click();
  await getButton(page, "Save and continue").click();
  await getButton(page.getByRole("alertdialog"), "Mark as sent").click();
  await captureScreen(page, "documents-invoice-long");

  await page.goto("/documents?filter=revenue&month=2099-03");
  await expect(getText(page, "Revenue in March 2099")).toBeVisible();
  await captureScreen(page, "documents-list-revenue");

  await page.goto(`/documents/new?jobId=${job.id}&kind=invoice`);
  await expect(getText(page, "Start another from")).toBeVisible();
  await captureScreen(page, "documents-invoice-source");
});
