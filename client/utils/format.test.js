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

test.each(["ar-EG", "fa-IR", "bn-BD", "mr-IN"])("prefills a field with ASCII digits for %s", (languageTag) => {
  expect(createFormatter(languageTag).formatInputMoney(1250)).toBe("12.50");
});

test.each([
  ["en-GB", "."],
  ["de-DE", ","],
])("the decimal separator of %s is %j", (languageTag, expected) => {
  expect(createFormatter(languageTag).decimalSeparator).toBe(expected);
});

test.each([
  ["en-US", true, /^14:00$/],
  ["de-DE", false, /^2:00\sPM$/],
  ["en-US", null, /^2:00\sPM$/],
])("formats a time for %s with uses24hourClock=%j", (languageTag, uses24hourClock, expected) => {
  expect(createFormatter(languageTag, uses24hourClock).formatDate("2027-03-01T14:00", "time")).toMatch(expected);
});
