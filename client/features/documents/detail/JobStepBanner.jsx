import { router } from "expo-router";

import { Banner } from "@/components/Banner";
import { runWithFeedback } from "@/components/overlays/toast";
import { isInvoiced } from "@/domain/documents/documentStatus";
import { isJobOpen } from "@/domain/jobs/jobs";
import { useRecord, useRecordsWhere } from "@/store/records";
import { useJobUpdate } from "@/store/useJobUpdate";

/**
 * Offers the job's next step: an appointment after an accepted quote, and completion after a sent invoice.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function JobStepBanner({ document }) {
  const { jobId, status } = document;
  const updateJob = useJobUpdate(jobId);
  const job = useRecord("jobs", jobId);
  const hasAppointments = useRecordsWhere("appointments", "jobId", jobId).length > 0;

  if (job?.status === "planned" && status === "accepted" && !hasAppointments) {
    return (
      <Banner
        icon="calendar-outline"
        message="This job has no appointment yet."
        actionLabel="Plan"
        onPress={() => router.navigate(`/appointments/new?jobId=${jobId}`)}
      />
    );
  }
  if (job && isJobOpen(job) && isInvoiced(document)) {
    return (
      <Banner
        icon="construct-outline"
        message="This job is still open."
        actionLabel="Mark as done"
        onPress={() => runWithFeedback(() => updateJob({ status: "done" }), "Job marked as done")}
      />
    );
  }
  return null;
}
