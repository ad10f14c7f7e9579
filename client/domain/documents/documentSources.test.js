import { buildBusiness, buildDocument, buildJob, buildStaffMember, buildTimeEntry } from "@/test/factories";

import { RecordMap } from "../RecordMap";
import { listDraftSources } from "./documentSources";

const member = buildStaffMember();
const job = buildJob({
  plannedHours: [
    { staffId: member.id, hours: 8 },
    { staffId: null, hours: 2 },
  ],
});
const timeEntries = [
  buildTimeEntry({ staffId: member.id, hours: 2.5, date: "2027-03-10" }),
  buildTimeEntry({ staffId: null, hours: 1, date: "2027-03-12" }),
  buildTimeEntry({ staffId: member.id, hours: 4.25, date: "2027-03-11" }),
];
const acceptedQuote = buildDocument({ kind: "quote", status: "accepted", currency: "CHF", vatPct: 8.1 });

function listSources(options) {
  const staffById = RecordMap.from([member]);
  const records = { business: buildBusiness(), job, documents: [], timeEntries: [], staffById };
  return listDraftSources({ kind: "invoice", today: "2027-03-15", ...records, ...options });
}

test("a quote prices the planned hours at each person's rate", () => {
  const [{ draft }] = listSources({ kind: "quote", timeEntries });

  expect(draft.labourLines).toEqual([
    { staffId: member.id, description: "Labour, Anna Becker", hours: 8, rate: 4000 },
    { staffId: null, description: "Labour", hours: 2, rate: 5000 },
  ]);
});

test("an invoice sums the logged hours of each person", () => {
  const [{ draft }] = listSources({ timeEntries });

  expect(draft.labourLines.map(({ hours }) => hours)).toEqual([6.75, 1]);
});

test("an invoice lists the staff by name, then the owner", () => {
  const otherMember = buildStaffMember({ name: "Marek Nowak" });

  const [{ draft }] = listSources({
    staffById: RecordMap.from([member, otherMember]),
    timeEntries: [null, otherMember.id, member.id].map((staffId) => buildTimeEntry({ staffId })),
  });

  expect(draft.labourLines.map(({ staffId }) => staffId)).toEqual([member.id, otherMember.id, null]);
});

test("an invoice takes its dates from the payment term and the last day of work", () => {
  const [{ draft }] = listSources({ timeEntries });

  expect(draft).toMatchObject({ issuedAt: "2027-03-15", dueAt: "2027-03-29", serviceDate: "2027-03-12" });
});

test("an invoice from a quote keeps the quote's currency, margin and VAT rate", () => {
  const [{ draft }] = listSources({ documents: [acceptedQuote] });

  expect(draft).toMatchObject({ kind: "invoice", currency: "CHF", marginPct: 20, vatPct: 8.1 });
});

test.each([
  ["no logged hours", {}, ["plannedHours"]],
  ["an accepted quote and logged hours", { documents: [acceptedQuote], timeEntries }, ["quote", "loggedHours"]],
  ["a chosen quote", { documents: [acceptedQuote], quoteId: acceptedQuote.id }, ["quote"]],
  ["a quote that is only sent", { documents: [{ ...acceptedQuote, status: "sent" }] }, ["plannedHours"]],
  ["nothing but an accepted quote", { job: buildJob(), documents: [acceptedQuote] }, ["quote"]],
  ["nothing", { job: buildJob() }, ["empty"]],
])("lists the sources of an invoice for a job with %s", (_, options, expectedTypes) => {
  expect(listSources(options).map(({ type }) => type)).toEqual(expectedTypes);
});
