/** The effective plan and its limits. The server applies the same rules and is authoritative. */

import { differenceInCalendarDays } from "date-fns";

import { formatCount } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]["BusinessResponse"]} Business */

const COUNTDOWN_DAY_COUNT = 31;

/** @param {Business | undefined} business */
export function getPlan(business, now) {
  if (business?.trialEndsAt && now < new Date(business.trialEndsAt)) {
    return "trial";
  }
  return hasPaidPeriod(business, now) ? "pro" : "free";
}

/** @param {Business | undefined} business */
export function hasPaidPeriod(business, now) {
  return Boolean(business?.planRenewsAt) && now < new Date(business.planRenewsAt);
}

/** True for a plan that renews, also during its trial. A plan that the operator has granted never does. */
export function isSubscribed(business, now) {
  return hasPaidPeriod(business, now) && !business.cancelAtPeriodEnd;
}

/** Deactivated staff do not count towards a limit. */
export function countLimitedRecords(records) {
  return records.filter((record) => record.active !== false).length;
}

/** Returns how many more records the plan allows. */
export function getRemainingCapacity({ plan, freeLimit = Infinity, records }) {
  if (plan !== "free") {
    return Infinity;
  }
  return Math.max(freeLimit - countLimitedRecords(records), 0);
}

/**
 * "Free plan", "Trial · 5 days left", "Pro plan" or, near the end of one that does not renew, "Pro · 12 days left".
 *
 * @param {Business} business
 */
export function describePlan(business, now) {
  const plan = getPlan(business, now);
  if (plan === "trial") {
    return `Trial · ${describeRemainingDays(business.trialEndsAt, now)}`;
  }
  if (plan === "pro") {
    const isEndingSoon =
      business.cancelAtPeriodEnd && differenceInCalendarDays(business.planRenewsAt, now) <= COUNTDOWN_DAY_COUNT;
    return isEndingSoon ? `Pro · ${describeRemainingDays(business.planRenewsAt, now)}` : "Pro plan";
  }
  return "Free plan";
}

function describeRemainingDays(endsAt, now) {
  const dayCount = differenceInCalendarDays(endsAt, now);
  return dayCount === 0 ? "ends today" : `${formatCount(dayCount, "day")} left`;
}
