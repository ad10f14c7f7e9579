import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import upperFirst from "lodash/upperFirst";
import { Platform } from "react-native";

/**
 * @typedef {{ label: string | null, value: string }} LabeledValue
 *
 * @typedef {object} DeviceContact
 * @property {string} id
 * @property {string} name The company if the contact names no person; empty if it has neither.
 * @property {string | null} company
 * @property {LabeledValue[]} phones
 * @property {LabeledValue[]} emails
 * @property {LabeledValue[]} addresses
 * @property {string | null} note
 */

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  // On iOS, reading notes requires an entitlement that Apple grants on request.
  ...(Platform.OS === "android" ? [ContactField.NOTE] : []),
];

// Built-in labels arrive as identifiers. These are the ones that an initial capital does not turn into display text.
const LABEL_TEXTS = new Map([
  ["appleWatch", "Apple Watch"],
  ["companyMain", "Company"],
  ["faxHome", "Home fax"],
  ["faxWork", "Work fax"],
  ["iCloud", "iCloud"],
  ["iPhone", "iPhone"],
  ["otherFax", "Fax"],
  ["workMobile", "Work mobile"],
  ["workPager", "Work pager"],
]);

/** `pickContact` and `listContacts` both require the permission. */
export const contacts = {
  async requestPermission() {
    return (await requestPermissionsAsync()).granted;
  },

  /** @returns {Promise<DeviceContact | null>} */
  async pickContact() {
    const contact = await Contact.presentPicker();
    return contact ? convertContact(await contact.getDetails(FIELDS)) : null;
  },

  /** @returns {Promise<DeviceContact[]>} */
  async listContacts() {
    return (await Contact.getAllDetails(FIELDS)).map(convertContact);
  },
};

function convertContact({ id, fullName, company, phones, emails, addresses, note }) {
  return {
    id,
    name: fullName || company || "",
    company: company || null,
    phones: convertEntries(phones, (phone) => phone.number),
    emails: convertEntries(emails, (email) => email.address),
    addresses: convertEntries(addresses, formatAddress),
    note: note || null,
  };
}

function convertEntries(entries, getValue) {
  return (entries ?? [])
    .map((entry) => ({ label: formatLabel(entry.label), value: getValue(entry) }))
    .filter((entry) => entry.value);
}

function formatLabel(label) {
  return label ? (LABEL_TEXTS.get(label) ?? upperFirst(label)) : null;
}

function formatAddress({ street, postcode, city, region, country }) {
  const cityLine = [postcode, city].filter(Boolean).join(" ");
  return [street, cityLine, region, country].filter(Boolean).join("\n");
}
