import { divideHalfUp, toScaledInteger } from "./decimal";

test.each([
  [1.005, 1000n, 1005n],
  [0.29, 100n, 29n],
  [999_999.999, 1000n, 999_999_999n],
])("scales %d by %d without a representation error", (value, scale, expected) => {
  expect(toScaledInteger(value, scale)).toBe(expected);
});

test.each([
  [0n, 7n, 0n],
  [24n, 10n, 2n],
  [25n, 10n, 3n],
  [4n, 3n, 1n],
  [5n, 3n, 2n],
])("rounds %d ÷ %d half up to %d", (dividend, divisor, expected) => {
  expect(divideHalfUp(dividend, divisor)).toBe(expected);
});
