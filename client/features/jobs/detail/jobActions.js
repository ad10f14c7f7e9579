import { router } from "expo-router";

import { findValidDocument } from "@/domain/jobs/jobProgress";

/**
 * The owner's actions on `job`, by the names that `getNextActionName` returns. Each holds the props of a button.
 *
 * @param {import("@/domain/jobs/jobs").Job} job
 */
export function buildJobActions(job, documents, { onChangeStatus, onLogHours, onSuggestPrice }) {
  const createDocument = (kind) => router.navigate(`/documents/new?jobId=${job.id}&kind=${kind}`);
  const openInvoice = () => router.push(`/documents/${findValidDocument(documents, "invoice").id}`);
  const planAppointment = () => router.push(`/appointments/new?jobId=${job.id}`);

  return {
    suggestPrice: { label: "Suggest price", icon: "pricetag-outline", onPress: onSuggestPrice },
    createQuote: { label: "Create quote", icon: "document-text-outline", onPress: () => createDocument("quote") },
    createInvoice: { label: "Create invoice", icon: "receipt-outline", onPress: () => createDocument("invoice") },
    openInvoice: { label: "Open invoice", icon: "receipt-outline", onPress: openInvoice },
    planAppointment: { label: "Plan appointment", icon: "calendar-outline", onPress: planAppointment },
    logHours: { label: "Log hours", icon: "time-outline", onPress: onLogHours },
    startJob: { label: "Start job", icon: "play-outline", onPress: () => onChangeStatus("active") },
    completeJob: { label: "Mark as done", icon: "checkmark", onPress: () => onChangeStatus("done") },
    reopenJob: { label: "Reopen job", icon: "refresh", onPress: () => onChangeStatus("planned") },
  };
}
