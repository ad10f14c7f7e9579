import { formatCount, formatList } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const NOUNS = {
  jobCount: ["job"],
  appointmentCount: ["appointment"],
  timeEntryCount: ["time entry", "time entries"],
  quoteCount: ["quote"],
  invoiceCount: ["invoice"],
  noteCount: ["note"],
};

/**
 * "2 jobs and 1 note", or "" if every count is 0.
 *
 * @param {Schemas["MergeCounts"] | Schemas["RestoreCounts"]} counts
 */
export function describeRecordCounts(counts) {
  const names = Object.keys(NOUNS).filter((name) => counts[name] > 0);
  return formatList(names.map((name) => formatCount(counts[name], ...NOUNS[name])));
}
