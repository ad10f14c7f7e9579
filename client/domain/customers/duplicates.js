import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { parsePhoneNumber } from "../phoneNumbers";
import { listContactValues } from "../search/customerFields";
import { collapseDigraphs, splitWords } from "../search/normalization";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */
/** @typedef {import("../search/searchIndex").SearchIndex} SearchIndex */
/** @typedef {"phone" | "email" | "name"} Reason */

// Two people can have one name, so it is the weakest reason. Any two reasons outweigh a single one.
const REASON_WEIGHTS = { phone: 3, email: 3, name: 2 };
const REASONS = Object.keys(REASON_WEIGHTS);
// Shorter values are placeholders or extensions.
const MIN_PHONE_DIGIT_COUNT = 6;

const keysByEntry = new WeakMap();
const getDuplicateIndex = memoizeByIdentity(() => ({
  groups: Object.fromEntries(REASONS.map((reason) => [reason, new Map()])),
  indexedCount: 0,
}));

/** For each reason, the normalised values that make two customers duplicates. */
function buildKeys(customer, countryCode) {
  const nameWords = splitWords(customer.name ?? "").map(collapseDigraphs);
  return {
    phone: listContactValues(customer, "phone")
      .map((phone) => parsePhoneNumber(phone, countryCode))
      .filter((phoneNumber) => phoneNumber && phoneNumber.national.length >= MIN_PHONE_DIGIT_COUNT)
      .map((phoneNumber) => phoneNumber.international),
    email: listContactValues(customer, "email")
      .map((email) => email.trim().toLowerCase())
      .filter(Boolean),
    name: nameWords.length > 0 ? [nameWords.sort().join(" ")] : [],
  };
}

function getEntryKeys(entry, countryCode) {
  if (!keysByEntry.has(entry)) {
    keysByEntry.set(entry, buildKeys(entry.customer, countryCode));
  }
  return keysByEntry.get(entry);
}

function addMember(groups, member) {
  for (const reason of REASONS) {
    for (const key of member.keys[reason]) {
      const group = groups[reason].get(key);
      if (!group) {
        groups[reason].set(key, [member]);
      } else if (group.at(-1) !== member) {
        group.push(member);
      }
    }
  }
}

/**
 * Indexes the next `batchSize` customers. The first lookup does whatever remains, which blocks for over a second at
 * 10,000 customers.
 *
 * @param {SearchIndex} searchIndex
 * @returns {boolean} Whether every customer is indexed.
 */
export function prepareDuplicateIndex(searchIndex, batchSize = Infinity) {
  const { entries, countryCode } = searchIndex;
  const duplicateIndex = getDuplicateIndex(searchIndex);
  const batch = entries.slice(duplicateIndex.indexedCount, duplicateIndex.indexedCount + batchSize);
  for (const entry of batch) {
    addMember(duplicateIndex.groups, { customer: entry.customer, keys: getEntryKeys(entry, countryCode) });
  }
  duplicateIndex.indexedCount += batch.length;
  return duplicateIndex.indexedCount === entries.length;
}

/** For each reason, a map from a key to the `{ customer, keys }` members that have it, in name order. */
function getGroups(searchIndex) {
  prepareDuplicateIndex(searchIndex);
  return getDuplicateIndex(searchIndex).groups;
}

/**
 * For each of a form's `values`, a customer other than `values.id` that already has it.
 *
 * @param {SearchIndex} searchIndex
 * @param {{ id?: string, name?: string, phone?: string | null, email?: string | null }} values
 * @returns {Record<Reason, Customer | undefined>}
 */
export function findDuplicates(searchIndex, { id, name, phone, email }) {
  const keys = buildKeys({ name, phone, email }, searchIndex.countryCode);
  const findCustomer = (reason) => {
    const members = keys[reason].flatMap((key) => getGroups(searchIndex)[reason].get(key) ?? []);
    return members.find((member) => member.customer.id !== id)?.customer;
  };
  return { name: findCustomer("name"), phone: findCustomer("phone"), email: findCustomer("email") };
}

function createPair(first, second) {
  const reasons = REASONS.filter((reason) => first.keys[reason].some((key) => second.keys[reason].includes(key)));
  const id = [first.customer.id, second.customer.id].sort().join();
  return { id, customers: [first.customer, second.customer], reasons };
}

/**
 * Probable duplicates, strongest first. Of the customers that share a value, each is paired only with the next by
 * name, so n of them give n - 1 pairs and the remaining ones become adjacent as pairs are merged.
 *
 * @param {SearchIndex} searchIndex
 * @returns {{ id: string, customers: [Customer, Customer], reasons: Reason[] }[]} An `id` outlasts a change of name.
 */
export function listDuplicatePairs(searchIndex) {
  const pairsById = new Map();
  for (const groups of Object.values(getGroups(searchIndex))) {
    for (const group of groups.values()) {
      for (let index = 1; index < group.length; index++) {
        const pair = createPair(group[index - 1], group[index]);
        pairsById.set(pair.id, pair);
      }
    }
  }
  const getStrength = (pair) => sumBy(pair.reasons, (reason) => REASON_WEIGHTS[reason]);
  return orderBy(Array.from(pairsById.values()), getStrength, "desc");
}
