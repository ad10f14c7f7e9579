import { useNavigation } from "expo-router";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useFormatter } from "@/adapters/useFormatter";
import { closeScreen } from "@/components/layout/navigation";
import { runWithFeedback } from "@/components/overlays/toast";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { buildDocumentHtml, getPdfFileName } from "@/domain/pdf";
import { getPlan } from "@/domain/subscriptions/plans";
import { useBusinessLogo } from "@/store/businessLogo";
import { useRatingPrompt } from "@/store/ratingPrompt";
import { useBusiness } from "@/store/records";

import { confirmMarkSent } from "../sendConfirmation";
import { useDocumentWrites } from "../useDocumentWrites";

/** @param {import("@/domain/documents/documentStatus").Document} document */
export function usePdfSharing(document) {
  const { printer, sharing } = useAdapters();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const business = useBusiness();
  const logoDataUri = useBusinessLogo();
  const { recordPdfGeneration, changeStatus } = useDocumentWrites();
  const { recordGeneratedDocument } = useRatingPrompt();
  // Android rejects a second share sheet.
  const { isRunning: isSharing, runTask } = useExclusiveTask();

  async function printAndShare() {
    const generatedAt = new Date();
    const isWatermarked = getPlan(business, generatedAt) === "free";
    const html = buildDocumentHtml({ document, logoDataUri, isWatermarked, formatter });
    const file = await printer.printPdf({ html, fileName: getPdfFileName(document) });
    await recordPdfGeneration(document.id, { generatedAt, isWatermarked });
    await sharing.shareFile(file);
  }

  /** The share sheet does not report whether anything was sent. `document` is still the content that was printed. */
  async function offerMarkSent() {
    if (document.status !== "draft" || !document.number || !(await confirmMarkSent(document))) {
      return;
    }
    const isMarked = await runWithFeedback(() => changeStatus(document, "sent"), "Marked as sent");
    if (isMarked && navigation.isFocused()) {
      closeScreen();
    }
  }

  async function sharePdf() {
    const isShared = await runTask(() => runWithFeedback(printAndShare));
    if (isShared) {
      await offerMarkSent();
      await recordGeneratedDocument(document.id);
    }
  }

  return { isSharing, sharePdf };
}
