import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useSheet } from "@/components/overlays/useSheet";
import { useDayLabel } from "@/components/records/dateLabels";
import { DocumentRow } from "@/components/records/DocumentRow";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { formatTimeRange } from "@/domain/appointments/appointmentInterval";
import { useTeamNames } from "@/store/useTeamNames";
import { joinDetails } from "@/utils/text";

import { CollapsibleList } from "../CollapsibleList";
import { EditTimeEntrySheet } from "../hours/EditTimeEntrySheet";
import { WorkerTimeEntryRow } from "../hours/TimeEntryRow";

/**
 * A job's appointments, documents and logged hours. Further props go to `GroupedList`.
 *
 * @param {{ records: ReturnType<typeof import("./useJobRecords").useJobRecords> }} props
 */
export function JobRecordList({ records, actions = {}, ...listProps }) {
  const { upcomingAppointments, pastAppointments, documents, timeEntries } = records;
  const { value: editedEntry, openSheet, sheetProps } = useSheet();

  const sections = [
    {
      title: "Appointments",
      records: [...upcomingAppointments, ...pastAppointments],
      renderRecord: (appointment) => (
        <JobAppointmentRow appointment={appointment} isUpcoming={upcomingAppointments.includes(appointment)} />
      ),
      addAction: actions.planAppointment,
    },
    {
      title: "Quotes and invoices",
      records: documents,
      renderRecord: (document) => <DocumentRow document={document} />,
    },
    {
      title: "Logged hours",
      records: timeEntries,
      renderRecord: (entry) => <WorkerTimeEntryRow entry={entry} onPress={() => openSheet(entry)} />,
      addAction: actions.logHours,
    },
  ];

  return (
    <>
      <CollapsibleList {...listProps} sections={sections} />
      {editedEntry && <EditTimeEntrySheet {...sheetProps} entry={editedEntry} />}
    </>
  );
}

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment, isUpcoming: boolean }} props */
function JobAppointmentRow({ appointment, isUpcoming }) {
  const dayLabel = useDayLabel(appointment.start);
  const { formatDate } = useFormatter();
  const teamNames = useTeamNames(appointment.staffIds);

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" tone={isUpcoming ? "accent" : "neutral"} />}
      title={dayLabel}
      titleAccessory={<UnsyncedMark recordId={appointment.id} />}
      subtitle={joinDetails(formatTimeRange(appointment, formatDate), teamNames)}
      subtitleLineCount={2}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    />
  );
}
