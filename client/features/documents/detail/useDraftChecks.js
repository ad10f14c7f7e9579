import { useFormatter } from "@/adapters/useFormatter";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback, showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { countLines } from "@/domain/documents/documentDrafts";
import { useBusiness } from "@/store/records";

import { useDocumentWrites } from "../useDocumentWrites";
import { useUnansweredFields } from "./BusinessDetailsSheet";

/**
 * The checks before `draft` is printed or sent: its lines, the business details and the VAT rate. `checkDraft` calls
 * `onChecked` once they pass. The caller renders a `BusinessDetailsSheet` with `detailsSheetProps`.
 *
 * @param {import("@/domain/documents/documentStatus").Document} draft
 */
export function useDraftChecks(draft, onChecked) {
  const { formatNumber } = useFormatter();
  const { defaultVatPct } = useBusiness();
  const { updateDraft } = useDocumentWrites();
  const unansweredFields = useUnansweredFields();
  const { value: fields = [], openSheet, sheetProps } = useSheet();

  function confirmDefaultVat() {
    const label = `Add ${formatNumber(defaultVatPct)}% VAT`;
    return confirmAction({
      title: `${label}?`,
      message: `This ${draft.kind} has no VAT, but you usually charge it.`,
      confirmLabel: label,
      cancelLabel: "Without VAT",
    });
  }

  /** A draft that was created while `defaultVatPct` was null has a `vatPct` of 0 that the owner never selected. */
  async function checkVat() {
    const isVatAdded = draft.vatPct === 0 && defaultVatPct > 0 && (await confirmDefaultVat());
    if (!isVatAdded || (await runWithFeedback(() => updateDraft(draft.id, { vatPct: defaultVatPct })))) {
      onChecked();
    }
  }

  function checkDraft() {
    if (countLines(draft) === 0) {
      showErrorToast("Add labour or a material first.");
    } else if (unansweredFields.length > 0) {
      openSheet(unansweredFields);
    } else {
      checkVat();
    }
  }

  async function applyAnswers({ defaultVatPct: vatPct = draft.vatPct }) {
    if (vatPct !== draft.vatPct) {
      await updateDraft(draft.id, { vatPct });
    }
    // Not awaited, so that the sheet closes before a dialog is answered.
    checkVat();
  }

  return { checkDraft, detailsSheetProps: { ...sheetProps, fields, draft, onSaved: applyAnswers } };
}
