import { getCountries, getExampleNumber } from "libphonenumber-js";
import exampleNumbers from "libphonenumber-js/mobile/examples";

import { parsePhoneNumber } from "./phoneNumbers";

test.each([
  ["0171 3920011", "DE", "01713920011", "+491713920011"],
  ["0049 171 3920011", "DE", "01713920011", "+491713920011"],
  ["Tel. (+49) (0)171 3920011", "DE", "01713920011", "+491713920011"],
  ["+39 06 698 1234", "DE", "066981234", "+39066981234"],
  ["+7 812 123 45 67", "DE", "88121234567", "+78121234567"],
  ["(212) 555-0100", "US", "12125550100", "+12125550100"],
  ["1-212-555-0100", "US", "12125550100", "+12125550100"],
  ["011 49 171 3920011", "US", "01713920011", "+491713920011"],
  ["+49 171", "AQ", "0171", "+49171"],
  ["+4", "DE", "4", "+4"],
])("reads %j in %s as %s and %s", (text, countryCode, national, international) => {
  expect(parsePhoneNumber(text, countryCode)).toMatchObject({ national, international });
});

test("returns null for text without a digit", () => {
  expect(parsePhoneNumber("n/a", "DE")).toBeNull();
});

test("converts the national mobile format of every country but Argentina, which inserts digits", () => {
  const mismatchedCountries = getCountries().filter((country) => {
    const example = getExampleNumber(country, exampleNumbers);
    return parsePhoneNumber(example.formatNational(), country).international !== example.number;
  });

  expect(mismatchedCountries).toEqual(["AR"]);
});
