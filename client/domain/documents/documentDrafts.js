/** The fields and the limits of a draft. */

import { addDays, differenceInCalendarDays, parseISO } from "date-fns";
import pick from "lodash/pick";

import { toCalendarDate } from "@/utils/dates";

import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from "../validation";
import { calculateTotals } from "./totals";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["DocumentResponse"]} Document */

// The limit of the server's `documents/service.py`.
const MAX_GROSS_TOTAL = 99_999_999_999;

export const PRICE_FIELDS = ["labourLines", "materialLines", "marginPct", "showMargin", "vatPct"];
const EDITABLE_FIELDS = [...PRICE_FIELDS, "issuedAt", "dueAt", "serviceDate", "note"];

class DocumentLimitError extends Error {
  name = "DocumentLimitError";

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** @param {Pick<Document, "labourLines" | "materialLines">} document */
export function countLines({ labourLines, materialLines }) {
  return labourLines.length + materialLines.length;
}

/**
 * Throws for a draft beyond the limits, so that a change is refused while the user still has it on screen.
 *
 * @param {Schemas["DocumentCreate"]} draft
 */
export function calculateCheckedTotals(draft) {
  const lineCount = countLines(draft);
  if (lineCount > MAX_LINE_COUNT) {
    throw new DocumentLimitError("too_many_lines", `lineCount must be at most ${MAX_LINE_COUNT}, got ${lineCount}`);
  }
  const totals = calculateTotals(draft);
  if (totals.grossTotal > MAX_GROSS_TOTAL) {
    const message = `grossTotal must be at most ${MAX_GROSS_TOTAL}, got ${totals.grossTotal}`;
    throw new DocumentLimitError("total_too_large", message);
  }
  return totals;
}

function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/**
 * Returns the dates of `document` when it is issued at `issuedAt`. The term until `dueAt` stays the same.
 *
 * @param {Document} document
 */
export function shiftDates(document, issuedAt) {
  const dayCount = differenceInCalendarDays(parseISO(issuedAt), parseISO(document.issuedAt));
  return { issuedAt, dueAt: document.dueAt && addCalendarDays(document.dueAt, dayCount) };
}

/**
 * @param {{ business: Schemas["BusinessResponse"], jobId: string, kind: Document["kind"], today: string }} options
 * @returns {Schemas["DocumentCreate"]}
 */
export function buildEmptyDraft({ business, jobId, kind, today }) {
  return {
    jobId,
    kind,
    currency: business.currency,
    labourLines: [],
    materialLines: [],
    marginPct: business.defaultMarginPct,
    showMargin: false,
    vatPct: business.defaultVatPct ?? 0,
    issuedAt: today,
    dueAt: kind === "invoice" ? addCalendarDays(today, business.paymentTermDays) : null,
    serviceDate: null,
    note: null,
  };
}

/**
 * @param {Document} document
 * @returns {Schemas["DocumentCreate"]}
 */
export function buildDuplicate(document, { jobId, today }) {
  return { ...pick(document, "kind", "currency", EDITABLE_FIELDS), ...shiftDates(document, today), jobId };
}

/**
 * @param {Document} document
 * @returns {Schemas["DocumentContent"]}
 */
export function getShownContent(document) {
  return pick(document, EDITABLE_FIELDS, "jobTitle", "issuer", "recipient");
}

/** @param {{ name: string } | undefined} member Undefined for the owner. */
export function getDefaultLabourDescription(member) {
  // The prefix must not push a long name beyond the limit of a single-line text.
  return member ? [...`Labour, ${member.name}`].slice(0, MAX_LINE_LENGTH).join("").trim() : "Labour";
}
