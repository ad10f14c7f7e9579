import { differenceInCalendarDays, parseISO } from "date-fns";

import { formatCount } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]["DocumentResponse"]} Document */

export const DOCUMENT_KINDS = {
  quote: { label: "Quote", icon: "document-text-outline", tone: "tertiary" },
  invoice: { label: "Invoice", icon: "receipt-outline", tone: "info" },
};

export const DOCUMENT_STATUSES = {
  draft: { label: "Draft", tone: "neutral" },
  sent: { label: "Sent", tone: "info" },
  accepted: { label: "Accepted", tone: "success" },
  paid: { label: "Paid", tone: "success" },
  void: { label: "Void", tone: "neutral" },
};

/** @param {Document} document */
export function isInvoiced(document) {
  return document.kind === "invoice" && (document.status === "sent" || document.status === "paid");
}

/** @param {Document} document */
export function isUnpaid(document) {
  return document.kind === "invoice" && document.status === "sent";
}

/** @param {Document} document */
export function isOverdue(document, today) {
  return isUnpaid(document) && document.dueAt !== null && document.dueAt < today;
}

/** @param {Document} document */
export function isOpenQuote(document) {
  return document.kind === "quote" && document.status === "sent";
}

/** @param {Document} document */
export function getDocumentStatusBadge(document, today) {
  if (!isOverdue(document, today)) {
    return DOCUMENT_STATUSES[document.status];
  }
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(document.dueAt));
  return { label: `${formatCount(dayCount, "day")} overdue`, tone: "danger" };
}

/**
 * Sums `grossTotal` over the documents in `currency`. Sums never mix two currencies.
 *
 * @param {Document[]} documents
 */
export function sumDocuments(documents, { currency, today }) {
  const sums = { invoiced: 0, unpaid: 0, overdue: 0, openQuotes: 0 };
  for (const document of documents) {
    const amount = document.currency === currency ? document.grossTotal : 0;
    sums.invoiced += isInvoiced(document) ? amount : 0;
    sums.unpaid += isUnpaid(document) ? amount : 0;
    sums.overdue += isOverdue(document, today) ? amount : 0;
    sums.openQuotes += isOpenQuote(document) ? amount : 0;
  }
  return sums;
}

/** "Invoice · number pending" */
export function getPendingNumberLabel(kind) {
  return `${DOCUMENT_KINDS[kind].label} · number pending`;
}
