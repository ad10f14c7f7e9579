/** The records and the steps that the tests of documents and the business profile share. */

import path from "node:path";

import { chooseFile } from "./app";

export const LOGO_PATH = path.join(__dirname, "../../client/assets/splash-icon.png");
// Never in the past, so "Generate PDF" does not ask about the date.
const ISSUE_DATE = "2099-03-15";

export function completeBusinessProfile(owner) {
  return owner.patch("/businesses/me", {
    address: "Werkstraße 9\n10999 Berlin",
    defaultVatPct: 19,
    defaultHourlyRate: 4000,
    paymentDetails: "Bank transfer to DE00 0000 0000 0000 0000 00",
  });
}

/** By default an invoice whose `total` is 60000. */
export function createDraft(owner, job, fields) {
  return owner.post("/documents", {
    jobId: job.id,
    kind: "invoice",
    currency: "EUR",
    labourLines: [{ description: "Labour", hours: 10, rate: 4000 }],
    materialLines: [{ name: "Door buzzer, 12 V", qty: 2, unitPrice: 5000 }],
    marginPct: 20,
    vatPct: 19,
    issuedAt: ISSUE_DATE,
    ...fields,
  });
}

export function getPreview(page) {
  return page.getByTitle("PDF preview").contentFrame();
}

export async function chooseLogo(page, file) {
  await chooseFile(page, /^Add your logo/, file);
}
