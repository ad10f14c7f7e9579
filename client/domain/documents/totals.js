/** Document totals. The server's `documents/totals.py` computes the same, and both run one file of test vectors. */

import sumBy from "lodash/sumBy";

import { divideHalfUp, PERCENT_SCALE, QUANTITY_SCALE, toScaledInteger } from "@/utils/decimal";

/** @typedef {import("@/api/schema").components["schemas"]["DocumentResponse"]} Document */

/**
 * @param {number} quantity Hours or a material quantity, with at most three decimals.
 * @param {number} unitCents
 * @returns {number} Cents, rounded half up.
 */
export function calculateLineAmount(quantity, unitCents) {
  return Number(divideHalfUp(toScaledInteger(quantity, QUANTITY_SCALE) * BigInt(unitCents), QUANTITY_SCALE));
}

/** @param {Document["materialLines"]} materialLines */
export function sumMaterialAmounts(materialLines) {
  return sumBy(materialLines, (line) => calculateLineAmount(line.qty, line.unitPrice));
}

function calculatePercentage(cents, percent) {
  return Number(divideHalfUp(BigInt(cents) * toScaledInteger(percent, PERCENT_SCALE), 100n * PERCENT_SCALE));
}

/**
 * @param {Pick<Document, "labourLines" | "materialLines" | "marginPct" | "vatPct">} document
 * @returns {Pick<Document, "subtotal" | "total" | "vatAmount" | "grossTotal">} Cents.
 */
export function calculateTotals({ labourLines, materialLines, marginPct, vatPct }) {
  const labourAmount = sumBy(labourLines, (line) => calculateLineAmount(line.hours, line.rate));
  const materialAmount = sumMaterialAmounts(materialLines);
  const subtotal = labourAmount + materialAmount;
  const total = subtotal + calculatePercentage(subtotal, marginPct);
  const vatAmount = calculatePercentage(total, vatPct);
  return { subtotal, total, vatAmount, grossTotal: total + vatAmount };
}
