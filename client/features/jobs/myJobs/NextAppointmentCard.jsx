import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { openDirections, startCall } from "@/components/deviceActions";
import { DoubleTapGuard } from "@/components/DoubleTapGuard";
import { Icon } from "@/components/Icon";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { runWithFeedback } from "@/components/overlays/toast";
import { useDayLabel } from "@/components/records/dateLabels";
import { Text } from "@/components/Text";
import { formatTimeRange } from "@/domain/appointments/appointmentInterval";
import { useAppointmentActions } from "@/store/appointmentActions";
import { useNow } from "@/store/clock";
import { useRecord } from "@/store/records";
import { useViewerId } from "@/store/sessionStore";
import { joinDetails, joinLines } from "@/utils/text";

// In points at normal font size. Below it, the icon would make the arrival button's label wrap.
const MIN_WIDTH_FOR_ARRIVAL_ICON = 350;

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment, isArrivalDue: boolean }} props */
export function NextAppointmentCard({ appointment, isArrivalDue }) {
  const { markRead, recordArrival } = useAppointmentActions();
  const { title, site, customerId } = useRecord("jobs", appointment.jobId);
  const customer = useRecord("customers", customerId);
  const { width } = useScaledWindowSize();
  const shortcuts = [
    site.address && { label: "Directions", icon: "navigate", onPress: () => openDirections(site.address) },
    customer?.phone && { label: "Call", icon: "call", onPress: () => startCall(customer.phone) },
  ].filter(Boolean);

  async function saveArrival() {
    await recordArrival(appointment);
    await markRead([appointment]);
  }

  return (
    <Card isInverse className="gap-3.5 p-4">
      <Pressable
        role="button"
        onPress={() => router.push(`/appointments/${appointment.id}`)}
        className="active:opacity-60"
      >
        <ScheduleLine appointment={appointment} />
        <Text variant="title" color="onInverse" numberOfLines={2} className="mt-1.5">
          {title}
        </Text>
        <Text color="onInverseMuted">{joinDetails(customer?.name, joinLines(site.address))}</Text>
        {Boolean(site.accessNote) && (
          <View className="mt-2.5 flex-row gap-2">
            <Icon name="key-outline" size={18} color="accent" />
            <Text color="onInverse" numberOfLines={4} className="flex-1">
              {site.accessNote}
            </Text>
          </View>
        )}
      </Pressable>
      {(isArrivalDue || shortcuts.length > 0) && (
        <View className="flex-row gap-2">
          {isArrivalDue && (
            <View className="flex-1">
              <Button
                label="I've arrived"
                icon={width >= MIN_WIDTH_FOR_ARRIVAL_ICON ? "checkmark" : undefined}
                onPress={() => runWithFeedback(saveArrival, "Arrival recorded")}
              />
            </View>
          )}
          {shortcuts.map((shortcut) => (
            <ShortcutButton key={shortcut.label} {...shortcut} isCompact={isArrivalDue} />
          ))}
          {!isArrivalDue && <DoubleTapGuard />}
        </View>
      )}
    </Card>
  );
}

function ScheduleLine({ appointment }) {
  const { formatDate } = useFormatter();
  const viewerId = useViewerId();
  const hasStarted = new Date(appointment.start) <= useNow();
  const dayLabel = useDayLabel(appointment.start);
  const timeRangeLabel = formatTimeRange(appointment, formatDate);
  const arrivedAt = appointment.arrivals[viewerId];

  return (
    <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text variant="caption" color="onInverseMuted">
        {hasStarted ? joinDetails("Now", timeRangeLabel) : joinDetails("Next", `${dayLabel} ${timeRangeLabel}`)}
      </Text>
      {arrivedAt ? (
        <Badge tone="success" icon="checkmark" label={`Arrived ${formatDate(arrivedAt, "time")}`} />
      ) : (
        appointment.unreadBy.includes(viewerId) && <Badge tone="solid" label="New" />
      )}
    </View>
  );
}

function ShortcutButton({ label, icon, isCompact, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-button bg-inverse-control active:opacity-60 ${isCompact ? "w-12" : "grow"}`}
    >
      <Icon name={icon} color="onInverse" />
      {!isCompact && (
        <Text variant="heading" color="onInverse">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
