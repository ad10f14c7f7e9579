/** The effective plan and its limits. The server applies the same rules and has the last word. */

/** @param {import("@/api/schema").components["schemas"]["BusinessResponse"] | undefined} business */
export function getPlan(business, now) {
  if (business?.trialEndsAt && now < new Date(business.trialEndsAt)) {
    return "trial";
  }
  if (business?.planRenewsAt && now < new Date(business.planRenewsAt)) {
    return "pro";
  }
  return "free";
}

/** Returns how many more records the plan allows. Deactivated staff do not count. */
export function getRemainingCapacity({ plan, freeLimit = Infinity, records }) {
  if (plan !== "free") {
    return Infinity;
  }
  return Math.max(freeLimit - records.filter((record) => record.active !== false).length, 0);
}
