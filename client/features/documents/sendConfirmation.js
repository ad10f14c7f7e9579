import { confirmAction } from "@/components/overlays/dialog";

/** @param {import("@/domain/documents/documentStatus").Document} draft */
export function confirmMarkSent({ number }) {
  return confirmAction({
    title: "Mark as sent?",
    message: `${number} can't be edited after this. Mark it once your customer has it.`,
    confirmLabel: "Mark as sent",
    cancelLabel: "Not yet",
  });
}
