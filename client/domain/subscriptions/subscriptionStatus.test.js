import { buildFreeBusiness } from "@/test/factories";
import { createFormatter } from "@/utils/format";

import { describeSubscription } from "./subscriptionStatus";

const NOW = new Date("2027-03-15T09:00:00Z");
const [PAST, SOON, NEXT_YEAR] = ["2027-03-08T09:00:00Z", "2027-03-20T09:00:00Z", "2028-03-13T09:00:00Z"];

function describeBusiness(fields) {
  return describeSubscription({ business: buildFreeBusiness(fields), now: NOW }, createFormatter("en-GB"));
}

test.each([
  [{}, "Free plan"],
  [{ trialEndsAt: SOON }, "Trial · 5 days left"],
  [{ trialEndsAt: "2027-03-15T20:00:00Z" }, "Trial · ends today"],
  [{ trialEndsAt: "2027-03-15T09:00:00Z" }, "Free plan"],
  [{ trialEndsAt: PAST, planRenewsAt: NEXT_YEAR }, "Pro plan"],
  [{ planRenewsAt: NEXT_YEAR, cancelAtPeriodEnd: true }, "Pro plan"],
  [{ planRenewsAt: SOON, cancelAtPeriodEnd: true }, "Pro · 5 days left"],
])("the title for %j is %s", (fields, expectedTitle) => {
  expect(describeBusiness(fields).title).toBe(expectedTitle);
});

test.each([
  [{ trialEndsAt: SOON }, "You go back to the free plan on 20 Mar 2027."],
  [{ trialEndsAt: SOON, planRenewsAt: NEXT_YEAR }, "Your trial continues as Pro on 20 Mar 2027."],
  [{ planRenewsAt: NEXT_YEAR }, "Renews on 13 Mar 2028."],
  [{ trialEndsAt: PAST, planRenewsAt: SOON, cancelAtPeriodEnd: true }, "You go back to the free plan on 20 Mar 2027."],
  [{ trialEndsAt: PAST, planRenewsAt: PAST }, "Your trial ended on 8 Mar 2027."],
  [{ planRenewsAt: PAST }, "Your Pro plan ended on 8 Mar 2027."],
])("the message for %j says: %s", (fields, expectedSentence) => {
  expect(describeBusiness(fields).message).toContain(expectedSentence);
});

test.each([
  [{ trialEndsAt: SOON, planRenewsAt: SOON, cancelAtPeriodEnd: true }, "Cancelled"],
  [{ planRenewsAt: NEXT_YEAR, cancelAtPeriodEnd: true }, "Won't renew"],
  [{ planRenewsAt: NEXT_YEAR }, "Active"],
])("the badge for %j is %s", (fields, expectedLabel) => {
  expect(describeBusiness(fields).badge.label).toBe(expectedLabel);
});
