import isPlainObject from "lodash/isPlainObject";
import lowerCase from "lodash/lowerCase";
import upperFirst from "lodash/upperFirst";

const RECORD_NOUNS = {
  businesses: "business profile",
  customers: "customer",
  customerNotes: "note",
  staff: "staff member",
  jobs: "job",
  appointments: "appointment",
  timeEntries: "hours",
  documents: "document",
};
const TYPE_WORDS = { create: "New", update: "Edited", delete: "Deleted" };
const ACTION_TITLES = {
  read: "Appointment opened",
  arrival: "Arrival",
  status: "Document status",
  "pdf-generations": "PDF created",
};
const FIELD_LABELS = {
  email: "E-mail",
  vatId: "VAT ID",
  taxId: "Tax ID",
  durationMin: "Minutes",
  marginPct: "Margin %",
  defaultMarginPct: "Default margin %",
  vatPct: "VAT %",
  defaultVatPct: "Default VAT %",
  issuedAt: "Date",
  dueAt: "Due",
  paidAt: "Paid",
};
const INTERNAL_FIELDS = ["id", "createdAt", "updatedAt", "customerId", "jobId", "staffId", "staffIds", "shownContent"];
const MONEY_FIELDS = ["rate", "unitPrice", "hourlyCost", "hourlyRate", "defaultHourlyRate", "recommendedPrice"];
const TIMESTAMP_FIELDS = ["start", "arrivedAt", "generatedAt"];

/** @param {import("@/sync/mutationQueue").Mutation} mutation */
export function getMutationTitle({ type, collection, action }) {
  return type === "action" ? ACTION_TITLES[action] : `${TYPE_WORDS[type]} ${RECORD_NOUNS[collection]}`;
}

/**
 * Lists what the user typed as "Label: value" lines, so that a refused change can be copied.
 *
 * @param {import("@/sync/mutationQueue").Mutation} mutation
 * @param {import("@/utils/format").Formatter} formatter
 */
export function listTypedValues({ type, payload = {} }, formatter) {
  return listVisibleEntries(payload)
    .map(([name, value]) => [FIELD_LABELS[name] ?? upperFirst(lowerCase(name)), formatValue(name, value, formatter)])
    .filter(([, text]) => text !== "" || type === "update")
    .map(([label, text]) => `${label}: ${text || "(empty)"}`);
}

function listVisibleEntries(fields) {
  return Object.entries(fields).filter(([name]) => !INTERNAL_FIELDS.includes(name));
}

function formatValue(name, value, formatter) {
  if (value === null || value === undefined) {
    return "";
  }
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(name, item, formatter)).join("; ");
  }
  if (isPlainObject(value)) {
    const texts = listVisibleEntries(value).map((entry) => formatValue(...entry, formatter));
    return texts.filter(Boolean).join(", ");
  }
  if (typeof value === "boolean") {
    return value ? "Yes" : "No";
  }
  if (TIMESTAMP_FIELDS.includes(name)) {
    return `${formatter.formatDate(value)}, ${formatter.formatDate(value, "time")}`;
  }
  return MONEY_FIELDS.includes(name) ? formatter.formatInputMoney(value) : String(value);
}
