import { buildDocument } from "@/test/factories";

import { filterDocuments, sortNewestFirst } from "./documentList";

const documents = [
  buildDocument({ id: "draft" }),
  buildDocument({ id: "openQuote", kind: "quote", status: "sent", dueAt: "2027-03-01" }),
  buildDocument({ id: "dueToday", status: "sent", dueAt: "2027-03-15" }),
  buildDocument({ id: "overdue", status: "sent", issuedAt: "2027-02-28", dueAt: "2027-03-14" }),
  buildDocument({ id: "paid", status: "paid" }),
  buildDocument({ id: "void", status: "void" }),
];

test.each([
  [{ filter: "sent" }, ["openQuote", "dueToday", "overdue"]],
  [{ filter: "openQuotes" }, ["openQuote"]],
  [{ filter: "unpaid" }, ["dueToday", "overdue"]],
  [{ filter: "overdue" }, ["overdue"]],
  [{ filter: "revenue", month: "2027-03" }, ["dueToday", "paid"]],
  [{ filter: "constructor" }, ["draft", "openQuote", "dueToday", "overdue", "paid", "void"]],
])("%j selects %j", (selection, expectedIds) => {
  expect(filterDocuments(documents, { ...selection, today: "2027-03-15" }).map(({ id }) => id)).toEqual(expectedIds);
});

test("sorts by issue date, then by creation, newest first", () => {
  const unsortedDocuments = [
    buildDocument({ id: "backdated", issuedAt: "2027-02-01", createdAt: "2027-03-15T12:00:00Z" }),
    buildDocument({ id: "earlier", createdAt: "2027-03-15T08:00:00Z" }),
    buildDocument({ id: "later", createdAt: "2027-03-15T09:00:00Z" }),
  ];

  expect(sortNewestFirst(unsortedDocuments).map(({ id }) => id)).toEqual(["later", "earlier", "backdated"]);
});
