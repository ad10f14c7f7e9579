import uniqBy from "lodash/uniqBy";
import { array, object, string } from "yup";

import { addressSchema, emailSchema, lineSchema, noteSchema } from "@/domain/validation";

export const MAX_LIST_LENGTH = 200;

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

const tagsSchema = array(string())
  .transform((tags) => (typeof tags === "string" ? splitTags(tags) : tags))
  .default([])
  .max(MAX_LIST_LENGTH, `Use up to ${MAX_LIST_LENGTH} tags.`)
  .test("length", "Use up to 200 characters for a tag.", (tags) => tags.every((tag) => lineSchema.isValidSync(tag)));

export const customerSchema = object({
  name: lineSchema.required("Enter the customer's name."),
  company: lineSchema,
  phone: lineSchema,
  email: emailSchema,
  address: addressSchema,
  notes: noteSchema,
  vatId: lineSchema,
  tags: tagsSchema,
  contacts: array(contactSchema),
  sites: array(siteSchema),
});

export function splitTags(text) {
  const tags = text.split(",").map((tag) => lineSchema.cast(tag));
  return uniqBy(tags.filter(Boolean), (tag) => tag.toLowerCase());
}

/** Drops the contacts and sites that were added and left empty. Not part of the schema, whose errors go by index. */
export function omitBlankEntries(values) {
  const lists = ["contacts", "sites"].filter((name) => name in values);
  return {
    ...values,
    ...Object.fromEntries(lists.map((name) => [name, values[name].filter((entry) => !isBlankEntry(entry))])),
  };
}

/** @param {Partial<import("@/api/schema").components["schemas"]["CustomerResponse"]>} customer */
export function buildFormValues({
  name,
  company,
  phone,
  email,
  address,
  notes,
  vatId,
  tags = [],
  contacts = [],
  sites = [],
}) {
  const texts = Object.entries({ name, company, phone, email, address, notes, vatId });
  return {
    ...Object.fromEntries(texts.map(([field, text]) => [field, text ?? ""])),
    tags: tags.join(", "),
    contacts,
    sites,
  };
}

/** Puts the text of a search without matches into the field that it looks like. */
export function parseSearchQuery(query = "") {
  if (query.includes("@")) {
    return { email: query };
  }
  if (/^[\d\s()+/-]+$/.test(query)) {
    return { phone: query };
  }
  return { name: query.replace(/(^|[\s-])\p{Ll}/gu, (initial) => initial.toUpperCase()) };
}
