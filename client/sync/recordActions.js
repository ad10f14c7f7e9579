import isEmpty from "lodash/isEmpty";

/**
 * The writes that screens call. Each resolves once its mutation is in storage, without waiting for the network.
 * `optimisticFields` holds server-set fields to show until the server has answered.
 */
export function createRecordActions({ enqueueMutation, serverClock, createId }) {
  return {
    /** Resolves to the id of the new record. */
    async createRecord(collection, fields, { optimisticFields } = {}) {
      const recordId = createId();
      const buildPayload = () => ({ ...fields, id: recordId, createdAt: serverClock.createTimestamp() });
      await enqueueMutation({ type: "create", collection, recordId, optimisticFields }, buildPayload);
      return recordId;
    },

    /** Pass only the fields that the user changed: each one overwrites other devices' earlier edits. */
    async updateRecord(collection, recordId, changedFields, { optimisticFields } = {}) {
      if (isEmpty(changedFields)) {
        return;
      }
      const buildPayload = (record) => ({
        ...changedFields,
        updatedAt: serverClock.createTimestamp(record?.updatedAt),
      });
      await enqueueMutation({ type: "update", collection, recordId, optimisticFields }, buildPayload);
    },

    async deleteRecord(collection, recordId) {
      await enqueueMutation({ type: "delete", collection, recordId }, () => undefined);
    },

    /** Queues `POST /collection/recordId/action`. An `isDiscardable` action is dropped if its record is gone. */
    async runAction(collection, recordId, { action, payload, optimisticFields, isDiscardable }) {
      const fields = { type: "action", collection, recordId, action, optimisticFields, isDiscardable };
      await enqueueMutation(fields, () => payload);
    },
  };
}
