/** What a new quote or invoice can start from. */

import groupBy from "lodash/groupBy";
import max from "lodash/max";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { toCalendarDate } from "@/utils/dates";

import { sumHours } from "../jobs/hours";
import { buildEmptyDraft, countLines, getDefaultLabourDescription, PRICE_FIELDS } from "./documentDrafts";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

/**
 * @typedef {object} DraftSource
 * @property {"quote" | "loggedHours" | "plannedHours" | "materials" | "empty"} type
 * @property {Schemas["DocumentCreate"]} draft The `rate` of the owner's lines is null while `defaultHourlyRate` is.
 * @property {Schemas["DocumentResponse"]} [quote]
 */

/** Sorted by name, with the owner last. */
function sumHoursByStaff(timeEntries, staffById) {
  const lines = Object.values(groupBy(timeEntries, "staffId")).map((entries) => ({
    staffId: entries[0].staffId,
    hours: sumHours(entries),
  }));
  return sortBy(lines, ({ staffId }) => staffById.get(staffId)?.name);
}

function getJobSourceType(job, usesLoggedHours) {
  if (usesLoggedHours) {
    return "loggedHours";
  }
  if (job.plannedHours.length > 0) {
    return "plannedHours";
  }
  return job.materialLines.length > 0 ? "materials" : "empty";
}

function buildJobSource(emptyDraft, { kind, business, job, timeEntries, staffById, rate }) {
  const usesLoggedHours = kind === "invoice" && timeEntries.length > 0;
  const hourLines = usesLoggedHours ? sumHoursByStaff(timeEntries, staffById) : job.plannedHours;
  const labourLines = hourLines.map(({ staffId, hours }) => ({
    staffId,
    description: getDefaultLabourDescription(staffById.get(staffId)),
    hours,
    rate: rate ?? staffById.get(staffId)?.hourlyRate ?? business.defaultHourlyRate,
  }));
  return {
    type: getJobSourceType(job, usesLoggedHours),
    draft: { ...emptyDraft, labourLines, materialLines: job.materialLines },
  };
}

/**
 * A quote has one source. An invoice has each accepted quote, and the job's logged hours, or else its planned hours.
 *
 * @param {object} options
 * @param {"quote" | "invoice"} options.kind
 * @param {Schemas["JobResponse"]} options.job `documents` and `timeEntries` are this job's.
 * @param {number} [options.rate] Cents that replace the hourly rate of everyone on the job.
 * @param {string} [options.quoteId] An accepted quote that the user has already chosen.
 * @returns {DraftSource[]} At least one.
 */
export function listDraftSources(options) {
  const { kind, business, job, documents, timeEntries, quoteId, today } = options;
  const emptyDraft = buildEmptyDraft({ business, jobId: job.id, kind, today });
  if (kind === "quote") {
    return [buildJobSource(emptyDraft, options)];
  }

  const serviceDate = max(timeEntries.map(({ date }) => date)) ?? (job.completedAt && toCalendarDate(job.completedAt));
  const emptyInvoice = { ...emptyDraft, serviceDate };
  const quoteSources = documents
    .filter(({ status }) => status === "accepted")
    .map((quote) => ({ type: "quote", quote, draft: { ...emptyInvoice, ...pick(quote, "currency", PRICE_FIELDS) } }));
  const chosenSource = quoteSources.find(({ quote }) => quote.id === quoteId);
  if (chosenSource) {
    return [chosenSource];
  }
  const jobSource = buildJobSource(emptyInvoice, options);
  return quoteSources.length > 0 && countLines(jobSource.draft) === 0 ? quoteSources : [...quoteSources, jobSource];
}

/** @param {DraftSource["draft"]} draft */
export function needsHourlyRate(draft) {
  return draft.labourLines.some(({ rate }) => rate === null);
}

/** @param {DraftSource["draft"]} draft */
export function applyHourlyRate(draft, hourlyRate) {
  return { ...draft, labourLines: draft.labourLines.map((line) => ({ ...line, rate: line.rate ?? hourlyRate })) };
}
