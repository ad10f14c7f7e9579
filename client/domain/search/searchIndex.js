import { parsePhoneNumber } from "../phoneNumbers";
import { listContactValues, listSecondaryTexts } from "./customerFields";
import { buildSearchText, foldText } from "./normalization";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */

/**
 * @typedef {object} IndexEntry
 * @property {Customer} customer
 * @property {string} nameKey The sort key.
 * @property {string | null} searchText Name and company, the other texts, then the phone numbers in national form.
 *   Null until the entry is prepared.
 * @property {number} secondaryOffset The start of the other texts in `searchText`.
 * @property {number} phoneOffset The start of the phone numbers in `searchText`.
 * @property {string} internationalNumbers The phone numbers, each starting with "+".
 */

/**
 * @typedef {object} SearchIndex
 * @property {Customer[]} customers Sorted by name.
 * @property {string} countryCode
 * @property {IndexEntry[]} entries In the order of `customers`.
 * @property {number} preparedCount The number of leading `entries` known to have their search texts.
 * @property {Map<Function, object>} previousScans The latest matches, which `searchCustomers` narrows as a query grows.
 */

const OTHER_SECTION_LETTER = "#";
// Sorts after "z".
const OTHER_SECTION_KEY_PREFIX = "~";

function getNameKey(customer) {
  const foldedName = foldText(customer.name).trim();
  return foldedName[0] >= "a" && foldedName[0] <= "z" ? foldedName : OTHER_SECTION_KEY_PREFIX + foldedName;
}

/** @param {Customer} customer */
export function getSectionLetter(customer) {
  const initial = getNameKey(customer)[0];
  return initial === OTHER_SECTION_KEY_PREFIX ? OTHER_SECTION_LETTER : initial.toUpperCase();
}

/** @returns {IndexEntry} */
function createEntry(customer) {
  const nameKey = getNameKey(customer);
  return { customer, nameKey, searchText: null, secondaryOffset: 0, phoneOffset: 0, internationalNumbers: "" };
}

function compareEntries(first, second) {
  if (first.nameKey === second.nameKey) {
    return first.customer.id < second.customer.id ? -1 : 1;
  }
  return first.nameKey < second.nameKey ? -1 : 1;
}

function mergeSortedEntries(keptEntries, addedEntries) {
  const entries = [];
  let addedIndex = 0;
  for (const keptEntry of keptEntries) {
    while (addedIndex < addedEntries.length && compareEntries(addedEntries[addedIndex], keptEntry) < 0) {
      entries.push(addedEntries[addedIndex++]);
    }
    entries.push(keptEntry);
  }
  return entries.concat(addedEntries.slice(addedIndex));
}

function createIndex(entries, countryCode) {
  const customers = entries.map((entry) => entry.customer);
  return { customers, countryCode, entries, preparedCount: 0, previousScans: new Map() };
}

/**
 * Only sorts, so that the list can render at once. `prepareSearchIndex` computes the search texts.
 *
 * @param {Customer[]} customers
 * @returns {SearchIndex}
 */
export function buildSearchIndex(customers, { countryCode }) {
  return createIndex(customers.map(createEntry).sort(compareEntries), countryCode);
}

/**
 * Returns a new index that reuses the entry of each unchanged customer. `searchIndex` stays valid.
 *
 * @param {SearchIndex} searchIndex
 * @param {import("../RecordMap").RecordDiff} diff
 * @returns {SearchIndex}
 */
export function updateSearchIndex(searchIndex, { addedRecords, removedRecords }) {
  const keptEntries = searchIndex.entries.filter((entry) => !removedRecords.has(entry.customer));
  const addedEntries = addedRecords.map(createEntry).sort(compareEntries);
  return createIndex(mergeSortedEntries(keptEntries, addedEntries), searchIndex.countryCode);
}

function prepareEntry(entry, countryCode) {
  const { customer } = entry;
  let searchText = buildSearchText(`${customer.name} ${customer.company ?? ""}`);
  entry.secondaryOffset = searchText.length;
  searchText += ` ${buildSearchText(listSecondaryTexts(customer).join(" "))}`;
  entry.phoneOffset = searchText.length;
  for (const phone of listContactValues(customer, "phone")) {
    const phoneNumber = parsePhoneNumber(phone, countryCode);
    if (phoneNumber) {
      searchText += ` ${phoneNumber.national}`;
      entry.internationalNumbers += phoneNumber.international;
    }
  }
  entry.searchText = searchText;
}

/**
 * Computes the missing search texts of the next `batchSize` entries. The first search does whatever remains, so
 * calling this in idle time only makes that keystroke faster.
 *
 * @param {SearchIndex} searchIndex
 * @returns {boolean} Whether every entry is prepared.
 */
export function prepareSearchIndex(searchIndex, batchSize = Infinity) {
  const { entries, countryCode, preparedCount } = searchIndex;
  const batch = entries.slice(preparedCount, preparedCount + batchSize);
  for (const entry of batch) {
    if (entry.searchText === null) {
      prepareEntry(entry, countryCode);
    }
  }
  searchIndex.preparedCount += batch.length;
  return searchIndex.preparedCount === entries.length;
}
