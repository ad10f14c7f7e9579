import { addMonths } from "date-fns";
import { randomUUID } from "expo-crypto";

const OFFERS = [
  { planId: "yearly", price: 9900, currency: "EUR" },
  { planId: "monthly", price: 999, currency: "EUR" },
];
const MONTH_COUNTS = { yearly: 12, monthly: 1 };

/** @typedef {"success" | "cancel" | "failure" | "cancellationAtPeriodEnd"} Scenario */

/**
 * The billing adapter for one store account, in memory.
 *
 * @param {{ selectScenario?: (offer: import("@/adapters/billing").PaidOffer) => Promise<Scenario> }} [options]
 */
export function createFakeBilling({ selectScenario = async () => "success" } = {}) {
  const statusListeners = new Set();
  let subscription = null;
  let issuedAt = 0;

  function buildReceipt() {
    return JSON.stringify({ ...subscription, issuedAt: new Date(issuedAt) });
  }

  function updateSubscription(fields) {
    subscription = { ...subscription, ...fields };
    // The server ignores a receipt that is not later than the previous one.
    issuedAt = Math.max(Date.now(), issuedAt + 1);
  }

  function cancelSubscription() {
    updateSubscription({ willRenew: false });
    statusListeners.forEach((listener) => listener(buildReceipt()));
  }

  return {
    getOffers: async () => OFFERS,

    async purchase(planId) {
      const scenario = await selectScenario(OFFERS.find((offer) => offer.planId === planId));
      if (scenario === "cancel") {
        return null;
      }
      if (scenario === "failure") {
        throw new Error(`Payment declined: planId=${planId}`);
      }
      const expiresAt = addMonths(new Date(), MONTH_COUNTS[planId]);
      updateSubscription({ subscriptionId: randomUUID(), expiresAt, willRenew: true });
      if (scenario === "cancellationAtPeriodEnd") {
        setTimeout(cancelSubscription);
      }
      return { receipt: buildReceipt() };
    },

    restore: async () => subscription && buildReceipt(),

    onStatusChange(listener) {
      statusListeners.add(listener);
      return () => {
        statusListeners.delete(listener);
      };
    },
  };
}
