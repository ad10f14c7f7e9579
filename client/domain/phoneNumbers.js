/**
 * libphonenumber-js supplies only the metadata of a country, once. Its parser is too slow to run per stored number,
 * and rejects the incomplete numbers of a search query.
 */

import { getCountries, getCountryCallingCode, getExampleNumber, isSupportedCountry, Metadata } from "libphonenumber-js";
import exampleNumbers from "libphonenumber-js/mobile/examples";
import memoize from "lodash/memoize";

const NORTH_AMERICAN_CALLING_CODE = "1";
const CALLING_CODE_LENGTHS = [1, 2, 3];
const NON_DIGITS = /\D+/g;
const LEADING_PLUS = /^\D*\+/;

const countriesByCallingCode = new Map(getCountries().map((country) => [getCountryCallingCode(country), country]));

/** The digits that precede a number dialled within its country: "0" in Germany, none in Italy. */
const getTrunkPrefix = memoize((callingCode) => {
  if (callingCode === NORTH_AMERICAN_CALLING_CODE) {
    // The prefix is optional, so the national format omits it.
    return "1";
  }
  const example = getExampleNumber(countriesByCallingCode.get(callingCode), exampleNumbers);
  const digits = extractDigits(example.formatNational());
  return digits.endsWith(example.nationalNumber) ? digits.slice(0, -example.nationalNumber.length) : "0";
});

const getDiallingPlan = memoize((countryCode) => {
  if (!isSupportedCountry(countryCode)) {
    return { callingCode: "", trunkPrefix: "", exitCodePattern: /^00/ };
  }
  const metadata = new Metadata();
  metadata.selectNumberingPlan(countryCode);
  const callingCode = getCountryCallingCode(countryCode);
  const exitCodePattern = new RegExp(`^(?:${metadata.numberingPlan.IDDPrefix()}|00)`);
  return { callingCode, trunkPrefix: getTrunkPrefix(callingCode), exitCodePattern };
});

export function extractDigits(text) {
  return text.replace(NON_DIGITS, "");
}

function removePrefix(digits, prefix) {
  return digits.startsWith(prefix) ? digits.slice(prefix.length) : digits;
}

function parseInternationalDigits(digits) {
  const codeLength = CALLING_CODE_LENGTHS.find((length) => countriesByCallingCode.has(digits.slice(0, length)));
  if (!codeLength) {
    return { national: digits, international: `+${digits}`, hasCallingCode: true };
  }
  const callingCode = digits.slice(0, codeLength);
  const trunkPrefix = getTrunkPrefix(callingCode);
  // "+49 (0)171" repeats the trunk prefix, whereas the 8 of "+7 812" belongs to the area code.
  const significantDigits = removePrefix(digits.slice(codeLength), trunkPrefix.startsWith("0") ? trunkPrefix : "");
  return {
    national: trunkPrefix + significantDigits,
    international: `+${callingCode}${significantDigits}`,
    hasCallingCode: true,
  };
}

/**
 * Both forms of a number or of its first digits, such as "01713920011" and "+491713920011".
 *
 * @param {string} text
 * @param {string} countryCode The country of a number that is written without a calling code.
 * @returns {{ national: string, international: string, hasCallingCode: boolean } | null} Null if `text` has no digit.
 */
export function parsePhoneNumber(text, countryCode) {
  const digits = extractDigits(text);
  if (!digits) {
    return null;
  }
  if (LEADING_PLUS.test(text)) {
    return parseInternationalDigits(digits);
  }
  const { callingCode, trunkPrefix, exitCodePattern } = getDiallingPlan(countryCode);
  if (exitCodePattern.test(digits)) {
    return parseInternationalDigits(digits.replace(exitCodePattern, ""));
  }
  const significantDigits = removePrefix(digits, trunkPrefix);
  return {
    national: trunkPrefix + significantDigits,
    international: `+${callingCode}${significantDigits}`,
    hasCallingCode: false,
  };
}
