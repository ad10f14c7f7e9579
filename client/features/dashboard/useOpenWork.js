import sortBy from "lodash/sortBy";
import { useMemo } from "react";

import { sortByStart } from "@/domain/appointments/appointmentIndex";
import { isOpenQuote, isOverdue, sumDocuments } from "@/domain/documents/documentStatus";
import { isAppointmentCancelled } from "@/domain/jobs/jobs";
import { useDayAppointments } from "@/store/appointmentIndex";
import { useToday } from "@/store/clock";
import { useBusiness, useRecordsById, useRecordsWhere } from "@/store/records";

/** The figures that come from the device's records, each with those records, oldest first, and the URL of its list. */
export function useOpenWork() {
  const today = useToday();
  const { currency } = useBusiness();
  const appointments = sortByStart(useDayAppointments(today));
  const jobsById = useRecordsById("jobs");
  const sentDocuments = useRecordsWhere("documents", "status", "sent");

  return useMemo(() => {
    const bookedAppointments = appointments.filter((appointment) => !isAppointmentCancelled(appointment, jobsById));
    const sums = sumDocuments(sentDocuments, { currency, today });
    const openQuotes = sentDocuments.filter(isOpenQuote);
    const overdueInvoices = sentDocuments.filter((document) => isOverdue(document, today));
    return {
      appointments: { records: bookedAppointments, url: `/calendar?date=${today}` },
      openQuotes: {
        records: sortBy(openQuotes, "issuedAt", "createdAt"),
        sum: sums.openQuotes,
        url: "/documents?filter=openQuotes",
      },
      overdue: {
        records: sortBy(overdueInvoices, "dueAt", "createdAt"),
        sum: sums.overdue,
        url: "/documents?filter=overdue",
      },
    };
  }, [appointments, jobsById, sentDocuments, currency, today]);
}
