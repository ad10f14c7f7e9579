import camelCase from "lodash/camelCase";
import mapValues from "lodash/mapValues";
import omit from "lodash/omit";

const MERGED_FIELDS = ["phone", "notes"];

/**
 * A reference implementation of the server's write rules, which shares no code with the app or the server.
 * It receives the answered requests in commit order, and applies each accepted mutation once.
 */
export function createServerModel() {
  /** `{ collection, fields, fieldTimes, deletedWithId, mergedIntoId, wasRestored }` by record id. */
  const rows = new Map();
  /** For each accepted mutation, the values that kept some of its fields from being written. */
  const winningValuesByMutationId = new Map();
  const exchanges = [];

  function applyExchange(exchange) {
    const { method, url, status, mutationId } = exchange;
    exchanges.push(exchange);
    const isRecordWrite = method !== "GET" && !/^\/(auth|dev|subscription)\//.test(url);
    if (isRecordWrite && status < 300 && !winningValuesByMutationId.has(mutationId)) {
      const winningValues = applyWrite(exchange);
      if (mutationId) {
        winningValuesByMutationId.set(mutationId, winningValues);
      }
    }
  }

  function applyWrite({ method, url, payload: sentPayload, body }) {
    const [, path, recordId, action] = url.split("/");
    const payload = mapValues(sentPayload, (value, name) => (name === "customerId" ? resolveCustomerId(value) : value));
    if (method === "PATCH") {
      return updateRow(rows.get(recordId), payload, body);
    }
    if (method === "DELETE") {
      deleteRow(recordId, recordId);
    } else if (action === "restore") {
      restoreRows(recordId);
    } else if (action === "merge") {
      mergeRows(recordId, payload.otherId, body);
    } else if (!recordId) {
      rows.set(body.id, { collection: camelCase(path), fields: omit(payload, "createdAt"), fieldTimes: {} });
    }
    return {};
  }

  function updateRow(row, { updatedAt, ...values }, response) {
    // A future time is clamped to the server's, which the response then carries.
    const time = Math.min(parseMicroseconds(updatedAt), parseMicroseconds(response.updatedAt));
    const winningValues = {};
    for (const [name, value] of Object.entries(values)) {
      if (row.fieldTimes[name] > time) {
        winningValues[name] = row.fields[name];
      } else {
        row.fields[name] = value;
        row.fieldTimes[name] = time;
      }
    }
    return winningValues;
  }

  function deleteRow(recordId, deletedWithId) {
    rows.get(recordId).deletedWithId = deletedWithId;
    for (const [childId, child] of rows) {
      const { customerId, jobId, kind } = child.fields;
      if ([customerId, jobId].includes(recordId) && kind !== "invoice" && !child.deletedWithId) {
        deleteRow(childId, deletedWithId);
      }
    }
  }

  function restoreRows(customerId) {
    for (const row of rows.values()) {
      if (row.deletedWithId === customerId) {
        Object.assign(row, { deletedWithId: null, wasRestored: true });
      }
    }
  }

  /** How two customers' values combine is no sync rule, so they are taken from `response`. */
  function mergeRows(keptId, otherId, response) {
    for (const name of MERGED_FIELDS.filter((field) => rows.get(keptId).fields[field] !== response[field])) {
      updateRow(rows.get(keptId), { [name]: response[name], updatedAt: response.updatedAt }, response);
    }
    for (const { fields } of rows.values()) {
      if (fields.customerId === otherId) {
        fields.customerId = keptId;
      }
    }
    Object.assign(rows.get(otherId), { deletedWithId: otherId, mergedIntoId: keptId });
  }

  function resolveCustomerId(customerId) {
    const mergedIntoId = rows.get(customerId)?.mergedIntoId;
    return mergedIntoId ? resolveCustomerId(mergedIntoId) : customerId;
  }

  return { rows, exchanges, winningValuesByMutationId, applyExchange };
}

function parseMicroseconds(timestamp) {
  const [, seconds, fraction = ""] = timestamp.match(/^([^.]+)(?:\.(\d+))?Z$/);
  return Date.parse(`${seconds}Z`) * 1000 + Number(fraction.padEnd(6, "0"));
}
