/**
 * @typedef {{ planId: "monthly" | "yearly", price: number, currency: string }} PaidOffer `price` is in cents.
 * @typedef {PaidOffer | { planId: "trial" }} Offer
 *
 * @typedef {object} Billing A receipt is opaque text for the server's receipt verifier.
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(planId: string) => Promise<{ receipt: string | null } | null>} purchase Resolves to null if the user
 *   cancels, and rejects if the payment fails. The "trial" offer needs no payment and has no receipt.
 * @property {() => Promise<string | null>} restore Resolves to the latest receipt of the store account.
 * @property {(listener: (receipt: string) => void) => () => void} onStatusChange Reports renewals and cancellations.
 */

/**
 * Without a store integration, only the trial is on offer.
 *
 * @type {Billing}
 */
export const billing = {
  getOffers: async () => [{ planId: "trial" }],
  purchase: async () => ({ receipt: null }),
  restore: async () => null,
  onStatusChange: () => () => {},
};
