import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { parsePhoneNumber } from "./phoneNumbers";
import { listContactValues } from "./search/customerFields";
import { collapseDigraphs, splitWords } from "./search/normalization";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */
/** @typedef {import("./search/searchIndex").SearchIndex} SearchIndex */
/** @typedef {"phone" | "email" | "name"} Reason */

// Two people can have one name, so it is the weakest reason. Any two reasons outweigh a single one.
const REASON_WEIGHTS = { phone: 3, email: 3, name: 2 };
const REASONS = Object.keys(REASON_WEIGHTS);
// Shorter values are placeholders or extensions.
const MIN_PHONE_DIGIT_COUNT = 6;

const keysByEntry = new WeakMap();
const groupsByIndex = new WeakMap();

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

function groupMembersByKey(members, reason) {
  const groups = new Map();
  for (const member of members) {
    for (const key of member.keys[reason]) {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [member]);
      } else if (group.at(-1) !== member) {
        group.push(member);
      }
    }
  }
  return groups;
}

/** For each reason, a map from a key to the `{ customer, keys }` members that have it, in name order. */
function getGroups(searchIndex) {
  if (!groupsByIndex.has(searchIndex)) {
    const { entries, countryCode } = searchIndex;
    const members = entries.map((entry) => ({ customer: entry.customer, keys: getEntryKeys(entry, countryCode) }));
    const groups = Object.fromEntries(REASONS.map((reason) => [reason, groupMembersByKey(members, reason)]));
    groupsByIndex.set(searchIndex, groups);
  }
  return groupsByIndex.get(searchIndex);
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
  return { customers: [first.customer, second.customer], reasons };
}

/**
 * Probable duplicates, strongest first. Of the customers that share a value, each is paired only with the next by
 * name, so n of them give n - 1 pairs and the remaining ones become adjacent as pairs are merged.
 *
 * @param {SearchIndex} searchIndex
 * @returns {{ customers: [Customer, Customer], reasons: Reason[] }[]}
 */
export function listDuplicatePairs(searchIndex) {
  const pairsByIds = new Map();
  for (const groups of Object.values(getGroups(searchIndex))) {
    for (const group of groups.values()) {
      for (let index = 1; index < group.length; index++) {
        const pair = createPair(group[index - 1], group[index]);
        pairsByIds.set(pair.customers.map((customer) => customer.id).join(), pair);
      }
    }
  }
  const getStrength = (pair) => sumBy(pair.reasons, (reason) => REASON_WEIGHTS[reason]);
  return orderBy(Array.from(pairsByIds.values()), getStrength, "desc");
}
