/** A staff member's view of a customer has only a name, company and phone, so every other field is optional. */

import { joinDetails } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */

/**
 * The customer's own value of `field`, then those of its contacts.
 *
 * @param {Customer} customer
 * @param {"phone" | "email"} field
 */
export function listContactValues(customer, field) {
  const { contacts = [] } = customer;
  return [customer[field]].concat(contacts.map((contact) => contact[field])).filter(Boolean);
}

/**
 * The searchable texts other than name, company and phone numbers.
 *
 * @param {Customer} customer
 */
export function listSecondaryTexts({ email, address, sites = [], contacts = [], tags = [] }) {
  const siteTexts = sites.map((site) => joinDetails(site.label, site.address));
  const contactTexts = contacts.map((contact) => joinDetails(contact.label, contact.email));
  return [address, email].concat(siteTexts, contactTexts, tags).filter(Boolean);
}
