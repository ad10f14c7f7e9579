import { router } from "expo-router";

import { IconButton } from "@/components/IconButton";
import { StackHeader } from "@/components/layout/StackHeader";
import { confirmAction } from "@/components/overlays/dialog";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { runWithFeedback, showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { JobPickerSheet } from "@/components/records/JobPickerSheet";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { buildDuplicate } from "@/domain/documents/documentDrafts";
import { getPendingNumberLabel } from "@/domain/documents/documentStatus";
import { getDocumentTitle } from "@/domain/pdf/wording";
import { useToday } from "@/store/clock";
import { useRecord } from "@/store/records";

import { confirmMarkSent } from "../sendConfirmation";
import { getDocument } from "../useDocument";
import { useDocumentWrites } from "../useDocumentWrites";
import { BusinessDetailsSheet } from "./BusinessDetailsSheet";
import { useDraftChecks } from "./useDraftChecks";

/**
 * The title, and the menu of the actions that the document's kind and status allow.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function DocumentHeader({ document }) {
  const { id, kind, status, number, jobId, customerId } = document;
  const { createDraft, changeStatus } = useDocumentWrites();
  const confirmDeletion = useRecordDeletion("documents");
  const job = useRecord("jobs", jobId);
  const customer = useRecord("customers", customerId);
  const today = useToday();
  const menuSheet = useSheet();
  const jobSheet = useSheet();
  const { checkDraft, detailsSheetProps } = useDraftChecks(document, markSent);
  // Each duplicate consumes a document number.
  const { runTask } = useExclusiveTask();
  const documentName = number ?? `this ${kind}`;

  function requestMarkSent() {
    if (number) {
      checkDraft();
    } else {
      showErrorToast(`This ${kind} needs its number first. It gets one as soon as you're online.`);
    }
  }

  async function markSent() {
    // `checkDraft` may have changed `vatPct` and `issuer` since this render.
    const draft = getDocument(id);
    if (draft && (await confirmMarkSent(draft))) {
      await runWithFeedback(() => changeStatus(draft, "sent"), "Marked as sent");
    }
  }

  async function duplicateDocument(targetJob) {
    async function openDuplicate() {
      const duplicateId = await createDraft(buildDuplicate(document, { jobId: targetJob.id, today }));
      router.push(`/documents/${duplicateId}`);
    }
    await runTask(() => runWithFeedback(openDuplicate, "Duplicated as a new draft"));
  }

  async function markVoid() {
    const isConfirmed = await confirmAction({
      title: `Mark ${documentName} as void?`,
      message: "It stays in your list with its number, but no longer counts in any sum. This can't be undone.",
      confirmLabel: "Mark as void",
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWithFeedback(() => changeStatus(document, "void"), "Marked as void");
    }
  }

  function deleteQuote() {
    return confirmDeletion(id, {
      title: `Delete ${documentName}?`,
      message: "The quote and its lines are deleted for good. The job stays.",
      successMessage: "Quote deleted",
    });
  }

  const items = [
    status === "draft" && { label: "Mark as sent", icon: "paper-plane-outline", onPress: requestMarkSent },
    status === "paid" && {
      label: "Mark as unpaid",
      icon: "arrow-undo-outline",
      onPress: () => runWithFeedback(() => changeStatus(document, "sent"), "Marked as unpaid"),
    },
    {
      label: "Duplicate",
      subtitle: job ? "A new draft with the same lines" : "The job was deleted, so choose another",
      icon: "copy-outline",
      onPress: job ? () => duplicateDocument(job) : jobSheet.openSheet,
    },
    customer && {
      label: "Open customer",
      icon: "person-outline",
      onPress: () => router.push(`/customers/${customerId}`),
    },
    status !== "void" && { label: "Mark as void", icon: "ban-outline", tone: "danger", onPress: markVoid },
    kind === "quote" && { label: "Delete quote", icon: "trash-outline", tone: "danger", onPress: deleteQuote },
  ];

  return (
    <StackHeader title={number ? getDocumentTitle(document) : getPendingNumberLabel(kind)}>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menuSheet.openSheet} />
      <MenuSheet {...menuSheet.sheetProps} title={getDocumentTitle(document)} items={items} />
      <JobPickerSheet {...jobSheet.sheetProps} onSelect={duplicateDocument} />
      <BusinessDetailsSheet {...detailsSheetProps} />
    </StackHeader>
  );
}
