import { useRuntime } from "@/store/runtime";

/** Returns a function that saves the changed fields of a job. */
export function useJobUpdate(jobId) {
  const { updateRecord } = useRuntime();

  return function updateJob(changedFields) {
    const { status } = changedFields;
    const optimisticFields = status && { completedAt: status === "done" ? new Date().toISOString() : null };
    return updateRecord("jobs", jobId, changedFields, { optimisticFields });
  };
}
