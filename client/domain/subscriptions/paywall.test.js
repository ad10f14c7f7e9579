import { buildFreeBusiness } from "@/test/factories";
import { createFormatter } from "@/utils/format";

import { describeLimit, getPaywallAction, getSavingPct } from "./paywall";

const FREE_LIMITS = { staff: 1, customers: 3, jobs: 3, pushPerDay: 3 };
const YEARLY = { planId: "yearly", price: 9900, currency: "EUR" };
const MONTHLY = { planId: "monthly", price: 999, currency: "EUR" };
const TRIAL = { planId: "trial" };
const [PAST, FUTURE] = ["2027-03-08T09:00:00Z", "2027-03-20T09:00:00Z"];

test.each([
  ["customers", "You've used all 3 customers on the free plan."],
  ["jobs", "The free plan has room for 3 jobs."],
  ["staff", "The free plan has room for 1 staff member."],
  ["pushes", "The free plan sends 3 notifications a day."],
  ["unknown", "Run your whole business, with no limits."],
  [undefined, "Run your whole business, with no limits."],
])("describes the limit %s", (limit, expectedMessage) => {
  expect(describeLimit(limit, FREE_LIMITS, { customers: 3, jobs: 40, staff: 1 }).message).toBe(expectedMessage);
});

test("compares the yearly price with twelve monthly ones", () => {
  expect(getSavingPct(YEARLY, [YEARLY, MONTHLY])).toBe(17);
});

test.each([
  [{}, YEARLY, "purchase", "Free until 22 March, then €99.00 a year."],
  [{}, TRIAL, "purchase", "Free until 22 March. No payment needed."],
  [{ trialEndsAt: PAST }, MONTHLY, "purchase", "€9.99 a month. Renews until you cancel."],
  [{ trialEndsAt: FUTURE }, MONTHLY, "purchase", "€9.99 a month. Renews until you cancel."],
  [{ trialEndsAt: PAST }, TRIAL, "close", "Your free trial ended on 8 Mar 2027."],
  [{ trialEndsAt: FUTURE }, TRIAL, "continue", "Your plan already includes all of this."],
  [{ planRenewsAt: FUTURE }, YEARLY, "continue", "Your plan already includes all of this."],
])("the action for business %j and offer %j is %s", (fields, offer, type, note) => {
  const state = { business: buildFreeBusiness(fields), offer, now: new Date("2027-03-15T09:00:00Z") };

  expect(getPaywallAction(state, createFormatter("en-GB"))).toMatchObject({ type, note });
});
