import { describePlan, getPlan, isSubscribed } from "./plans";

/** @typedef {import("@/api/schema").components["schemas"]["BusinessResponse"]} Business */

const ACTIVE_BADGE = { label: "Active", tone: "success" };

/**
 * @param {{ business: Business, now: Date }} state
 * @param {import("@/utils/format").Formatter} formatter
 * @returns {{ title: string, message: string, badge: { label: string, tone: string } | null }}
 */
export function describeSubscription({ business, now }, { formatDate }) {
  const plan = getPlan(business, now);
  const title = describePlan(business, now);
  if (plan === "free") {
    return { title, badge: null, message: describeFreePlan(business, formatDate) };
  }
  if (!isSubscribed(business, now)) {
    const { endsAt, endLabel } = getLastPeriod(business);
    return {
      title,
      badge: business.cancelAtPeriodEnd ? { label: endLabel, tone: "solid" } : null,
      message: `You go back to the free plan on ${formatDate(endsAt)}. All your records stay.`,
    };
  }
  const message =
    plan === "trial"
      ? `Your trial continues as Pro on ${formatDate(business.trialEndsAt)}.`
      : `Renews on ${formatDate(business.planRenewsAt)}.`;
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
  // `cancelAtPeriodEnd` is also set on a plan that the operator has granted, which nobody has cancelled.
  return isProLast
    ? { name: "Pro plan", endsAt: planRenewsAt, endLabel: "Won't renew" }
    : { name: "trial", endsAt: trialEndsAt, endLabel: "Cancelled" };
}
