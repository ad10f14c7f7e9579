import { parseQuery } from "./query";
import { prepareSearchIndex } from "./searchIndex";

/** Whether every match of `term` is also a match of `previousTerm`. */
function impliesTerm(term, previousTerm) {
  const { text, internationalPrefix } = previousTerm;
  const impliesPrefix =
    term.internationalPrefix === null ||
    (internationalPrefix !== null && term.internationalPrefix.startsWith(internationalPrefix));
  return impliesPrefix && term.text.includes(text);
}

function filterEntries(entries, field, { text, internationalPrefix }) {
  return entries.filter(
    (entry) =>
      entry[field].includes(text) ||
      (internationalPrefix !== null && entry.internationalNumbers.includes(internationalPrefix)),
  );
}

/** The entries whose `field` matches all `terms`. A query that extends the previous one rescans only its matches. */
function scanEntries(searchIndex, field, terms) {
  const previousScan = searchIndex.previousScans[field];
  const canNarrow = previousScan?.terms.every((previousTerm) => terms.some((term) => impliesTerm(term, previousTerm)));
  const baseScan = canNarrow ? previousScan : { terms: [], entries: searchIndex.entries };
  const entries = terms
    .filter((term) => !baseScan.terms.some((baseTerm) => impliesTerm(baseTerm, term)))
    .reduce((candidates, term) => filterEntries(candidates, field, term), baseScan.entries);
  searchIndex.previousScans[field] = { terms, entries };
  return entries;
}

function rankCustomers(entries, terms) {
  const primaryMatches = [];
  const secondaryMatches = [];
  for (const { customer, primaryText } of entries) {
    const isPrimaryMatch = terms.every((term) => primaryText.includes(term.text));
    (isPrimaryMatch ? primaryMatches : secondaryMatches).push(customer);
  }
  return primaryMatches.concat(secondaryMatches);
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
  const phoneMatches = phoneTerm ? scanEntries(searchIndex, "nationalNumbers", [phoneTerm]) : [];
  if (phoneMatches.length > 0) {
    return phoneMatches.map((entry) => entry.customer);
  }
  return rankCustomers(scanEntries(searchIndex, "fullText", terms), terms);
}
