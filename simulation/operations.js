/** What users do. Each operation takes `{ device, devices, random, tenant }`, and does nothing if it finds no record for it. */

import { addDays } from "date-fns/addDays";
import pick from "lodash/pick";

import { DEPENDENCY_REJECTED_CODE, listDependents, SUPERSEDED_CODE } from "@/sync/rejections";

import { generateFields, pickRecord } from "./recordFields";

const SUBSCRIPTION_DAYS = 30;
const STAFF_FIELD_BY_COLLECTION = { jobs: "plannedHours", appointments: "staffIds" };
const OWNER_COLLECTION_WEIGHTS = {
  customers: 4,
  jobs: 4,
  appointments: 3,
  customerNotes: 1,
  timeEntries: 1,
  documents: 1,
};

function pickCollection({ device, random }) {
  return device.user.staffId ? "timeEntries" : random.pickWeightedItem(Object.entries(OWNER_COLLECTION_WEIGHTS));
}

function trackSave(device, mutation = device.state.mutations.at(-1)) {
  const { id, type, collection, recordId, action, payload } = mutation;
  device.writeLog(`  saved ${action ?? type} ${collection}/${recordId} ${JSON.stringify(payload ?? {})} as ${id}`);
  device.savedMutations.push(mutation);
}

export async function createRecord(context, collection = pickCollection(context)) {
  const { editableFields, fixedFields } = generateFields(context, collection);
  const fields = { ...editableFields, ...fixedFields };
  if (!Object.values(fields).includes(undefined)) {
    await context.device.engine.createRecord(collection, fields);
    trackSave(context.device);
  }
}

/** Sets `fieldNames` to new random values, if the device shows the record. */
async function editFields(context, collection, recordId, fieldNames) {
  const { device } = context;
  const shownRecord = device.state.records[collection].get(recordId);
  const changedFields = pick(generateFields(context, collection).editableFields, fieldNames);
  if (shownRecord && !Object.values(changedFields).includes(undefined)) {
    await device.engine.updateRecord(collection, recordId, changedFields);
    trackSave(device, { ...device.state.mutations.at(-1), shownRecord });
  }
}

function updateRecord(context) {
  const collection = pickCollection(context);
  const editableNames = Object.keys(generateFields(context, collection).editableFields);
  const fieldNames = [context.random.pickItem(editableNames), context.random.pickItem(editableNames)];
  return editFields(context, collection, pickRecord(context, collection)?.id, fieldNames);
}

async function editOnBothOwnerDevices(context) {
  const customerId = pickRecord(context, "customers")?.id;
  const otherDevice = context.devices.find((device) => device !== context.device && device.user.role === "owner");
  await editFields({ ...context, device: otherDevice }, "customers", customerId, ["phone", "notes"]);
  await editFields(context, "customers", customerId, ["phone", "name"]);
  await syncRecords(context);
}

function reassignStaff(context) {
  const [collection, fieldName] = context.random.pickItem(Object.entries(STAFF_FIELD_BY_COLLECTION));
  return editFields(context, collection, pickRecord(context, collection)?.id, [fieldName]);
}

async function deleteRecord(context, collection = pickCollection(context)) {
  const record = pickRecord(context, collection);
  if (record) {
    await context.device.engine.deleteRecord(collection, record.id);
    trackSave(context.device);
  }
}

async function runAppointmentAction(context, buildAction) {
  const appointment = pickRecord(context, "appointments");
  if (appointment) {
    await context.device.engine.runAction("appointments", appointment.id, buildAction(appointment));
    trackSave(context.device);
  }
}

function markRead(context) {
  return runAppointmentAction(context, ({ start }) => ({ action: "read", payload: { start }, isDiscardable: true }));
}

function reportArrival(context) {
  return runAppointmentAction(context, ({ start }) => ({ action: "arrival", payload: { arrivedAt: start } }));
}

async function mergeCustomers(context) {
  const keptCustomer = pickRecord(context, "customers");
  const otherCustomer = pickRecord(context, "customers");
  if (keptCustomer !== otherCustomer) {
    await context.device.apiClient.post(`/customers/${keptCustomer.id}/merge`, { otherId: otherCustomer.id });
  }
}

async function restoreCustomer({ device, random }) {
  const { items = [] } = (await device.apiClient.get("/customers/deleted")).data;
  const customer = random.pickItem(items);
  if (customer) {
    await device.apiClient.post(`/customers/${customer.id}/restore`);
  }
}

async function deleteAndRestoreCustomer(context) {
  await deleteRecord(context, "customers");
  // Also after a failed sync: the restore then precedes the replay of the deletion.
  await syncRecords(context).finally(() => restoreCustomer(context));
}

/** Lists the mutations for which the Sync screen offers both Retry and Discard. */
export function listRetryableMutations(device) {
  return device.state.mutations.filter(({ rejection }) => rejection && rejection.code !== DEPENDENCY_REJECTED_CODE);
}

async function retryMutation({ device, random }) {
  const mutation = random.pickItem(listRetryableMutations(device));
  if (!mutation) {
    return;
  }
  device.writeLog(`  retrying ${mutation.id}, rejected with ${mutation.rejection.code}`);
  await device.engine.retryMutation(mutation.id);
  if (mutation.rejection.code === SUPERSEDED_CODE) {
    device.resolvedMutations.set(mutation.id, mutation);
    trackSave(device);
  }
}

export async function discardMutation({ device, random }, mutation = random.pickItem(listRetryableMutations(device))) {
  if (!mutation) {
    return;
  }
  for (const discardedMutation of [mutation, ...listDependents(device.state.mutations, mutation)]) {
    device.writeLog(`  discarding ${discardedMutation.id}, rejected with ${discardedMutation.rejection?.code}`);
    device.resolvedMutations.set(discardedMutation.id, discardedMutation);
  }
  await device.engine.discardMutation(mutation.id);
}

export function upgradePlan({ device, random }) {
  const expiresAt = addDays(new Date(), SUBSCRIPTION_DAYS);
  const receipt = { subscriptionId: random.createId(), issuedAt: new Date(), expiresAt, willRenew: true };
  return device.apiClient.post("/subscription/receipts", { receipt: JSON.stringify(receipt) });
}

function expirePlan({ device }) {
  return device.apiClient.post("/dev/subscription/backdate", { days: SUBSCRIPTION_DAYS + 1 });
}

function syncRecords({ device }) {
  return device.engine.syncRecords();
}

const SHARED_OPERATIONS = [
  [syncRecords, 14],
  [createRecord, 14],
  [updateRecord, 18],
  [deleteRecord, 5],
  [markRead, 2],
  [retryMutation, 4],
  [discardMutation, 1],
];

export const WEIGHTED_OPERATIONS_BY_ROLE = {
  owner: [
    ...SHARED_OPERATIONS,
    [editOnBothOwnerDevices, 5],
    [reassignStaff, 6],
    [deleteAndRestoreCustomer, 3],
    [mergeCustomers, 3],
    [restoreCustomer, 4],
    [upgradePlan, 1],
    [expirePlan, 1],
  ],
  staff: [...SHARED_OPERATIONS, [reportArrival, 3]],
};
