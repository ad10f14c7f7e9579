/** What happens to mutations that the server has refused or overruled. */

import isEmpty from "lodash/isEmpty";
import isEqualWith from "lodash/isEqualWith";
import omit from "lodash/omit";
import pickBy from "lodash/pickBy";

/** @typedef {import("./mutationQueue").Mutation} Mutation */

export const SUPERSEDED_CODE = "superseded";
export const DEPENDENCY_REJECTED_CODE = "dependency_rejected";

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const NONZERO_MICROSECONDS_PATTERN = /\.\d{3}0*[1-9]/;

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
    if (candidate.sequence > mutation.sequence && referencesAnyRecord(candidate, missingIds)) {
      dependents.push(candidate);
      if (candidate.type === "create") {
        missingIds.add(candidate.recordId);
      }
    }
  }
  return dependents;
}

/**
 * Returns `mutations` with the dependency rejection on exactly those that need the record of a rejected create.
 * The flag is derived and never stored, so no crash can separate it from its cause.
 *
 * @param {Mutation[]} mutations
 */
export function flagDependents(mutations) {
  const missingIds = new Set();
  return mutations.map((mutation) => {
    const flaggedMutation = setDependencyFlag(mutation, referencesAnyRecord(mutation, missingIds));
    if (flaggedMutation.rejection && mutation.type === "create") {
      missingIds.add(mutation.recordId);
    }
    return flaggedMutation;
  });
}

function setDependencyFlag(mutation, isDependent) {
  if (isDependent) {
    return { rejection: { code: DEPENDENCY_REJECTED_CODE, status: null }, ...mutation };
  }
  return mutation.rejection?.code === DEPENDENCY_REJECTED_CODE ? omit(mutation, "rejection") : mutation;
}

function referencesAnyRecord({ recordId, payload }, recordIds) {
  return recordIds.size > 0 && [recordId, ...Object.values(payload ?? {})].some((value) => recordIds.has(value));
}

/**
 * Returns a rejected mutation with the values of `mutation` that lost to a later edit, or null if none did.
 *
 * @param {Mutation} mutation
 * @param {object | null} record The server's response to `mutation`.
 * @param {Mutation[]} pendingMutations A value that one of these overwrites is no loss.
 */
export function buildSupersededMutation(mutation, record, pendingMutations) {
  if (mutation.type !== "update" || !isServerTimeLater(record.updatedAt, mutation.payload.updatedAt)) {
    return null;
  }
  const overwrittenFields = pendingMutations
    .filter(({ type, recordId }) => type === "update" && recordId === mutation.recordId)
    .flatMap(({ sequence, payload }) => (sequence > mutation.sequence ? Object.keys(payload) : []));
  const payload = pickBy(
    omit(mutation.payload, "updatedAt", overwrittenFields),
    (value, name) => !isEqualWith(value, record[name], compareTimestamps),
  );
  return isEmpty(payload) ? null : { ...mutation, payload, rejection: { code: SUPERSEDED_CODE, status: null } };
}

// `Date.parse` drops the server's microseconds, which decide a conflict within one millisecond.
function isServerTimeLater(serverTimestamp, deviceTimestamp) {
  const differenceMs = Date.parse(serverTimestamp) - Date.parse(deviceTimestamp);
  return differenceMs > 0 || (differenceMs === 0 && NONZERO_MICROSECONDS_PATTERN.test(serverTimestamp));
}

// The device and the server write the same instant with different fraction digits.
function compareTimestamps(left, right) {
  const isTimestamp = typeof left === "string" && TIMESTAMP_PATTERN.test(left);
  return isTimestamp ? Date.parse(left) === Date.parse(right) : undefined;
}
