/** The job title, issuer and recipient on a document. The server's `documents/copies.py` applies the same rules. */

import pick from "lodash/pick";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["DocumentResponse"]} Document */

const ISSUER_FIELDS = ["name", "address", "email", "phone", "taxId", "paymentDetails"];
const RECIPIENT_FIELDS = ["name", "company", "address", "vatId"];

/**
 * @param {{ business: Schemas["BusinessResponse"], job: Schemas["JobResponse"], customer: Schemas["Recipient"] }} sources
 * @returns {Pick<Document, "customerId" | "jobTitle" | "issuer" | "recipient">}
 */
export function buildCopies({ business, job, customer }) {
  return {
    customerId: job.customerId,
    jobTitle: job.title,
    issuer: pick(business, ISSUER_FIELDS),
    recipient: pick(customer, RECIPIENT_FIELDS),
  };
}

/**
 * Returns `document` with the copies that the server will hold once `pendingMutations` have arrived. Only a draft's
 * change. A deleted source leaves its last copy, which includes the edits that are queued before its deletion.
 *
 * @param {Document} document
 * @returns {Document}
 */
export function applyCurrentCopies(document, { business, jobsById, customersById, pendingMutations }) {
  if (document.status !== "draft") {
    return document;
  }
  function applyPendingUpdates(recordId, storedFields) {
    const updates = pendingMutations.filter((mutation) => mutation.type === "update" && mutation.recordId === recordId);
    return Object.assign({}, storedFields, ...updates.map(({ payload }) => payload));
  }
  const job =
    jobsById.get(document.jobId) ??
    applyPendingUpdates(document.jobId, { title: document.jobTitle, customerId: document.customerId });
  const customer = customersById.get(job.customerId) ?? applyPendingUpdates(job.customerId, document.recipient);
  return { ...document, ...buildCopies({ business, job, customer }) };
}
