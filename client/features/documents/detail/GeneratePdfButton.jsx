import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { shiftDates } from "@/domain/documents/documentDrafts";
import { useToday } from "@/store/clock";

import { BusinessDetailsSheet } from "./BusinessDetailsSheet";
import { useDraftChecks } from "./useDraftChecks";

/**
 * Opens the preview of a draft, after `useDraftChecks` and the dialog about a past `issuedAt`.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document, onChange: (fields: object) => Promise<void> }} props
 */
export function GeneratePdfButton({ document, onChange }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { checkDraft, detailsSheetProps } = useDraftChecks(document, openPreview);

  function confirmDateChange() {
    const { dueAt } = shiftDates(document, today);
    const dueText =
      dueAt && `With today's date it is ${document.kind === "quote" ? "valid until" : "due on"} ${formatDate(dueAt)}.`;
    return confirmAction({
      title: "Use today's date?",
      message: [`This draft is dated ${formatDate(document.issuedAt)}.`, dueText].filter(Boolean).join(" "),
      confirmLabel: "Use today's date",
      cancelLabel: `Keep ${formatDate(document.issuedAt, "day")}`,
    });
  }

  async function openPreview() {
    if (document.issuedAt < today && (await confirmDateChange())) {
      await runWithFeedback(() => onChange(shiftDates(document, today)));
    }
    router.navigate(`/documents/${document.id}/preview`);
  }

  return (
    <>
      <Button label="Generate PDF" icon="document-text-outline" onPress={checkDraft} />
      <BusinessDetailsSheet {...detailsSheetProps} />
    </>
  );
}
