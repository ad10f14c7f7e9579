import pick from "lodash/pick";
import reject from "lodash/reject";
import uniqBy from "lodash/uniqBy";
import { array, object, string } from "yup";

import { addressSchema, emailSchema, lineSchema, noteSchema } from "@/domain/validation";

export const MAX_LIST_LENGTH = 200;
const TEXT_FIELDS = ["name", "company", "phone", "email", "address", "notes", "vatId"];

const isBlankEntry = (entry) => Object.values(entry).every((text) => !text?.trim());

const contactSchema = object({ label: lineSchema, phone: lineSchema, email: emailSchema });

const siteSchema = object({
  label: lineSchema,
  address: addressSchema.test({
    name: "required",
    message: "Enter the site's address.",
    test: (address, { parent }) => address !== null || isBlankEntry(parent),
  }),
  accessNote: addressSchema,
});

// Only typed text is split: an imported tag can contain a comma.
const newTagsSchema = array(string())
  .transform((tags) => (typeof tags === "string" ? splitTags(tags) : tags))
  .default([])
  .test(
    "count",
    `Use up to ${MAX_LIST_LENGTH} tags.`,
    (tags, { parent }) => parent.tags.length + tags.length <= MAX_LIST_LENGTH,
  )
  .test("length", "Use up to 200 characters for a tag.", (tags) => tags.every((tag) => lineSchema.isValidSync(tag)));

export const customerSchema = object({
  name: lineSchema.required("Enter the customer's name."),
  company: lineSchema,
  phone: lineSchema,
  email: emailSchema,
  address: addressSchema,
  notes: noteSchema,
  vatId: lineSchema,
  tags: array(string()),
  newTags: newTagsSchema,
  contacts: array(contactSchema),
  sites: array(siteSchema),
});

function splitTags(text) {
  return text
    .split(",")
    .map((tag) => lineSchema.cast(tag))
    .filter(Boolean);
}

/** The API fields for the cast form values. Blank entries are dropped here, because the schema's errors go by index. */
export function buildCustomerFields({ tags, newTags, contacts, sites, ...texts }) {
  return {
    ...texts,
    tags: uniqBy([...tags, ...newTags], (tag) => tag.toLowerCase()),
    contacts: reject(contacts, isBlankEntry),
    sites: reject(sites, isBlankEntry),
  };
}

export function pickChangedFields(values, changedValues) {
  const fieldNames = Object.keys(changedValues).map((name) => (name === "newTags" ? "tags" : name));
  return pick(buildCustomerFields(values), fieldNames);
}

/** @param {Partial<import("@/api/schema").components["schemas"]["CustomerResponse"]>} customer */
export function buildFormValues({ tags = [], contacts = [], sites = [], ...customer }) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, customer[field] ?? ""])),
    tags,
    newTags: "",
    contacts,
    sites,
  };
}
