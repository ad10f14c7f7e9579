import countBy from "lodash/countBy";

import { listRemovals } from "@/sync/recordChanges";
import { formatCount, formatList, formatTruncatedList } from "@/utils/text";

const MAX_NAMED_JOB_COUNT = 3;
const NOUNS = {
  appointments: ["appointment"],
  timeEntries: ["time entry", "time entries"],
  documents: ["quote"],
  customerNotes: ["note"],
};

/**
 * Names what is deleted together with a customer or job: "2 jobs (Wallbox, Socket repair) and 1 quote", or "".
 *
 * @param {import("@/sync/collections").Records} records
 */
export function describeDeletedChildren(records, collection, recordId) {
  const [, ...childRemovals] = listRemovals(records, collection, [recordId]);
  const counts = countBy(childRemovals, "collection");
  const jobTitles = childRemovals
    .filter((removal) => removal.collection === "jobs")
    .map((removal) => records.jobs.get(removal.recordId).title)
    .sort();
  const otherPhrases = Object.keys(NOUNS)
    .filter((name) => counts[name])
    .map((name) => formatCount(counts[name], ...NOUNS[name]));
  return formatList(jobTitles.length > 0 ? [describeJobs(jobTitles), ...otherPhrases] : otherPhrases);
}

function describeJobs(titles) {
  return `${formatCount(titles.length, "job")} (${formatTruncatedList(titles, MAX_NAMED_JOB_COUNT)})`;
}
