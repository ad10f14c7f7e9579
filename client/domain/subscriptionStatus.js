import { describePlan, getPlan, isSubscribed } from "./plans";

/** @typedef {import("@/api/schema").components["schemas"]["BusinessResponse"]} Business */

const ACTIVE_BADGE = { label: "Active", tone: "success" };
const CANCELLED_BADGE = { label: "Cancelled", tone: "solid" };

/**
 * @param {{ business: Business, now: Date, hasStore: boolean }} state Without a store, no plan renews by itself.
 * @param {import("@/utils/format").Formatter} formatter
 * @returns {{ title: string, message: string, badge: { label: string, tone: string } | null }}
 */
export function describeSubscription({ business, now, hasStore }, { formatDate }) {
  const plan = getPlan(business, now);
  const title = describePlan(business, now);
  if (plan === "free") {
    return { title, badge: null, message: describeFreePlan(business, formatDate) };
  }
  if (!isSubscribed(business, now)) {
    return {
      title,
      badge: business.cancelAtPeriodEnd ? CANCELLED_BADGE : null,
      message: `You go back to the free plan on ${formatDate(getLastPeriod(business).endsAt)}. All your records stay.`,
    };
  }
  const message =
    plan === "trial"
      ? `Your trial continues as Pro on ${formatDate(business.trialEndsAt)}.`
      : `${hasStore ? "Renews on" : "Runs until"} ${formatDate(business.planRenewsAt)}.`;
  return { title, badge: ACTIVE_BADGE, message };
}

function describeFreePlan(business, formatDate) {
  const { name, endsAt } = getLastPeriod(business);
  return endsAt
    ? `Your ${name} ended on ${formatDate(endsAt)}. You can still open and edit everything you've saved.`
    : "Pro lifts every limit, removes the PDF watermark and lets you invite your team.";
}

function getLastPeriod({ trialEndsAt, planRenewsAt }) {
  const isProLast = planRenewsAt && (!trialEndsAt || new Date(planRenewsAt) > new Date(trialEndsAt));
  return isProLast ? { name: "Pro plan", endsAt: planRenewsAt } : { name: "trial", endsAt: trialEndsAt };
}
