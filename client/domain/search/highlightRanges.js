import { parsePhoneNumber } from "../phoneNumbers";
import { buildWordPattern, foldText } from "./normalization";

/** @typedef {[start: number, end: number]} Range Half-open, in UTF-16 code units of the original text. */

const CHARACTER_WITH_MARKS = /[^]\p{Mn}*/gu;

/**
 * The occurrence of `foldedWord` to highlight in `text`: the first that starts a word, otherwise the first.
 *
 * @returns {Range | null}
 */
export function findWordRange(text, foldedWord) {
  const foldedText = foldText(text);
  const matches = Array.from(foldedText.matchAll(buildWordPattern(foldedWord)));
  const match = matches.find(({ index }) => index === 0 || foldedText[index - 1] === " ") ?? matches[0];
  if (!match) {
    return null;
  }
  // One range per code unit of `foldedText`: "ß" contributes two, and punctuation none.
  const sourceRanges = Array.from(text.matchAll(CHARACTER_WITH_MARKS)).flatMap(({ 0: character, index }) =>
    Array(foldText(character).length).fill([index, index + character.length]),
  );
  return [sourceRanges[match.index][0], sourceRanges[match.index + match[0].length - 1][1]];
}

/**
 * The digits of `phone` that `term` matches. All forms of a number end alike, so offsets count from the last digit.
 *
 * @param {string} phone
 * @param {import("./query").Term} term
 * @returns {Range | null}
 */
export function findPhoneRange(phone, { text, internationalPrefix }, countryCode) {
  const phoneNumber = parsePhoneNumber(phone, countryCode);
  if (!phoneNumber) {
    return null;
  }
  const { national, international } = phoneNumber;
  const digitOffsets = Array.from(phone.matchAll(/\d/g), (match) => match.index);
  const getSourceOffset = (form, index) => digitOffsets.at(index - form.length) ?? digitOffsets[0];

  const startIndex = national.indexOf(text);
  if (startIndex >= 0) {
    const start = startIndex === 0 ? 0 : getSourceOffset(national, startIndex);
    return [start, getSourceOffset(national, startIndex + text.length - 1) + 1];
  }
  if (internationalPrefix !== null && international.startsWith(internationalPrefix)) {
    return [0, getSourceOffset(international, internationalPrefix.length - 1) + 1];
  }
  return null;
}

/**
 * Sorts `ranges`, drops the nulls and joins those that overlap or touch.
 *
 * @param {(Range | null)[]} ranges
 * @returns {Range[]}
 */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const [start, end] of ranges.filter(Boolean).sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange[1]) {
      lastRange[1] = Math.max(lastRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}
