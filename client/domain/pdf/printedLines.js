/** The lines as the customer sees them: unless `showMargin` is set, their prices include the margin. */

import orderBy from "lodash/orderBy";
import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { divideHalfUp, PERCENT_SCALE, QUANTITY_SCALE, toScaledInteger } from "@/utils/decimal";

import { calculateLineAmount, calculateTotals } from "../documents/totals";

/** @typedef {import("@/api/schema").components["schemas"]["DocumentResponse"]} Document */

/**
 * @typedef {object} PrintedLine
 * @property {string} description
 * @property {number} quantity
 * @property {string | null} [unit]
 * @property {number} unitPrice Cents, with at most two decimals.
 * @property {number} amount Cents.
 */

const UNIT_PRICE_SCALE = 100n;
// In hundredths of a cent: a price with two, three and four decimals.
const UNIT_PRICE_STEPS = [100n, 10n, 1n];

/** Scales `amounts` to integers whose sum is `total`, by the largest remainder method. Earlier lines win ties. */
function allocateTotal(amounts, total) {
  const subtotal = BigInt(sum(amounts));
  if (subtotal === 0n) {
    return amounts;
  }
  const shares = amounts.map((amount) => {
    const product = BigInt(amount) * BigInt(total);
    return { cents: Number(product / subtotal), remainder: Number(product % subtotal) };
  });
  const unallocatedCents = total - sumBy(shares, "cents");
  const roundedUpShares = new Set(orderBy(shares, "remainder", "desc").slice(0, unallocatedCents));
  return shares.map((share) => (roundedUpShares.has(share) ? share.cents + 1 : share.cents));
}

function roundToEachStep(dividend, divisor) {
  return UNIT_PRICE_STEPS.map((step) => divideHalfUp(dividend * UNIT_PRICE_SCALE, divisor * step) * step);
}

/**
 * Customers check that quantity × unit price gives `amount`. Returns the marked-up price with the fewest decimals
 * that does, or else `amount` ÷ quantity. Above a quantity of 100, four decimals may only approximate it.
 */
function calculateUnitPrice(line, amount, marginPct) {
  const quantity = toScaledInteger(line.quantity, QUANTITY_SCALE);
  const markup = 100n * PERCENT_SCALE + toScaledInteger(marginPct, PERCENT_SCALE);
  const candidates = [
    ...roundToEachStep(BigInt(line.unitPrice) * markup, 100n * PERCENT_SCALE),
    ...roundToEachStep(BigInt(amount) * QUANTITY_SCALE, quantity),
  ];
  const matchesAmount = (price) => divideHalfUp(quantity * price, QUANTITY_SCALE * UNIT_PRICE_SCALE) === BigInt(amount);
  return Number(candidates.find(matchesAmount) ?? candidates.at(-1)) / Number(UNIT_PRICE_SCALE);
}

function buildLine(description, quantity, unit, unitPrice) {
  return { description, quantity, unit, unitPrice, amount: calculateLineAmount(quantity, unitPrice) };
}

/**
 * The amounts add up to `total`, or to `subtotal` when the margin has its own row.
 *
 * @param {Document} document
 * @returns {PrintedLine[]}
 */
export function buildPrintedLines(document) {
  const lines = [
    ...document.labourLines.map((line) => buildLine(line.description, line.hours, "h", line.rate)),
    ...document.materialLines.map((line) => buildLine(line.name, line.qty, line.unit, line.unitPrice)),
  ];
  if (document.showMargin) {
    return lines;
  }
  const amountsBeforeMargin = lines.map((line) => line.amount);
  return allocateTotal(amountsBeforeMargin, calculateTotals(document).total).map((amount, index) => ({
    ...lines[index],
    unitPrice: calculateUnitPrice(lines[index], amount, document.marginPct),
    amount,
  }));
}
