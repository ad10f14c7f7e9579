import { filterByQuery } from ".";

const ITEMS = [{ text: "INV-2027-027 Müller" }, { text: "INV-2027-001 Samuel" }, { text: "Q-2027-001 Mueller" }];
const getText = (item) => item.text;

test.each([
  ["muller", ["INV-2027-027 Müller", "Q-2027-001 Mueller"]],
  ["mueller inv", ["INV-2027-027 Müller"]],
  ["INV-2027-027", ["INV-2027-027 Müller"]],
  ["samuel muller", []],
])("keeps the items that match every word of %j", (query, expected) => {
  expect(filterByQuery(ITEMS, query, getText).map(getText)).toEqual(expected);
});

test("returns the same list for a blank query", () => {
  expect(filterByQuery(ITEMS, " ", getText)).toBe(ITEMS);
});

test("matches the new text of unchanged items when getText changes", () => {
  filterByQuery(ITEMS, "lind", getText);

  expect(filterByQuery(ITEMS, "lind", (item) => `${item.text} Lind`)).toHaveLength(3);
});
