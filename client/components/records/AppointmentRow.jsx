import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { useRecord, useRecordsById } from "@/store/records";
import { getFirstName, joinDetails } from "@/utils/text";

import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { UnsyncedMark } from "./UnsyncedMark";

/** @param {{ appointment: import("@/api/schema").components["schemas"]["AppointmentResponse"] }} props */
export function AppointmentRow({ appointment }) {
  const { formatDate } = useFormatter();
  const job = useRecord("jobs", appointment.jobId);
  const startText = `${formatDate(appointment.start, "weekday")}, ${formatDate(appointment.start, "time")}`;

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" tone="accent" />}
      title={job?.title ?? "Appointment"}
      titleAccessory={<UnsyncedMark recordId={appointment.id} />}
      subtitle={joinDetails(startText, useTeamNames(appointment.staffIds))}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    />
  );
}

/** "Anna, Marek" */
export function useTeamNames(staffIds) {
  const staffById = useRecordsById("staff");
  return staffIds.flatMap((staffId) => (staffById[staffId] ? getFirstName(staffById[staffId].name) : [])).join(", ");
}
