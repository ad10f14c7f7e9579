/** What happens to mutations that the server has refused or overruled. */

import isEqualWith from "lodash/isEqualWith";
import pickBy from "lodash/pickBy";

/** @typedef {import("./mutationQueue").Mutation} Mutation */

export const SUPERSEDED_CODE = "superseded";
export const DEPENDENCY_REJECTED_CODE = "dependency_rejected";

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/**
 * Lists the mutations that need the record which `mutation` creates, directly or through another create.
 *
 * @param {Mutation[]} mutations
 * @param {Mutation} mutation
 */
export function listDependents(mutations, mutation) {
  const missingIds = new Set(mutation.type === "create" ? [mutation.recordId] : []);
  const dependents = [];
  for (const candidate of mutations) {
    const referencedValues = [candidate.recordId, ...Object.values(candidate.payload ?? {})];
    if (candidate.sequence > mutation.sequence && referencedValues.some((value) => missingIds.has(value))) {
      dependents.push(candidate);
      if (candidate.type === "create") {
        missingIds.add(candidate.recordId);
      }
    }
  }
  return dependents;
}

export async function rejectMutation(queue, mutation, { code, status, fields }) {
  await queue.replaceMutation({ ...mutation, rejection: { code, status, fields } });
  for (const dependent of listDependents(queue.getMutations(), mutation)) {
    await queue.replaceMutation({ ...dependent, rejection: { code: DEPENDENCY_REJECTED_CODE, status: null } });
  }
}

/**
 * Returns the values of an update that lost to a later edit from another device.
 *
 * @param {Mutation} mutation
 * @param {object | null} record The server's response to `mutation`.
 */
export function getSupersededValues({ type, payload }, record) {
  if (type !== "update" || Date.parse(record.updatedAt) <= Date.parse(payload.updatedAt)) {
    return {};
  }
  return pickBy(payload, (value, name) => name !== "updatedAt" && !isEqualWith(value, record[name], compareTimestamps));
}

// The device and the server write the same instant with different fraction digits.
function compareTimestamps(left, right) {
  const isTimestamp = typeof left === "string" && TIMESTAMP_PATTERN.test(left);
  return isTimestamp ? Date.parse(left) === Date.parse(right) : undefined;
}
