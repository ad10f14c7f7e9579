/** Each expectation is keyed by the device's name, so that a failure names the device. */

import mapValues from "lodash/mapValues";

import { isUniqueText } from "../random";
import { buildStaffView } from "./staffView";

export function checkConvergence({ name, user, state }, serverRecords) {
  const expectedRecords = user.staffId ? buildStaffView(serverRecords, user.staffId) : serverRecords;
  const shownRecords = mapValues(state.records, ({ shards }) => Object.assign({}, ...shards));

  expect({ [name]: shownRecords }).toEqual({ [name]: expectedRecords });
}

/** After a sync without faults, no mutation is pending, the session is valid and everything is stored. */
export function checkNothingStuck({ name, state, hasSessionExpired }) {
  const stuckMutations = state.mutations.filter(({ rejection }) => !rejection);

  expect({ [name]: { stuckMutations, hasSessionExpired, isStorageFull: state.isStorageFull } }).toEqual({
    [name]: { stuckMutations: [], hasSessionExpired: false, isStorageFull: false },
  });
}

export async function checkQueueEmpty({ name, state, storage }) {
  const storedKeys = (await storage.getAllKeys()).filter((key) => key.includes(":mutations:"));

  expect({ [name]: [...state.mutations, ...storedKeys] }).toEqual({ [name]: [] });
}

/** A record that the user deleted never shows on that device again, unless the deletion failed or was undone. */
export function checkNothingResurrected({ name, state, savedMutations }, model) {
  const resurrectedIds = savedMutations
    .filter(({ id, type }) => type === "delete" && model.winningValuesByMutationId.has(id))
    .filter(
      ({ collection, recordId }) => state.records[collection].get(recordId) && !model.rows.get(recordId).wasRestored,
    )
    .map(({ recordId }) => recordId);

  expect({ [name]: { resurrectedIds } }).toEqual({ [name]: { resurrectedIds: [] } });
}

/** A restart does not take back the user's last edit of a field. Full storage may evict the whole record. */
export function checkRestartKeepsEdits({ name, state, savedMutations, resolvedMutations }, previousRecords, model) {
  const lastEditsByField = new Map();
  for (const { id, collection, recordId, payload = {} } of savedMutations) {
    for (const [field, value] of Object.entries(payload)) {
      lastEditsByField.set(`${recordId}.${field}`, { id, collection, recordId, field, value });
    }
  }
  const revertedEdits = [...lastEditsByField.values()].filter(({ id, collection, recordId, field, value }) => {
    const wasShown = isUniqueText(value) && previousRecords[collection].get(recordId)?.[field] === value;
    const record = state.records[collection].get(recordId);
    const isOverwritten = model.winningValuesByMutationId.has(id) && model.rows.get(recordId).fields[field] !== value;
    return wasShown && record && record[field] !== value && !isOverwritten && !resolvedMutations.has(id);
  });

  expect({ [name]: { revertedEdits } }).toEqual({ [name]: { revertedEdits: [] } });
}
