import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import orderBy from "lodash/orderBy";

import { isUnpaid, sumDocuments } from "@/domain/documents/documentStatus";
import { isJobOpen } from "@/domain/jobs/jobs";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

// Less common tags are found by search.
const MAX_TAG_FILTER_COUNT = 12;

/**
 * Returns the open job counts, and the sums of customers with unpaid invoices, each by customer id.
 *
 * @param {{ jobs: Schemas["JobResponse"][], documents: Schemas["DocumentResponse"][] }} options
 */
export function summarizeOpenItems({ jobs, documents, currency, today }) {
  const unpaidInvoices = groupBy(documents.filter(isUnpaid), "customerId");
  return {
    openJobCounts: countBy(jobs.filter(isJobOpen), "customerId"),
    unpaidSums: mapValues(unpaidInvoices, (invoices) => sumDocuments(invoices, { currency, today })),
  };
}

/**
 * Lists "All" and each filter that matches a customer, as `{ value, label, customers }`.
 *
 * @param {Schemas["CustomerResponse"][]} customers
 */
export function listCustomerFilters(customers, { openJobCounts, unpaidSums }) {
  const filters = [
    { value: "openJobs", label: "Open jobs", customers: customers.filter(({ id }) => openJobCounts[id]) },
    { value: "unpaid", label: "Unpaid", customers: customers.filter(({ id }) => unpaidSums[id]) },
    ...listTagFilters(customers),
  ];
  const countedFilters = filters
    .filter((filter) => filter.customers.length > 0)
    .map((filter) => ({ ...filter, label: `${filter.label} · ${filter.customers.length}` }));
  return [{ value: "all", label: "All", customers }, ...countedFilters];
}

function listTagFilters(customers) {
  const filtersByTag = new Map();
  for (const customer of customers) {
    for (const tag of new Set(customer.tags)) {
      if (!filtersByTag.has(tag)) {
        filtersByTag.set(tag, { value: `tag:${tag}`, label: tag, customers: [] });
      }
      filtersByTag.get(tag).customers.push(customer);
    }
  }
  return orderBy([...filtersByTag.values()], ["customers.length", "label"], ["desc"]).slice(0, MAX_TAG_FILTER_COUNT);
}
