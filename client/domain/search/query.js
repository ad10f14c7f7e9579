import { extractDigits, parsePhoneNumber } from "../phoneNumbers";
import { collapseDigraphs, splitWords } from "./normalization";

/**
 * A term matches if `text` occurs at any position, or if a phone number starts with `internationalPrefix`. The latter
 * is anchored so that "917" does not find every number that starts with +49 17.
 *
 * @typedef {object} Term
 * @property {string} word Folded, with its digraphs as typed.
 * @property {string} text
 * @property {string | null} internationalPrefix
 */

// A number copied from a phone's contacts can contain typographic dashes and invisible direction marks.
const PHONE_CHARACTERS = /^[\d\s+()./\p{Pd}\p{Cf}]+$/u;

function parsePhoneQuery(text, countryCode) {
  return PHONE_CHARACTERS.test(text) ? parsePhoneNumber(text, countryCode) : null;
}

function createPhoneTerm(input, { international, hasCallingCode }) {
  const digits = extractDigits(input);
  const text = hasCallingCode && input.includes("+") ? international : digits;
  if (hasCallingCode) {
    return { word: digits, text, internationalPrefix: international };
  }
  // "49171" can be an international number without its plus sign. No calling code starts with 0.
  return { word: digits, text, internationalPrefix: digits.startsWith("0") ? null : `+${digits}` };
}

function parseToken(token, countryCode) {
  const phoneNumber = parsePhoneQuery(token, countryCode);
  if (phoneNumber?.hasCallingCode) {
    return [createPhoneTerm(token, phoneNumber)];
  }
  return splitWords(token).map((word) => ({ word, text: collapseDigraphs(word), internationalPrefix: null }));
}

/**
 * @returns {{ terms: Term[], phoneTerm: Term | null }} One term per word. `phoneTerm` is all of `query` as one number,
 *   if it has only digits and phone punctuation.
 */
export function parseQuery(query, countryCode) {
  const phoneNumber = parsePhoneQuery(query, countryCode);
  return {
    terms: query.split(/\s+/).flatMap((token) => parseToken(token, countryCode)),
    phoneTerm: phoneNumber && createPhoneTerm(query, phoneNumber),
  };
}
