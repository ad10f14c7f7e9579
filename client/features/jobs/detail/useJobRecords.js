import orderBy from "lodash/orderBy";
import { useMemo } from "react";

import { sortTimeEntries } from "@/domain/jobs/hours";
import { partitionAppointments } from "@/domain/jobs/jobProgress";
import { useNow } from "@/store/clock";
import { useRecordsWhere } from "@/store/records";

/** A job's records in display order. A staff member has only their own appointments and time entries. */
export function useJobRecords(jobId) {
  const appointments = useRecordsWhere("appointments", "jobId", jobId);
  const timeEntries = useRecordsWhere("timeEntries", "jobId", jobId);
  const documents = useRecordsWhere("documents", "jobId", jobId);
  const now = useNow();

  return useMemo(
    () => ({
      ...partitionAppointments(appointments, now),
      timeEntries: sortTimeEntries(timeEntries),
      documents: orderBy(documents, "createdAt", "desc"),
    }),
    [appointments, timeEntries, documents, now],
  );
}
