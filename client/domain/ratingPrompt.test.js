import { addGeneratedDocument } from "./ratingPrompt";

const NOW = new Date("2027-01-01T12:00:00Z");
const FOUR_DOCUMENTS = { documentIds: ["d1", "d2", "d3", "d4"], promptedAt: null };

test("is not due at the first document", () => {
  expect(addGeneratedDocument(undefined, "d1", NOW).isPromptDue).toBe(false);
});

test("is due at the 5th distinct document", () => {
  expect(addGeneratedDocument(FOUR_DOCUMENTS, "d5", NOW).isPromptDue).toBe(true);
});

test("counts a regenerated document once", () => {
  expect(addGeneratedDocument(FOUR_DOCUMENTS, "d4", NOW).isPromptDue).toBe(false);
});

test.each([
  ["2027-03-31T12:00:00Z", false],
  ["2027-04-01T12:00:00Z", true],
])("is due again only after 90 days: at %s it is %s", (timestamp, expected) => {
  const { history } = addGeneratedDocument(FOUR_DOCUMENTS, "d5", NOW);

  expect(addGeneratedDocument(history, "d6", new Date(timestamp)).isPromptDue).toBe(expected);
});
