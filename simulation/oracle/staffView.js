import mapValues from "lodash/mapValues";
import omit from "lodash/omit";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import some from "lodash/some";

const RECORD_FIELDS = ["id", "createdAt", "updatedAt"];

const pickFields = (recordsById, fieldNames) => mapValues(recordsById, (record) => pick(record, fieldNames));
const omitFields = (recordsById, fieldNames) => mapValues(recordsById, (record) => omit(record, fieldNames));

/** Derives what the staff member `staffId` may see from the owner's `records`, independently of the server's filters. */
export function buildStaffView(records, staffId) {
  const appointments = pickBy(records.appointments, ({ staffIds }) => staffIds.includes(staffId));
  const jobs = pickBy(
    records.jobs,
    (job) => some(job.plannedHours, { staffId }) || some(appointments, { jobId: job.id }),
  );
  const customers = pickBy(records.customers, ({ id }) => some(jobs, { customerId: id }));

  return {
    businesses: pickFields(records.businesses, ["id", "name", "timeZone", "countryCode"]),
    staff: pickFields(records.staff, [...RECORD_FIELDS, "name"]),
    customers: pickFields(customers, [...RECORD_FIELDS, "name", "company", "phone"]),
    jobs: omitFields(jobs, ["materialLines", "recommendedPrice"]),
    appointments: mapValues(appointments, (appointment) => ({
      ...appointment,
      unreadBy: appointment.unreadBy.filter((viewerId) => viewerId === staffId),
      arrivals: pick(appointment.arrivals, staffId),
    })),
    timeEntries: omitFields(pickBy(records.timeEntries, { staffId }), ["hourlyCost"]),
    customerNotes: {},
    documents: {},
  };
}
