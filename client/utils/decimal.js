/** Exact decimal arithmetic on scaled BigInt values, so that no floating-point error reaches an amount of money. */

export const HOURS_SCALE = 100n;
export const QUANTITY_SCALE = 1000n;
export const PERCENT_SCALE = 100n;

/**
 * Returns `value × scale` as an integer: 1.005 at scale 1000n is 1005n.
 * The rounding only removes the binary representation error of `value`.
 *
 * @param {number} value A finite number with no more decimals than `scale` has zeros.
 * @param {bigint} scale A power of ten.
 */
export function toScaledInteger(value, scale) {
  return BigInt(Math.round(value * Number(scale)));
}

/**
 * @param {bigint} dividend Zero or greater.
 * @param {bigint} divisor Greater than zero.
 */
export function divideHalfUp(dividend, divisor) {
  return (2n * dividend + divisor) / (2n * divisor);
}
