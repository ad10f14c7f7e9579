import { buildAppointment, buildDocument, buildJob, buildTimeEntry } from "@/test/factories";

import { getNextActionName } from "./jobProgress";

const NO_RECORDS = { upcomingAppointments: [], pastAppointments: [], timeEntries: [], documents: [] };
const upcomingAppointments = [buildAppointment()];
const timeEntries = [buildTimeEntry()];

test.each([
  ["planned", "no records", "createQuote", {}],
  ["planned", "a quote", "planAppointment", { documents: [buildDocument({ kind: "quote" })] }],
  ["planned", "an appointment", "startJob", { upcomingAppointments }],
  ["planned", "hours and an upcoming appointment", "logHours", { timeEntries, upcomingAppointments }],
  ["planned", "hours only", "completeJob", { timeEntries }],
  ["active", "no records", "logHours", {}],
  ["active", "hours and an upcoming appointment", "logHours", { timeEntries, upcomingAppointments }],
  ["active", "hours only", "completeJob", { timeEntries }],
  ["done", "no records", "createInvoice", {}],
  ["done", "a void invoice", "createInvoice", { documents: [buildDocument({ status: "void" })] }],
  ["done", "an invoice", "openInvoice", { documents: [buildDocument()] }],
  ["cancelled", "no records", "reopenJob", {}],
])("status %s with %s leads to %s", (status, _, expectedName, records) => {
  expect(getNextActionName(buildJob({ status }), { ...NO_RECORDS, ...records })).toBe(expectedName);
});
