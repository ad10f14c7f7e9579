import { subMilliseconds } from "date-fns";
import { router } from "expo-router";
import truncate from "lodash/truncate";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/lists/ListRow";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { MAX_FONT_SCALE, Text } from "@/components/Text";
import { getAppointmentInterval } from "@/domain/appointments/appointmentInterval";
import { JOB_STATUSES } from "@/domain/jobs/jobs";
import { useRecord } from "@/store/records";
import { useViewerId } from "@/store/sessionStore";
import { useTeamNames } from "@/store/useTeamNames";
import { toCalendarDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

// Equally wide digits and a column that fits "12:00 PM" keep the rows' titles aligned.
const LONGEST_TIME = "2027-01-01T12:00";
const CHARACTER_WIDTH = 8.8;
const TIME_STYLE = { fontVariant: ["tabular-nums"] };
// A longer name would push the team out of the subtitle.
const MAX_CUSTOMER_NAME_LENGTH = 28;

/**
 * An appointment in the list of the day `date`, which is YYYY-MM-DD.
 *
 * @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment, date?: string }} props
 */
export const AgendaRow = memo(function AgendaRow({ appointment, date = toCalendarDate(appointment.start) }) {
  const { formatDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const job = useRecord("jobs", appointment.jobId);
  const customer = useRecord("customers", job?.customerId);
  const customerName = truncate(customer?.name, { length: MAX_CUSTOMER_NAME_LENGTH, omission: "…" });
  const teamNames = useTeamNames(appointment.staffIds);
  const isUnread = appointment.unreadBy.includes(useViewerId());
  const isCancelled = job?.status === "cancelled";
  const { start, end } = getAppointmentInterval(appointment);
  const overnightText = joinDetails(
    toCalendarDate(start) < date && `From ${formatDate(start, "weekday")}`,
    toCalendarDate(subMilliseconds(end, 1)) > date && `Until ${formatDate(end, "weekday")}`,
  );

  const minWidth = formatDate(LONGEST_TIME, "time").length * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const timeColumn = (
    <View className="flex-row items-center gap-2.5 self-stretch">
      <View style={{ minWidth }}>
        <Text weight="semibold" style={TIME_STYLE}>
          {formatDate(start, "time")}
        </Text>
        <Text variant="caption" color="textMuted" style={TIME_STYLE}>
          {formatDate(end, "time")}
        </Text>
      </View>
      <View className={`my-0.5 w-[3px] self-stretch rounded-full ${isCancelled ? "bg-outline" : "bg-accent"}`} />
    </View>
  );
  const badges = (isUnread || isCancelled) && (
    <>
      {isUnread && <Badge tone="solid" label="New" />}
      {isCancelled && <Badge {...JOB_STATUSES.cancelled} />}
    </>
  );

  return (
    <ListRow
      leading={timeColumn}
      title={job?.title ?? "Appointment"}
      titleAccessory={<UnsyncedMark recordId={appointment.id} />}
      subtitle={joinDetails(overnightText, customerName, teamNames)}
      subtitleLineCount={2}
      summary={badges}
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    />
  );
});
