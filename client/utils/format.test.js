import { createFormatter } from "./format";

test.each([
  ["en-GB", "€1,234,567.89"],
  ["de-DE", "1.234.567,89\u00a0€"],
])("formats money for %s", (languageTag, expected) => {
  expect(createFormatter(languageTag).formatMoney(123456789, "EUR")).toBe(expected);
});

test("a loss below half a unit has no minus sign as a whole amount", () => {
  expect(createFormatter("en-GB").formatWholeMoney(-20, "EUR")).toBe("€0");
});

test.each([
  ["en-US", "Mar 1, 2027"],
  ["de-DE", "1 Mar 2027"],
])("formats a calendar date in English for %s", (languageTag, expected) => {
  expect(createFormatter(languageTag).formatDate("2027-03-01")).toBe(expected);
});
