import { readFile } from "node:fs/promises";

import { fillFields, getButton, getText, signInUser } from "../support/app";
import { completeBusinessProfile, createDraft, getPreview } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { grantProPlan } from "../support/plans";
import { createCustomerJob } from "../support/records";

async function openDraft(page, owner, fields) {
  await completeBusinessProfile(owner);
  const draft = await createDraft(owner, await createCustomerJob(owner), fields);
  await signInUser(page, owner, `/documents/${draft.id}`);
  await expect(getButton(page, "Generate PDF")).toBeVisible();
  return draft;
}

/** The browser's stand-in for the share sheet downloads the HTML that a phone prints. */
async function sharePdf(page) {
  const download = page.waitForEvent("download");
  await getButton(page, "Share PDF").click();
  return readFile(await (await download).path(), "utf8");
}

async function markSentFromMenu(page) {
  await getButton(page, "More actions").click();
  await getButton(page, "Mark as sent").click();
  await getButton(page.getByRole("alertdialog"), "Mark as sent").click();
}

test("acceptance check 2: the preview of a quote on the free plan shows the watermark", async ({ page, owner }) => {
  const { id } = await openDraft(page, owner, { kind: "quote" });

  await getButton(page, "Generate PDF").click();

  await expect(getPreview(page).getByText("FREE VERSION")).toBeVisible();
  expect(await sharePdf(page)).toContain("FREE VERSION");
  await expect.poll(() => owner.get(`/documents/${id}`)).toMatchObject({ watermarked: true });
});

test("acceptance check 3: the PDF of an invoice on the pro plan has no watermark", async ({ page, owner }) => {
  await grantProPlan(owner);
  await openDraft(page, owner);

  await getButton(page, "Generate PDF").click();
  const html = await sharePdf(page);

  expect(html).toContain("Invoice INV-2099-001");
  expect(html).not.toContain("FREE VERSION");
});

test("acceptance check 4: 10 h × €40 and €100 of materials at a 20% margin total €600.00", async ({ page, owner }) => {
  await createCustomerJob(owner);
  await signInUser(page, owner, "/documents");
  await getButton(page, "New document").click();
  await getButton(page, /^Quote/).click();
  await getButton(page, /^Door entry repair/).click();

  await getButton(page, "Add labour").click();
  await fillFields(page, { Hours: "10", "Hourly rate": "40" });
  await getButton(page, "Save labour").click();
  await getButton(page, "Add material").click();
  await fillFields(page, { "Material name": "Door buzzer", "Unit price": "100" });
  await getButton(page, "Save material").click();
  await getButton(page, "Edit margin: 0%").click();
  await fillFields(page, { Margin: "20" });
  await getButton(page, "Save margin").click();

  await expect(page.getByRole("group", { name: "Total: €600.00", exact: true })).toBeVisible();
  await expect.poll(() => owner.get("/documents")).toMatchObject({ items: [{ total: 60000 }] });
});

test("a finished job becomes a shared and sent invoice in four taps", async ({ page, owner }) => {
  await completeBusinessProfile(owner);
  const job = await createCustomerJob(owner, { status: "done" });
  await owner.post("/time-entries", { jobId: job.id, date: "2026-12-17", hours: 2.5 });
  await signInUser(page, owner, `/jobs/${job.id}`);

  for (const label of ["Create invoice", "Generate PDF", "Share PDF", "Mark as sent"]) {
    await getButton(page, label).click();
  }

  await expect.poll(() => owner.get("/documents")).toMatchObject({ items: [{ status: "sent", grossTotal: 11900 }] });
});

test("an invoice outlives its deleted customer and can still be marked paid", async ({ page, owner }) => {
  const { id, customerId } = await openDraft(page, owner);
  await markSentFromMenu(page);
  await owner.delete(`/customers/${customerId}`);
  await expect(getText(page, "Birgit Müller · customer deleted")).toBeVisible();

  await getButton(page, "Mark as paid").click();
  await getButton(page, /^Today/).click();

  await expect.poll(() => owner.get(`/documents/${id}`)).toMatchObject({ status: "paid" });
});

test("a draft that is edited and sent offline, after an offline change of address, syncs", async ({
  page,
  context,
  owner,
}) => {
  const { id } = await openDraft(page, owner);
  await context.setOffline(true);
  await getButton(page, "More actions").click();
  await getButton(page, "Open customer").click();
  await getButton(page, "Edit customer").click();
  await fillFields(page, { Address: "Ulmenweg 3" });
  await getButton(page, "Save customer").click();
  await getButton(page, "Back").click();
  await getButton(page, "Increase margin").click();
  await getButton(page, "Generate PDF").click();
  expect(await sharePdf(page)).toContain("Ulmenweg 3");
  await getButton(page, "Mark as sent").click();
  await expect(getButton(page, "Mark as paid")).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => owner.get(`/documents/${id}`))
    .toMatchObject({ status: "sent", marginPct: 25, recipient: { address: "Ulmenweg 3" } });
});
