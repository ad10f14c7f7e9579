import { RecordMap } from "@/domain/RecordMap";

/** The business is the one record of its collection. This id gives it the path `/businesses/me`. */
export const BUSINESS_RECORD_ID = "me";

/**
 * The synchronised collections, in the order in which they load at start.
 *
 * `defaults` completes a record that the server has not stored yet.
 * `children` lists the records that the server deletes together with a record.
 */
export const COLLECTIONS = {
  businesses: {},
  customers: {
    defaults: {
      company: null,
      email: null,
      phone: null,
      address: null,
      notes: null,
      vatId: null,
      tags: [],
      contacts: [],
      sites: [],
    },
    children: [
      { collection: "customerNotes", foreignKey: "customerId" },
      { collection: "jobs", foreignKey: "customerId" },
    ],
  },
  staff: {},
  jobs: {
    defaults: {
      status: "planned",
      description: null,
      site: { address: null, accessNote: null },
      plannedHours: [],
      materialLines: [],
      recommendedPrice: null,
      completedAt: null,
    },
    children: [
      { collection: "appointments", foreignKey: "jobId" },
      { collection: "timeEntries", foreignKey: "jobId" },
      { collection: "documents", foreignKey: "jobId", match: { kind: "quote" } },
    ],
  },
  appointments: { defaults: { staffIds: [], unreadBy: [], arrivals: {} } },
  documents: { defaults: { number: null, status: "draft", watermarked: false, paidAt: null } },
  customerNotes: {},
  timeEntries: { defaults: { staffId: null, note: null } },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** @typedef {Record<keyof typeof COLLECTIONS, RecordMap>} Records Immutable, by collection. */

/** @returns {Records} */
export function createEmptyRecords() {
  return Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, new RecordMap()]));
}
