/** What the Paywall says and offers. */

import { addDays } from "date-fns";

import { formatCount } from "@/utils/text";

import { getPlan, isSubscribed } from "./plans";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {import("@/adapters/billing").PaidOffer} PaidOffer */

const TRIAL_DAY_COUNT = 7;
const TRIAL_LABEL = `Start ${TRIAL_DAY_COUNT}-day free trial`;
const GENERAL_DESCRIPTION = { title: "Crewslate Pro", message: "Run your whole business, with no limits." };

export const BILLING_PERIODS = {
  monthly: { label: "Monthly", unit: "month", monthCount: 1 },
  yearly: { label: "Yearly", unit: "year", monthCount: 12 },
};

export const PRO_FEATURES = [
  "Unlimited customers and jobs",
  "Unlimited staff, with team invitations",
  "No watermark on your PDFs",
  "Unlimited reminders",
];

/**
 * @param {string | undefined} limit See `openPaywall`.
 * @param {Schemas["AppConfig"]["freeLimits"] | undefined} freeLimits
 * @param {{ customers: number, jobs: number, staff: number }} recordCounts
 */
export function describeLimit(limit, freeLimits, recordCounts) {
  function describeUsage(noun) {
    const allowance = formatCount(freeLimits[limit], noun);
    // An import can exceed a limit that has not been reached yet.
    return freeLimits[limit] > 1 && recordCounts[limit] === freeLimits[limit]
      ? `You've used all ${allowance} on the free plan.`
      : `The free plan has room for ${allowance}.`;
  }

  if (!freeLimits) {
    return GENERAL_DESCRIPTION;
  }
  switch (limit) {
    case "customers":
      return { title: "Room for every customer", message: describeUsage("customer") };
    case "jobs":
      return { title: "Take on every job", message: describeUsage("job") };
    case "staff":
      return { title: "Bring the whole crew", message: describeUsage("staff member") };
    case "invitations":
      return { title: "Invite your team by e-mail", message: "Team invitations aren't part of the free plan." };
    case "watermark":
      return { title: "Only your name on the page", message: "PDFs carry a watermark on the free plan." };
    case "pushes":
      return {
        title: "A reminder for every appointment",
        message: `The free plan sends ${formatCount(freeLimits.pushPerDay, "notification")} a day.`,
      };
    default:
      return GENERAL_DESCRIPTION;
  }
}

/** @param {PaidOffer} offer */
export function getMonthlyPrice({ planId, price }) {
  return Math.round(price / BILLING_PERIODS[planId].monthCount);
}

/** The saving of `offer` against the one of `offers` that costs most per month, rounded down. */
export function getSavingPct(offer, offers) {
  const highestPrice = Math.max(...offers.map(getMonthlyPrice));
  return Math.floor(((highestPrice - getMonthlyPrice(offer)) * 100) / highestPrice);
}

/**
 * @param {{ business: Schemas["BusinessResponse"], offer: import("@/adapters/billing").Offer, now: Date }} state
 * @param {import("@/utils/format").Formatter} formatter
 * @returns {{ type: "purchase" | "continue" | "close", label: string, note: string }}
 */
export function getPaywallAction({ business, offer, now }, { formatDate, formatMoney }) {
  const plan = getPlan(business, now);
  const isPaidOffer = offer.planId !== "trial";
  if (isSubscribed(business, now) || (plan !== "free" && !isPaidOffer)) {
    return { type: "continue", label: "Continue", note: "Your plan already includes all of this." };
  }

  const price = isPaidOffer && `${formatMoney(offer.price, offer.currency)} a ${BILLING_PERIODS[offer.planId].unit}`;
  if (plan === "free" && !business.trialEndsAt) {
    const freePeriod = `Free until ${formatDate(addDays(now, TRIAL_DAY_COUNT), "longDay")}`;
    const note = isPaidOffer ? `${freePeriod}, then ${price}.` : `${freePeriod}. No payment needed.`;
    return { type: "purchase", label: TRIAL_LABEL, note };
  }
  return isPaidOffer
    ? { type: "purchase", label: "Subscribe", note: `${price}. Renews until you cancel.` }
    : {
        type: "close",
        label: "Stay on the free plan",
        note: `Your free trial ended on ${formatDate(business.trialEndsAt)}.`,
      };
}
