import { randomUUID } from "node:crypto";

// A day more than the trial: the app's clock ticks every 30 s, so an end at this very moment would show late.
const BACKDATE_DAY_COUNT = 8;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export function startTrial(owner) {
  return owner.post("/subscription/trial");
}

export function expireTrial(owner) {
  return owner.post("/dev/subscription/backdate", { days: BACKDATE_DAY_COUNT });
}

/** A first purchase starts the trial, which continues as pro once it has expired. */
export async function grantProPlan(owner) {
  const receipt = JSON.stringify({
    subscriptionId: randomUUID(),
    issuedAt: new Date(),
    expiresAt: new Date(Date.now() + YEAR_MS),
    willRenew: true,
  });
  await owner.post("/subscription/receipts", { receipt });
  await expireTrial(owner);
}

export async function fillCustomerLimit(owner) {
  for (const name of ["Amira Albers", "Ben Okafor", "Chloé Dubois"]) {
    await owner.post("/customers", { name });
  }
}
