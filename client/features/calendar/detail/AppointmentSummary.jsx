import { isSameDay, isSameYear } from "date-fns";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { UnsyncedBadge } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { formatDuration, formatTimeRange, getAppointmentInterval } from "@/domain/appointments/appointmentInterval";
import { getDistinctCompany } from "@/domain/customers/customers";
import { useNow } from "@/store/clock";
import { getRelativeDayLabel } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

// At a larger scale, "8:30 AM–12:30 PM" does not fit on one line.
const MAX_TIME_FONT_SCALE = 1.1;

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment }} props */
export function AppointmentSummary({ appointment, job, customer }) {
  const { formatDate } = useFormatter();
  const now = useNow();
  const { start, end } = getAppointmentInterval(appointment);
  const relativeLabel = start <= now && now < end ? "Now" : getRelativeDayLabel(start, now);
  const yearText = isSameYear(start, now) ? "" : ` ${start.getFullYear()}`;
  const endText = !isSameDay(start, end) && `ends ${formatDate(end, "weekday")}`;

  return (
    <>
      {job?.status === "cancelled" && (
        <Banner tone="danger" icon="close-circle-outline" message="This job was cancelled." />
      )}
      <Card isInverse className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text color="onInverseMuted" weight="medium" className="grow">
            {formatDate(start, "longWeekday") + yearText}
          </Text>
          {relativeLabel && <Badge tone="solid" label={relativeLabel} />}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text
            variant="display"
            color="onInverse"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          >
            {formatTimeRange(appointment, formatDate)}
          </Text>
          <Text color="onInverseMuted">{joinDetails(formatDuration(appointment.durationMin), endText)}</Text>
        </View>
        <View className="my-2 h-px bg-inverse-control" />
        <View className="items-start gap-1">
          <Text variant="figure" color="onInverse" role="heading">
            {job?.title ?? "Appointment"}
          </Text>
          {customer && <Text color="onInverseMuted">{joinDetails(customer.name, getDistinctCompany(customer))}</Text>}
          <UnsyncedBadge recordId={appointment.id} />
        </View>
      </Card>
    </>
  );
}
