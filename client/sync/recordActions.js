import isEmpty from "lodash/isEmpty";

/**
 * The writes that screens call. Each resolves once its mutation is in storage, without waiting for the network.
 * `optimisticFields` holds server-set fields to show until the server has answered.
 */
export function createRecordActions({ enqueueMutations, serverClock, createId }) {
  /** Queues `POST /collection/recordId/action` for each. An `isDiscardable` action is dropped if its record is gone. */
  function runActions(collection, actions) {
    const buildRequest = ({ payload, ...fields }) => ({
      ...fields,
      type: "action",
      collection,
      buildPayload: () => payload,
    });
    return enqueueMutations(actions.map(buildRequest));
  }

  return {
    /** Resolves to the id of the new record. */
    async createRecord(collection, fields, { optimisticFields } = {}) {
      const recordId = createId();
      const buildPayload = () => ({ ...fields, id: recordId, createdAt: serverClock.createTimestamp() });
      await enqueueMutations([{ type: "create", collection, recordId, optimisticFields, buildPayload }]);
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
      await enqueueMutations([{ type: "update", collection, recordId, optimisticFields, buildPayload }]);
    },

    async deleteRecord(collection, recordId) {
      await enqueueMutations([{ type: "delete", collection, recordId }]);
    },

    runAction: (collection, recordId, action) => runActions(collection, [{ ...action, recordId }]),
    runActions,
  };
}
