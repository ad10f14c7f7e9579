const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// One separator between groups of three digits, then optionally a different one before the decimals.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// Arabic-Indic, Persian, Devanagari and Bengali. A phone's number pad types the digits of its locale.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const ARABIC_DECIMAL_SEPARATOR = "\u066b";

function convertDigitToAscii(character) {
  const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => character.codePointAt(0) - zeroCodePoint);
  return offsets.find((offset) => offset >= 0 && offset <= 9) ?? character;
}

function normalizeNumberText(text) {
  return text.trim().replace(ARABIC_DECIMAL_SEPARATOR, ".").replace(/\D/g, convertDigitToAscii);
}

/** Reads "12,50", "12.50", "1.234,56" and "1,234.56". "1,200" is 1200. Returns NaN for other text. */
export function parseDecimal(text) {
  const asciiText = normalizeNumberText(text);
  const unsignedText = asciiText.replace(/^-/, "");
  const match = unsignedText.match(GROUPED_PATTERN) ?? unsignedText.match(PLAIN_PATTERN);
  if (!match || !/\d/.test(unsignedText)) {
    return NaN;
  }
  const magnitude = Number(`0${match[1].replace(/\D/g, "")}.${match.at(-1) ?? ""}`);
  return asciiText === unsignedText ? magnitude : -magnitude;
}

/** True for text such as "1.250", which is 1250 or 1.25 in a field that allows three decimals. */
export function isAmbiguousDecimal(text) {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(normalizeNumberText(text));
}

/** True if `parseDecimal` would read `decimalSeparator` in `text` as a thousands separator. */
export function isMisreadAsThousands(text, decimalSeparator) {
  return isAmbiguousDecimal(text) && normalizeNumberText(text).includes(decimalSeparator);
}
