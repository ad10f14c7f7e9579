import { centsSchema, emailSchema, hoursSchema, lineSchema, marginSchema, quantitySchema } from "./validation";

test.each([
  ["12,50", 1250],
  ["12.50", 1250],
  ["19.99", 1999],
  [",5", 50],
  ["1.234.567,89", 123456789],
  ["1,234,567.89", 123456789],
  ["1 234,5", 123450],
  ["١٢٫٥٠", 1250],
  ["১২.৫০", 1250],
  ["", null],
])("reads the amount %j as %j cents", (text, expectedCents) => {
  expect(centsSchema.validateSync(text)).toBe(expectedCents);
});

test.each(["twelve", "0.125", "1.2.3", "1,23,456", "1e3", "."])("refuses the amount %j", (text) => {
  expect(() => centsSchema.validateSync(text)).toThrow("Enter an amount, like 12.50.");
});

test.each([
  ["1,659", ","],
  ["1.659", "."],
])("refuses the amount %s with decimalSeparator=%j", (text, decimalSeparator) => {
  expect(() => centsSchema.validateSync(text, { context: { decimalSeparator } })).toThrow(
    "Use up to two decimals, or write 1659.",
  );
});

test.each([
  ["1,200", "."],
  ["1.200", ","],
])("reads the amount %s as thousands with decimalSeparator=%j", (text, decimalSeparator) => {
  expect(centsSchema.validateSync(text, { context: { decimalSeparator } })).toBe(120000);
});

test("refuses hours with three decimals", () => {
  expect(hoursSchema.isValidSync("7.500", { context: { decimalSeparator: "." } })).toBe(false);
});

test("refuses an oversized amount", () => {
  expect(() => centsSchema.validateSync("10000000")).toThrow("Enter an amount under 10 million.");
});

test.each(["-1", "200.01"])("refuses the margin %s", (text) => {
  expect(() => marginSchema.validateSync(text)).toThrow("Enter a margin from 0 to 200%.");
});

test.each(["0", "-2"])("refuses the quantity %s", (text) => {
  expect(() => quantitySchema.validateSync(text)).toThrow("Enter a quantity above 0");
});

test("asks what an ambiguous quantity means", () => {
  expect(() => quantitySchema.validateSync("1.250")).toThrow("Write 1250, or 1.2500 for decimals.");
});

test.each([
  ["0,125", 0.125],
  ["1.2500", 1.25],
])("reads the quantity %s as %d", (text, expected) => {
  expect(quantitySchema.validateSync(text)).toBe(expected);
});

test.each([
  ["  Birgit ", "Birgit"],
  ["a\0b", "ab"],
  ["   ", null],
])("casts the text %j to %j", (text, expected) => {
  expect(lineSchema.validateSync(text)).toBe(expected);
});

test.each(["birgit@mueller", "birgit mueller@example.com", "a@example.com, b@example.com", "birgit@example..com"])(
  "refuses the e-mail address %s",
  (text) => {
    expect(emailSchema.isValidSync(text)).toBe(false);
  },
);
