import orderBy from "lodash/orderBy";

import { joinDetails, joinLines } from "@/utils/text";

import { listSecondaryTexts } from "./customerFields";
import { findPhoneRange, findWordRange, mergeRanges } from "./highlightRanges";
import { parseQuery } from "./query";

/** @typedef {import("./highlightRanges").Range} Range */

/** In a field match, `termRanges[i]` is the range of `terms[i]` in `text`, or null. */
function matchTextField(text, terms) {
  return { text, termRanges: terms.map((term) => findWordRange(text, term.word)) };
}

function matchPhoneFields(customer, terms, countryCode) {
  const phoneOwners = [customer, ...(customer.contacts ?? [])].filter(({ phone }) => phone);
  return phoneOwners.map(({ label, phone }) => {
    const text = joinDetails(label, phone);
    const phoneOffset = text.length - phone.length;
    const ranges = terms.map((term) => findPhoneRange(phone, term, countryCode));
    return { text, termRanges: ranges.map((range) => range && range.map((offset) => phoneOffset + offset)) };
  });
}

function countMatchedTerms({ termRanges }) {
  return termRanges.filter(Boolean).length;
}

/** The field with the most terms that the name lacks, then with the most terms; the earlier field wins a tie. */
function selectDetailMatch(fieldMatches, nameMatch) {
  const countAddedTerms = ({ termRanges }) =>
    termRanges.filter((range, termIndex) => range && !nameMatch.termRanges[termIndex]).length;
  const candidates = fieldMatches.filter((fieldMatch) => countAddedTerms(fieldMatch) > 0);
  return orderBy(candidates, [countAddedTerms, countMatchedTerms], ["desc", "desc"])[0];
}

function createDetail({ text, termRanges }) {
  const ranges = mergeRanges(termRanges);
  return ranges.length > 0 ? { text, ranges } : null;
}

/**
 * What a result row highlights. `detail` is the field that explains the words missing from the name, otherwise the
 * company if it matches too, otherwise null.
 *
 * @param {import("@/api/schema").components["schemas"]["CustomerResponse"]} customer
 * @param {string} query
 * @returns {{ nameRanges: Range[], detail: { text: string, ranges: Range[] } | null }}
 */
export function describeMatch(customer, query, { countryCode }) {
  const { terms, phoneTerm } = parseQuery(query, countryCode);
  const phoneDetail = phoneTerm && matchPhoneFields(customer, [phoneTerm], countryCode).map(createDetail).find(Boolean);
  if (phoneDetail) {
    return { nameRanges: [], detail: phoneDetail };
  }
  const nameMatch = matchTextField(customer.name, terms);
  const companyMatch = matchTextField(customer.company ?? "", terms);
  const fieldMatches = [
    companyMatch,
    ...listSecondaryTexts(customer).map((text) => matchTextField(joinLines(text), terms)),
    ...matchPhoneFields(customer, terms, countryCode),
  ];
  return {
    nameRanges: mergeRanges(nameMatch.termRanges),
    detail: createDetail(selectDetailMatch(fieldMatches, nameMatch) ?? companyMatch),
  };
}
