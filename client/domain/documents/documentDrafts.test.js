import { buildDocument } from "@/test/factories";

import { calculateCheckedTotals, getDefaultLabourDescription, shiftDates } from "./documentDrafts";

function buildDraft(materialLines) {
  return { labourLines: [], materialLines, marginPct: 0, vatPct: 0 };
}

const LARGEST_LINES = [
  { qty: 100, unitPrice: 999_999_999 },
  { qty: 1, unitPrice: 99 },
];
const ONE_CENT_LINE = { qty: 1, unitPrice: 1 };

test("accepts the largest gross total", () => {
  expect(calculateCheckedTotals(buildDraft(LARGEST_LINES)).grossTotal).toBe(99_999_999_999);
});

test("refuses one cent more", () => {
  expect(() => calculateCheckedTotals(buildDraft([...LARGEST_LINES, ONE_CENT_LINE]))).toThrow("got 100000000000");
});

test("refuses 501 lines", () => {
  expect(() => calculateCheckedTotals(buildDraft(Array(501).fill(ONE_CENT_LINE)))).toThrow("at most 500, got 501");
});

test.each([
  ["2027-03-29", "2027-04-15"],
  [null, null],
])("a new issue date across a clock change moves dueAt=%s to %s", (dueAt, expectedDueAt) => {
  const document = buildDocument({ issuedAt: "2027-03-15", dueAt });

  expect(shiftDates(document, "2027-04-01")).toEqual({ issuedAt: "2027-04-01", dueAt: expectedDueAt });
});

test("the description for a 200-character name fits the limit of a line", () => {
  expect(getDefaultLabourDescription({ name: "a".repeat(200) })).toHaveLength(200);
});
