import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { shiftDates } from "@/domain/documentDrafts";
import { useToday } from "@/store/clock";

import { checkHasLines } from "../sendConfirmation";
import { BusinessDetailsSheet, useUnansweredFields } from "./BusinessDetailsSheet";

/**
 * Opens the preview of a draft, after the questions about missing business details and a past date.
 *
 * @param {{ document: import("@/domain/documentStatus").Document, onChange: (fields: object) => Promise<void> }} props
 */
export function GeneratePdfButton({ document, onChange }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const unansweredFields = useUnansweredFields();
  const { value: askedFields = [], openSheet, sheetProps } = useSheet();

  function confirmDateChange() {
    const { dueAt } = shiftDates(document, today);
    const dueText =
      dueAt && `With today's date it is ${document.kind === "quote" ? "valid until" : "due on"} ${formatDate(dueAt)}.`;
    return confirmAction({
      title: "Date it today?",
      message: [`This draft is dated ${formatDate(document.issuedAt)}.`, dueText].filter(Boolean).join(" "),
      confirmLabel: "Date it today",
      cancelLabel: `Keep ${formatDate(document.issuedAt, "day")}`,
    });
  }

  async function openPreview() {
    if (document.issuedAt < today && (await confirmDateChange())) {
      await runWithFeedback(() => onChange(shiftDates(document, today)));
    }
    router.navigate(`/documents/${document.id}/preview`);
  }

  function generatePdf() {
    if (!checkHasLines(document)) {
      return;
    }
    if (unansweredFields.length > 0) {
      openSheet(unansweredFields);
    } else {
      openPreview();
    }
  }

  async function applyAnswers({ defaultVatPct = document.vatPct }) {
    if (defaultVatPct !== document.vatPct) {
      await onChange({ vatPct: defaultVatPct });
    }
    // Not awaited, so that the sheet closes before the question about the date.
    openPreview();
  }

  return (
    <>
      <Button label="Generate PDF" icon="document-text-outline" onPress={generatePdf} />
      <BusinessDetailsSheet {...sheetProps} fields={askedFields} draftVatPct={document.vatPct} onSaved={applyAnswers} />
    </>
  );
}
