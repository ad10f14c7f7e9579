/**
 * The field schemas that forms are built from. Their limits are those of the server's `core/fields.py`.
 * Each casts a field's text to its API value, and blank text to null.
 */

import { number, object, string } from "yup";

import { isAmbiguousDecimal, isMisreadAsThousands, parseDecimal } from "@/utils/parseDecimal";

export const MAX_LINE_COUNT = 500;
export const MAX_LINE_LENGTH = 200;
export const MAX_MARGIN_PCT = 200;
export const MAX_CENTS = 999_999_999;
const MARGIN_MESSAGE = `Enter a margin from 0 to ${MAX_MARGIN_PCT}%.`;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

function buildTextSchema(maxLength) {
  return string()
    .transform((text) => text?.replaceAll("\0", "").trim() || null)
    .nullable()
    .default(null)
    .max(maxLength, ({ value }) => `Use up to ${maxLength} characters. This has ${value.length}.`);
}

export const lineSchema = buildTextSchema(MAX_LINE_LENGTH);
export const addressSchema = buildTextSchema(500);
export const noteSchema = buildTextSchema(10_000);
export const emailSchema = lineSchema.matches(EMAIL_PATTERN, "Enter a full address, like name@example.com.");
export const newPasswordSchema = string()
  .required("Choose a password.")
  .min(8, "Use at least 8 characters.")
  .max(200, "Use up to 200 characters.");

/** Text with more than `decimalPlaces` decimals is invalid: rounding it would change what the user typed. */
function buildDecimalSchema(decimalPlaces, message) {
  function castText(_, input) {
    if (typeof input !== "string") {
      return input;
    }
    if (input.trim() === "") {
      return null;
    }
    const value = parseDecimal(input);
    return Number(value.toFixed(decimalPlaces)) === value ? value : NaN;
  }
  return number().transform(castText).nullable().default(null).typeError(message);
}

function buildRangeSchema({ min, max, decimalPlaces = 2 }, message) {
  return buildDecimalSchema(decimalPlaces, message).min(min, message).max(max, message);
}

// `useForm` passes the device's `decimalSeparator` in the validation context.
const TWO_DECIMALS_TEST = {
  name: "twoDecimals",
  message: ({ originalValue }) => `Use up to two decimals, or write ${parseDecimal(originalValue)}.`,
  test: (_, { originalValue, options }) =>
    typeof originalValue !== "string" || !isMisreadAsThousands(originalValue, options.context?.decimalSeparator),
};

export const centsSchema = buildDecimalSchema(2, "Enter an amount, like 12.50.")
  .transform((amount, input) => (typeof input === "string" && amount !== null ? Math.round(amount * 100) : amount))
  .min(0, "Enter an amount of 0 or more.")
  .max(MAX_CENTS, "Enter an amount under 10 million.")
  .test(TWO_DECIMALS_TEST);
export const ownerRateSchema = object({ defaultHourlyRate: centsSchema.required("Enter your hourly rate.") });
export const hoursSchema = buildRangeSchema({ min: 0.01, max: 10_000 }, "Enter hours above 0, up to 10000.").test(
  TWO_DECIMALS_TEST,
);
export const marginSchema = buildRangeSchema({ min: 0, max: MAX_MARGIN_PCT }, MARGIN_MESSAGE).required(MARGIN_MESSAGE);
export const vatSchema = buildRangeSchema({ min: 0, max: 100 }, "Enter a VAT rate from 0 to 100%.");
export const quantitySchema = buildRangeSchema(
  { min: 0.001, max: 1_000_000, decimalPlaces: 3 },
  "Enter a quantity above 0, up to 1 million.",
).test({
  name: "unambiguous",
  message: ({ originalValue }) => `Write ${parseDecimal(originalValue)}, or ${originalValue.trim()}0 for decimals.`,
  test: (_, { originalValue }) => typeof originalValue !== "string" || !isAmbiguousDecimal(originalValue),
});
