import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { extractDigits, parsePhoneNumber } from "../phoneNumbers";
import { foldText, splitWords } from "../search/normalization";

/** @typedef {import("@/adapters/contacts").DeviceContact} DeviceContact */

/**
 * Adds a phone contact to the customer form's `values` and replaces nothing. A number, e-mail or address whose field
 * is taken becomes a further contact or site.
 *
 * @param {DeviceContact} contact
 */
export function applyDeviceContact(values, contact, countryCode) {
  function distributeValues(field, entries, labeledValues, buildKey) {
    const getKey = ({ value }) => buildKey(value ?? "");
    const knownValues = [values, ...entries].map((entry) => ({ value: entry[field] }));
    const newValues = differenceBy(uniqBy(labeledValues, getKey), knownValues, getKey);
    return values[field].trim() ? [values[field], newValues] : [newValues[0]?.value ?? "", newValues.slice(1)];
  }
  const buildPhoneKey = (text) => parsePhoneNumber(text, countryCode)?.international ?? text;
  const buildEmailKey = (text) => text.trim().toLowerCase();
  const buildAddressKey = (text) => splitWords(text).join(" ");
  const phones = sortBy(contact.phones, ({ label }) => /fax/i.test(label));

  const [phone, furtherPhones] = distributeValues("phone", values.contacts, phones, buildPhoneKey);
  const [email, furtherEmails] = distributeValues("email", values.contacts, contact.emails, buildEmailKey);
  const [address, furtherAddresses] = distributeValues("address", values.sites, contact.addresses, buildAddressKey);
  const fillBlank = (field, text) => (values[field].trim() ? values[field] : (text ?? ""));

  return {
    ...values,
    name: fillBlank("name", contact.name),
    company: fillBlank("company", contact.company),
    notes: values.notes.includes(contact.note ?? "") ? values.notes : `${values.notes}\n${contact.note}`.trim(),
    phone,
    email,
    address,
    contacts: [
      ...values.contacts,
      ...furtherPhones.map(({ label, value }) => ({ label, phone: value, email: null })),
      ...furtherEmails.map(({ label, value }) => ({ label, phone: null, email: value })),
    ],
    sites: [
      ...values.sites,
      ...furtherAddresses.map(({ label, value }) => ({ label, address: value, accessNote: null })),
    ],
  };
}

/**
 * Sorted by name. A contact without a name cannot become a customer.
 *
 * @param {DeviceContact[]} contacts
 */
export function listImportableContacts(contacts) {
  return sortBy(
    contacts.filter(({ name }) => name.trim()),
    ({ name }) => foldText(name).trim(),
  );
}

/** @param {DeviceContact} contact */
export function getContactSearchText({ name, company, phones, emails }, countryCode) {
  const numbers = phones.flatMap(({ value }) => [extractDigits(value), parsePhoneNumber(value, countryCode)?.national]);
  return [name, company, ...numbers, ...emails.map(({ value }) => value)].join(" ");
}
