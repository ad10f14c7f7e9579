/** Records as the API returns them to an owner. */

import mapValues from "lodash/mapValues";

import { RecordMap } from "@/domain/RecordMap";
import { createEmptyRecords } from "@/sync/collections";

import { createId } from "./ids";

const CREATED_AT = "2027-03-01T09:00:00Z";

function buildRecord(fields, overrides) {
  return { id: createId(), createdAt: CREATED_AT, updatedAt: CREATED_AT, ...fields, ...overrides };
}

export function buildBusiness(overrides) {
  const fields = {
    ownerUid: "owner-user-id",
    name: "Lindner Elektro",
    taxId: "DE123456789",
    address: "Werkstraße 9, 10999 Berlin",
    email: "office@lindner.example",
    phone: null,
    logoUrl: null,
    timeZone: "Europe/Berlin",
    countryCode: "DE",
    currency: "EUR",
    defaultMarginPct: 0,
    defaultVatPct: 19,
    defaultHourlyRate: 5000,
    paymentDetails: "Bank transfer to DE00 0000 0000 0000 0000 00",
    paymentTermDays: 14,
    plan: "pro",
    trialEndsAt: null,
    planRenewsAt: "2099-01-01T00:00:00Z",
    cancelAtPeriodEnd: false,
    pushSentToday: 0,
    pushDay: null,
  };
  return buildRecord(fields, overrides);
}

export function buildFreeBusiness(overrides) {
  return buildBusiness({ plan: "free", planRenewsAt: null, ...overrides });
}

export function buildCustomer(overrides) {
  const fields = {
    name: "Birgit Müller",
    company: null,
    email: null,
    phone: null,
    address: null,
    notes: null,
    vatId: null,
    tags: [],
    contacts: [],
    sites: [],
  };
  return buildRecord(fields, overrides);
}

export function buildCustomerNote(overrides) {
  return buildRecord({ customerId: createId(), text: "Called about the stairwell" }, overrides);
}

export function buildJob(overrides) {
  const fields = {
    customerId: createId(),
    title: "Stairwell lighting",
    projectType: "installation",
    status: "planned",
    description: null,
    site: { address: null, accessNote: null },
    plannedHours: [],
    materialLines: [],
    recommendedPrice: null,
    completedAt: null,
  };
  return buildRecord(fields, overrides);
}

export function buildStaffMember(overrides) {
  const fields = {
    name: "Anna Becker",
    loginEmail: "anna.b@staff.crewslate.example",
    authUid: createId(),
    email: null,
    hourlyCost: 2500,
    hourlyRate: 4000,
    skills: [],
    active: true,
    score: 50,
    onTimeShare: 0.5,
    marginPercentile: 0.5,
    hoursShare: 0.5,
    doneJobCount: 0,
  };
  return buildRecord(fields, overrides);
}

export function buildAppointment(overrides) {
  const fields = {
    jobId: createId(),
    staffIds: [],
    start: "2027-03-16T07:30:00Z",
    durationMin: 240,
    unreadBy: [],
    arrivals: {},
  };
  return buildRecord(fields, overrides);
}

export function buildTimeEntry(overrides) {
  const fields = { jobId: createId(), staffId: null, date: "2027-03-15", hours: 2.5, note: null, hourlyCost: 2500 };
  return buildRecord(fields, overrides);
}

/** The totals match the default lines, margin and VAT rate. */
export function buildDocument(overrides) {
  const { name, address, email, phone, taxId, paymentDetails } = buildBusiness();
  const fields = {
    jobId: createId(),
    customerId: createId(),
    kind: "invoice",
    number: "INV-2027-001",
    status: "draft",
    watermarked: false,
    paidAt: null,
    currency: "EUR",
    labourLines: [{ staffId: null, description: "Labour", hours: 10, rate: 4000 }],
    materialLines: [{ name: "Door buzzer, 12 V", qty: 2, unit: null, unitPrice: 5000 }],
    marginPct: 20,
    showMargin: false,
    vatPct: 19,
    issuedAt: "2027-03-15",
    dueAt: "2027-03-29",
    serviceDate: null,
    note: null,
    subtotal: 50000,
    total: 60000,
    vatAmount: 11400,
    grossTotal: 71400,
    jobTitle: "Stairwell lighting",
    issuer: { name, address, email, phone, taxId, paymentDetails },
    recipient: { name: "Birgit Müller", company: null, address: null, vatId: null },
  };
  return buildRecord(fields, overrides);
}

/** A device's local copy, from an array of records for each collection that is not empty. */
export function buildRecords(recordsByCollection) {
  return { ...createEmptyRecords(), ...mapValues(recordsByCollection, RecordMap.from) };
}
