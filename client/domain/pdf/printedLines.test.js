import * as fc from "fast-check";
import sumBy from "lodash/sumBy";

import { buildDocument } from "@/test/factories";

import { calculateTotals } from "../documents/totals";
import { buildPrintedLines } from "./printedLines";

const PROPERTY_OPTIONS = { seed: 20270315, numRuns: 1000 };

function printMaterials(quantitiesAndPrices, overrides) {
  const materialLines = quantitiesAndPrices.map(([qty, unitPrice]) => ({ name: "Cable", qty, unitPrice }));
  return buildPrintedLines(buildDocument({ labourLines: [], materialLines, ...overrides }));
}

function buildDocumentArbitrary({ maxQuantity }) {
  const buildDecimal = (min, max, scale) => fc.integer({ min, max: max * scale }).map((value) => value / scale);
  const cents = fc.oneof(fc.nat(200), fc.nat(1_000_000));
  return fc.record({
    labourLines: fc.array(fc.record({ hours: buildDecimal(1, 100, 100), rate: cents })),
    materialLines: fc.array(fc.record({ qty: buildDecimal(1, maxQuantity, 1000), unitPrice: cents }), { size: "+1" }),
    marginPct: buildDecimal(0, 200, 100),
    vatPct: fc.constant(19),
  });
}

test("the printed amounts always add up to the total", () => {
  const property = fc.property(buildDocumentArbitrary({ maxQuantity: 1_000_000 }), (document) => {
    expect(sumBy(buildPrintedLines(document), "amount")).toBe(calculateTotals(document).total);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("the printed amounts always add up to the subtotal when the margin has its own row", () => {
  const property = fc.property(buildDocumentArbitrary({ maxQuantity: 1_000_000 }), (document) => {
    const lines = buildPrintedLines({ ...document, showMargin: true });

    expect(sumBy(lines, "amount")).toBe(calculateTotals(document).subtotal);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("quantity × unit price always rounds to the amount, up to a quantity of 100", () => {
  const multiplyLine = (line) => Math.round((Math.round(line.quantity * 1e3) * Math.round(line.unitPrice * 1e2)) / 1e5);
  const property = fc.property(buildDocumentArbitrary({ maxQuantity: 100 }), (document) => {
    const lines = buildPrintedLines(document);

    expect(lines.map(multiplyLine)).toEqual(lines.map((line) => line.amount));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("includes the margin in labour and material prices", () => {
  expect(buildPrintedLines(buildDocument())).toEqual([
    { description: "Labour", quantity: 10, unit: "h", unitPrice: 4800, amount: 48000 },
    { description: "Door buzzer, 12 V", quantity: 2, unit: null, unitPrice: 6000, amount: 12000 },
  ]);
});

test("keeps the entered prices when the margin has its own row", () => {
  expect(printMaterials([[200, 35]], { showMargin: true })).toMatchObject([{ unitPrice: 35, amount: 7000 }]);
});

test("allocates a remaining cent to the line with the largest remainder", () => {
  const lines = printMaterials(
    [101, 104, 102].map((unitPrice) => [1, unitPrice]),
    { marginPct: 10 },
  );

  expect(lines.map((line) => line.amount)).toEqual([111, 115, 112]);
});

test("allocates nothing to a line without a price", () => {
  const lines = printMaterials(
    [0, 50, 50].map((unitPrice) => [1, unitPrice]),
    { marginPct: 15 },
  );

  expect(lines.map((line) => line.amount)).toEqual([0, 58, 57]);
});

test.each([
  { quantity: 1, cents: 35, expected: 40 },
  { quantity: 20, cents: 50, expected: 57.5 },
  { quantity: 200, cents: 35, expected: 40.25 },
])("uses only the decimals that $quantity × $cents cents needs", ({ quantity, cents, expected }) => {
  expect(printMaterials([[quantity, cents]], { marginPct: 15 })[0].unitPrice).toBe(expected);
});

test("keeps the entered price of a rounded line at a margin of 0", () => {
  expect(printMaterials([[0.25, 4250]], { marginPct: 0 })).toMatchObject([{ unitPrice: 4250, amount: 1063 }]);
});
