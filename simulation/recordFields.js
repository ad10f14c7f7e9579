/** Random form input for each collection. */

import sortBy from "lodash/sortBy";

const DATE = "2027-03-01";

/** Returns a record that `device` shows, or undefined. Low ids are preferred, so that devices often conflict. */
export function pickRecord({ device, random }, collection) {
  const records = sortBy(device.state.records[collection].listRecords(), "id");
  return random.pickBoolean(50) ? records[0] : random.pickItem(records);
}

/** `fixedFields` can be set only by a create. A foreign key is undefined if the device shows no parent record. */
export function generateFields(context, collection) {
  const { random, tenant } = context;
  const { createText } = random;
  const customerId = pickRecord(context, "customers")?.id;
  const jobId = pickRecord(context, "jobs")?.id;
  const staffIds = random.pickBoolean(60) ? [tenant.staffId] : [];
  const start = `${DATE}T${random.pickInteger(10, 18)}:00:00Z`;

  return {
    customers: { editableFields: { name: createText(), phone: createText(), notes: createText() } },
    customerNotes: { editableFields: { text: createText() }, fixedFields: { customerId } },
    jobs: {
      editableFields: {
        customerId,
        title: createText(),
        plannedHours: staffIds.map((staffId) => ({ staffId, hours: 2 })),
      },
      fixedFields: { projectType: "other", recommendedPrice: 50_000 },
    },
    appointments: { editableFields: { jobId, staffIds, start }, fixedFields: { durationMin: 60 } },
    timeEntries: {
      editableFields: { note: createText(), hours: random.pickInteger(1, 8) },
      fixedFields: { jobId, date: DATE },
    },
    documents: {
      editableFields: { note: createText() },
      fixedFields: { jobId, kind: random.pickItem(["quote", "invoice"]), currency: "EUR", issuedAt: DATE },
    },
  }[collection];
}
