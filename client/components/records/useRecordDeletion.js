import { useRuntime } from "@/store/runtime";

import { closeScreen } from "../layout/navigation";
import { confirmAction } from "../overlays/dialog";
import { runWithFeedback } from "../overlays/toast";

/** Returns a function that deletes a record of `collection` after a confirmation. `onConfirm` runs before the deletion. */
export function useRecordDeletion(collection) {
  const { deleteRecord } = useRuntime();

  return async function confirmDeletion(recordId, { title, message, successMessage, onConfirm = closeScreen }) {
    if (await confirmAction({ title, message, confirmLabel: "Delete", isDestructive: true })) {
      onConfirm();
      await runWithFeedback(() => deleteRecord(collection, recordId), successMessage);
    }
  };
}
