/** What the user is told or asked before a draft goes to the customer. */

import { confirmAction } from "@/components/overlays/dialog";
import { showErrorToast } from "@/components/overlays/toast";
import { countLines } from "@/domain/documentDrafts";

/** @typedef {import("@/domain/documentStatus").Document} Document */

/**
 * Returns false, with a message, for a draft without lines.
 *
 * @param {Document} draft
 */
export function checkHasLines(draft) {
  const hasLines = countLines(draft) > 0;
  if (!hasLines) {
    showErrorToast("Add labour or a material first.");
  }
  return hasLines;
}

/** @param {Document} draft */
export function confirmMarkSent({ number }) {
  return confirmAction({
    title: "Mark as sent?",
    message: `${number} can't be edited after this. Mark it once your customer has it.`,
    confirmLabel: "Mark as sent",
    cancelLabel: "Not yet",
  });
}
