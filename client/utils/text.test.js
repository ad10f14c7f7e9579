import { formatList, getInitials } from "./text";

test.each([
  ["Birgit Müller", "BM"],
  ["Roth, Weber & Partner", "RP"],
  ["özlem", "Ö"],
  ["🌿 Aurora", "A"],
  ["WEG Lindenstraße 112", "WL"],
  ["???", "#"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [["2 jobs"], "2 jobs"],
  [["2 jobs", "1 quote", "3 notes"], "2 jobs, 1 quote and 3 notes"],
])("lists %j as %s", (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
