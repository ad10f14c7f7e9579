import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { formatTimeRange } from "@/domain/appointments/appointmentInterval";
import { JOB_STATUSES } from "@/domain/jobs/jobs";
import { useRecord } from "@/store/records";
import { useTeamNames } from "@/store/useTeamNames";
import { joinDetails } from "@/utils/text";

import { Badge } from "../Badge";
import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { UnsyncedMark } from "../sync/UnsyncedMark";
import { useDateTimeLabel } from "./dateLabels";

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment, hasDate?: boolean }} props */
export function AppointmentRow({ appointment, hasDate = true }) {
  const { formatDate } = useFormatter();
  const job = useRecord("jobs", appointment.jobId);
  const startLabel = useDateTimeLabel(appointment.start);
  const timeText = hasDate ? startLabel : formatTimeRange(appointment, formatDate);

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" tone="accent" />}
      title={job?.title ?? "Appointment"}
      titleAccessory={<UnsyncedMark recordId={appointment.id} />}
      subtitle={joinDetails(timeText, useTeamNames(appointment.staffIds))}
      subtitleLineCount={2}
      summary={job?.status === "cancelled" && <Badge {...JOB_STATUSES.cancelled} />}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    />
  );
}
