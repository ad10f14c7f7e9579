import { parseQuery } from "./query";
import { prepareSearchIndex } from "./searchIndex";

/** Whether every match of `term` is also a match of `otherTerm`. */
function impliesTerm(term, otherTerm) {
  const { text, internationalPrefix } = otherTerm;
  const impliesPrefix =
    term.internationalPrefix === null ||
    (internationalPrefix !== null && term.internationalPrefix.startsWith(internationalPrefix));
  return impliesPrefix && term.text.includes(text);
}

function impliesAllTerms(terms, otherTerms) {
  return otherTerms.every((otherTerm) => terms.some((term) => impliesTerm(term, otherTerm)));
}

function scanPhoneNumbers(candidates, [{ text, internationalPrefix }]) {
  const canBeNational = !text.startsWith("+");
  const entries = candidates.filter(
    (entry) =>
      (internationalPrefix && entry.internationalNumbers.includes(internationalPrefix)) ||
      (canBeNational && entry.searchText.includes(text, entry.phoneOffset)),
  );
  return { entries, customers: entries.map((entry) => entry.customer) };
}

/** Filters and ranks in one pass with one `indexOf` per term: on Hermes, calls cost more than the scanning itself. */
function scanAllFields(candidates, terms) {
  const primaryMatches = [];
  const secondaryMatches = [];
  const entries = candidates.filter((entry) => {
    let group = primaryMatches;
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      const { text, internationalPrefix } = terms[termIndex];
      const offset = entry.searchText.indexOf(text);
      if (offset < 0 && !(internationalPrefix && entry.internationalNumbers.includes(internationalPrefix))) {
        return false;
      }
      if (offset < 0 || offset >= entry.secondaryOffset) {
        group = secondaryMatches;
      }
    }
    // Avoids a call to `push`, which is a tenth of this scan on Hermes.
    group[group.length] = entry.customer;
    return true;
  });
  return { entries, customers: primaryMatches.concat(secondaryMatches) };
}

/** Terms that extend the previous ones rescan only their matches; equivalent terms, as after a space, scan nothing. */
function findMatches(searchIndex, terms, scanEntries) {
  const previousScan = searchIndex.previousScans.get(scanEntries);
  const canNarrow = previousScan && impliesAllTerms(terms, previousScan.terms);
  if (canNarrow && impliesAllTerms(previousScan.terms, terms)) {
    return previousScan.customers;
  }
  const { entries, customers } = scanEntries(canNarrow ? previousScan.entries : searchIndex.entries, terms);
  searchIndex.previousScans.set(scanEntries, { terms, entries, customers });
  return customers;
}

/**
 * The customers that match every word of `query`: those matched by name and company alone, then the others, each group
 * sorted by name. A query that reads as a phone number searches the other fields only if no phone number matches.
 *
 * @param {import("./searchIndex").SearchIndex} searchIndex
 * @param {string} query
 * @returns {import("@/api/schema").components["schemas"]["CustomerResponse"][]}
 */
export function searchCustomers(searchIndex, query) {
  const { terms, phoneTerm } = parseQuery(query, searchIndex.countryCode);
  if (terms.length === 0) {
    return searchIndex.customers;
  }
  prepareSearchIndex(searchIndex);
  const phoneMatches = phoneTerm ? findMatches(searchIndex, [phoneTerm], scanPhoneNumbers) : [];
  return phoneMatches.length > 0 ? phoneMatches : findMatches(searchIndex, terms, scanAllFields);
}
