import uniq from "lodash/uniq";

import { formatTruncatedList } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

export const FIELD_LABELS_BY_GROUP = {
  Customer: {
    name: "Name",
    firstName: "First name",
    middleName: "Middle name",
    lastName: "Last name",
    company: "Company",
    phone: "Phone",
    email: "E-mail",
  },
  Address: {
    address: "Address",
    street: "Street",
    postalCode: "Postcode",
    city: "Town",
    region: "Region",
    country: "Country",
  },
  Other: { notes: "Notes", tags: "Tags", vatId: "VAT ID" },
  "Further contacts and sites": {
    contactName: "Contact's name",
    contactPhone: "Contact's phone",
    contactEmail: "Contact's e-mail",
    siteLabel: "Site name",
    siteAddress: "Site address",
    siteAccessNote: "Access note",
  },
};

/** @type {Record<Schemas["ImportColumn"]["field"], string>} */
export const FIELD_LABELS = Object.assign({ unused: "Don't import" }, ...Object.values(FIELD_LABELS_BY_GROUP));

const NAME_FIELDS = ["name", "firstName", "lastName", "company"];
const VCARD_PROPERTY_LABELS = {
  ANNIVERSARY: "Anniversary",
  BDAY: "Birthday",
  IMPP: "Messaging",
  NICKNAME: "Nickname",
  PHOTO: "Photo",
  ROLE: "Role",
  TITLE: "Job title",
  URL: "Website",
  "X-ABDATE": "Dates",
  "X-ABRELATEDNAMES": "Related people",
  "X-SOCIALPROFILE": "Social profiles",
};
const MAX_NAMED_ITEM_COUNT = 12;

/** @param {Schemas["ImportColumn"]} column */
export const hasValues = (column) => column.sample !== null;

/** @param {Schemas["ImportColumn"]} column */
export const getColumnTitle = (column) => column.header ?? `Column ${column.index + 1}`;

/** False for vCards and phone contacts, which have no `columns`. */
export function isNameColumnMissing(columns) {
  return columns.length > 0 && !columns.some((column) => hasValues(column) && NAME_FIELDS.includes(column.field));
}

/** "Name, Phone, E-mail" */
export function describeUsedFields(columns) {
  const usedColumns = columns.filter((column) => hasValues(column) && column.field !== "unused");
  return uniq(usedColumns.map(({ field }) => FIELD_LABELS[field])).join(", ");
}

/**
 * The content of a file that no customer receives.
 *
 * @param {Schemas["ImportPreview"]} preview
 * @returns {{ label: string, text: string }[]}
 */
export function listUnusedContent({ columns, skippedRows, unusedSheets, unusedProperties }) {
  const itemsByLabel = {
    "Columns left out": columns.filter((column) => hasValues(column) && column.field === "unused").map(getColumnTitle),
    "Sheets left out": unusedSheets,
    "Details left out": unusedProperties.map((name) => VCARD_PROPERTY_LABELS[name] ?? name),
    "Titles and footers left out": skippedRows.map(({ rowNumber, text }) => `“${text}” (row ${rowNumber})`),
  };
  return Object.entries(itemsByLabel)
    .filter(([, items]) => items.length > 0)
    .map(([label, items]) => ({ label, text: formatTruncatedList(items, MAX_NAMED_ITEM_COUNT) }));
}
