import { buildCopies } from "@/domain/documents/documentCopies";
import { calculateCheckedTotals, getShownContent } from "@/domain/documents/documentDrafts";
import { getRecords } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { BUSINESS_RECORD_ID } from "@/sync/collections";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

/** The queued writes to documents, each with the fields that the server will set in response. */
export function useDocumentWrites() {
  const { createRecord, updateRecord, runAction } = useRuntime();

  return {
    /**
     * @param {Schemas["DocumentCreate"]} draft
     * @returns {Promise<string>} The id of the new document.
     */
    async createDraft(draft) {
      const { businesses, jobs, customers } = getRecords();
      const job = jobs.get(draft.jobId);
      const sources = { business: businesses.get(BUSINESS_RECORD_ID), job, customer: customers.get(job.customerId) };
      const optimisticFields = { ...calculateCheckedTotals(draft), ...buildCopies(sources) };
      return createRecord("documents", draft, { optimisticFields });
    },

    /** @param {Schemas["DocumentUpdate"]} changedFields */
    async updateDraft(documentId, changedFields) {
      const optimisticFields = calculateCheckedTotals({ ...getRecords().documents.get(documentId), ...changedFields });
      await updateRecord("documents", documentId, changedFields, { optimisticFields });
    },

    /** @param {Schemas["DocumentResponse"]} shownDocument From `useDocument`. A draft is frozen with this content. */
    changeStatus(shownDocument, status, paidAt = null) {
      const { id, customerId, jobTitle, issuer, recipient } = shownDocument;
      // The server reads `shownContent` on a paid invoice as a delayed send, and would not undo the payment.
      const isFirstSend = shownDocument.status === "draft" && status === "sent";
      return runAction("documents", id, {
        action: "status",
        payload: isFirstSend ? { status, shownContent: getShownContent(shownDocument) } : { status, paidAt },
        optimisticFields: { status, paidAt, customerId, jobTitle, issuer, recipient },
      });
    },

    recordPdfGeneration(documentId, { generatedAt, isWatermarked }) {
      return runAction("documents", documentId, {
        action: "pdf-generations",
        payload: { generatedAt: generatedAt.toISOString() },
        optimisticFields: { watermarked: isWatermarked },
        isDiscardable: true,
      });
    },
  };
}
