import { useLocalSearchParams } from "expo-router";

import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { DeletedRecordBanner, useEditedRecord } from "@/components/records/editedRecord";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { useJobUpdate } from "@/store/useJobUpdate";

import { JobForm } from "./JobForm";

export function EditJobScreen() {
  const { id: jobId } = useLocalSearchParams();
  const { record: job, isDeleted } = useEditedRecord("jobs", jobId);
  const updateJob = useJobUpdate(jobId);

  async function saveJob(_, changedValues) {
    await updateJob(changedValues);
    showToast("Job saved");
    closeScreen();
  }

  if (!job) {
    return <RecordNotFound title="This job was deleted" />;
  }
  return <JobForm title="Edit job" job={job} leadingContent={isDeleted && <DeletedRecordBanner />} onSave={saveJob} />;
}
