import { useMemo } from "react";

import { useRecordsWhere } from "@/store/records";

export function useCustomerRecords(customerId) {
  const jobs = useRecordsWhere("jobs", "customerId", customerId);
  const jobIds = jobs.map((job) => job.id);
  const appointments = useRecordsWhere("appointments", "jobId", jobIds);
  const documents = useRecordsWhere("documents", "customerId", customerId);
  const notes = useRecordsWhere("customerNotes", "customerId", customerId);

  return useMemo(() => ({ jobs, appointments, documents, notes }), [jobs, appointments, documents, notes]);
}
