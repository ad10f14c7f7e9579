import { summarizeWorkday } from "@/domain/jobs/hours";
import { useRecordsWhere } from "@/store/records";

/** One worker's logged and suggested hours on one job and date. */
export function useWorkday({ jobId, staffId, date }) {
  const appointments = useRecordsWhere("appointments", "jobId", jobId);
  const timeEntries = useRecordsWhere("timeEntries", "jobId", jobId);
  return summarizeWorkday({ appointments, timeEntries }, { staffId, date });
}
