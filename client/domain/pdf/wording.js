/** The PDF's texts that depend on the document's kind and status. */

/** @typedef {import("@/api/schema").components["schemas"]["DocumentResponse"]} Document */

export const LABELS_BY_KIND = {
  quote: {
    kind: "Quote",
    recipient: "Prepared for",
    issuedAt: "Quote date",
    serviceDate: "Date of work",
    dueAt: "Valid until",
    grossTotal: "Quote total",
    payment: "Payment details",
  },
  invoice: {
    kind: "Invoice",
    recipient: "Bill to",
    issuedAt: "Invoice date",
    serviceDate: "Date of work",
    dueAt: "Due date",
    grossTotal: "Amount due",
    payment: "How to pay",
  },
};

/** @param {Document} document */
export function getDocumentTitle({ kind, number }) {
  return [LABELS_BY_KIND[kind].kind, number].filter(Boolean).join(" ");
}

/**
 * A closed document must not ask the customer for money.
 *
 * @param {Document} document
 */
export function isDocumentClosed({ status }) {
  return status === "paid" || status === "void";
}

/**
 * A numbered draft has no badge, because it is shared before it is marked as sent.
 *
 * @param {Document} document
 */
export function renderStatusBadge(document) {
  if (document.status === "void") {
    return '<span class="badge void">VOID</span>';
  }
  if (document.status === "paid") {
    return '<span class="badge paid">PAID</span>';
  }
  return document.number ? "" : '<span class="badge draft">DRAFT</span>';
}
