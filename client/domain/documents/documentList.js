/** The filters and the order of the Documents tab. */

import groupBy from "lodash/groupBy";

import { sortByDay } from "@/utils/sortByDay";

import { DOCUMENT_STATUSES, isInvoiced, isOpenQuote, isOverdue, isUnpaid } from "./documentStatus";

/** @typedef {import("./documentStatus").Document} Document */

/** The filters that select the documents behind a sum, and the amount that it adds up. */
export const SUM_FILTERS = {
  openQuotes: { label: "Open quotes", kind: "quote", amountField: "grossTotal", matchesDocument: isOpenQuote },
  unpaid: { label: "Unpaid", kind: "invoice", amountField: "grossTotal", matchesDocument: isUnpaid },
  overdue: { label: "Overdue", kind: "invoice", amountField: "grossTotal", matchesDocument: isOverdue },
  revenue: { label: "Revenue", kind: "invoice", amountField: "total", matchesDocument: isInvoiced },
};

/**
 * @param {Document[]} documents
 * @param {object} options
 * @param {string} [options.filter] A status or a key of `SUM_FILTERS`. Any other value keeps all documents.
 * @param {string} [options.month] The YYYY-MM of `issuedAt`.
 */
export function filterDocuments(documents, { filter, month, today }) {
  const monthDocuments = month ? documents.filter(({ issuedAt }) => issuedAt.startsWith(month)) : documents;
  if (Object.hasOwn(SUM_FILTERS, filter)) {
    return monthDocuments.filter((document) => SUM_FILTERS[filter].matchesDocument(document, today));
  }
  if (Object.hasOwn(DOCUMENT_STATUSES, filter)) {
    return monthDocuments.filter(({ status }) => status === filter);
  }
  return monthDocuments;
}

/**
 * By `issuedAt`, then `createdAt`.
 *
 * @param {Document[]} documents
 */
export function sortNewestFirst(documents) {
  return sortByDay(
    documents,
    ({ issuedAt }) => issuedAt,
    ({ createdAt }) => createdAt,
  );
}

/**
 * @param {Document[]} documents
 * @returns {[month: string, documents: Document[]][]} In the order of `documents`.
 */
export function groupByMonth(documents) {
  return Object.entries(groupBy(documents, ({ issuedAt }) => issuedAt.slice(0, 7)));
}
