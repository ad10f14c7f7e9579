const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// One separator between groups of three digits, then optionally a different one before the decimals.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Reads "12,50", "12.50", "1.234,56" and "1,234.56". "1,200" is 1200. Returns NaN for other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^-/, "");
  const match = unsignedText.match(GROUPED_PATTERN) ?? unsignedText.match(PLAIN_PATTERN);
  if (!match || !/\d/.test(unsignedText)) {
    return NaN;
  }
  const magnitude = Number(`0${match[1].replace(/\D/g, "")}.${match.at(-1) ?? ""}`);
  return trimmedText === unsignedText ? magnitude : -magnitude;
}

/** True for text such as "1.250", which is 1250 or 1.25 in a field that allows three decimals. */
export function isAmbiguousDecimal(text) {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
}
