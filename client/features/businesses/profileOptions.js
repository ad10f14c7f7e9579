/**
 * The choices of the profile's pickers. Hermes has neither `Intl.DisplayNames` nor `Intl.supportedValuesOf`, so
 * `countries.json` lists each ISO 3166 country with its English CLDR name and its IANA time zones.
 */

import sortBy from "lodash/sortBy";

import COUNTRIES from "./countries.json";

/** @typedef {{ id: string, label: string, subtitle?: string }} ProfileOption */

/** @type {Record<import("@/api/schema").components["schemas"]["BusinessResponse"]["currency"], string>} */
const CURRENCY_NAMES = {
  EUR: "Euro",
  GBP: "British pound",
  CHF: "Swiss franc",
  USD: "US dollar",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  SEK: "Swedish krona",
  NOK: "Norwegian krone",
  DKK: "Danish krone",
  PLN: "Polish zloty",
  CZK: "Czech koruna",
  RON: "Romanian leu",
  ZAR: "South African rand",
};

/** @type {ProfileOption[]} */
export const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([id, name]) => ({ id, label: `${name} (${id})` }));

/** @type {ProfileOption[]} */
export const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({ id: code, label: name }));

/** @type {ProfileOption[]} */
export const TIME_ZONE_OPTIONS = sortBy(
  COUNTRIES.flatMap(({ name, timeZones }) =>
    timeZones.map((id) => ({ id, label: id.split("/").at(-1).replaceAll("_", " "), subtitle: name })),
  ),
  "label",
);
