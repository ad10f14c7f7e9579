/** How the server's figures are compared and scaled for display. */

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["Dashboard"]} Dashboard */

/**
 * The change on the same days of the previous month, in whole percent. Null if those days had no revenue.
 *
 * @param {Dashboard} dashboard
 */
export function getRevenueChangePct({ monthRevenue, previousMonthRevenue }) {
  if (previousMonthRevenue === 0) {
    return null;
  }
  // Adding 0 turns -0 into 0.
  return Math.round(((monthRevenue - previousMonthRevenue) * 100) / previousMonthRevenue) + 0;
}

/**
 * Returns a function from one of `values` to the length of its bar, from 0 to 1. The best value fills the bar, so that
 * one extreme loss does not shrink all the others. Without a positive value, the largest loss fills it.
 *
 * @param {number[]} values
 */
export function createBarScale(values) {
  const fullBarValue = Math.max(0, ...values) || -Math.min(0, ...values);
  return (value) => (value === 0 ? 0 : Math.min(Math.abs(value) / fullBarValue, 1));
}

/**
 * The jobs from one end of the ranking. If the server has left out the middle, the list stops at that gap.
 *
 * @param {Dashboard} dashboard
 * @param {"highest" | "lowest"} order
 */
export function listRankedJobs({ jobRanking, jobCount }, order) {
  const entries = order === "highest" ? jobRanking : jobRanking.toReversed();
  return jobCount > entries.length ? entries.slice(0, entries.length / 2) : entries;
}
