import { useFormatter } from "@/adapters/useFormatter";
import { useDateTimeLabel } from "@/components/records/dateLabels";
import { sumHours } from "@/domain/jobs/hours";
import { useRecordsWhere } from "@/store/records";

/** "Today 08:30" for the ISO `nextStart`, else "2.5 h logged". Null for a job with neither. */
export function useProgressLabel(jobId, nextStart) {
  const { formatHours } = useFormatter();
  const startLabel = useDateTimeLabel(nextStart);
  const loggedHours = sumHours(useRecordsWhere("timeEntries", "jobId", jobId));
  return startLabel ?? (loggedHours > 0 ? `${formatHours(loggedHours)} logged` : null);
}
