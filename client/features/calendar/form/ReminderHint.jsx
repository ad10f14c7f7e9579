import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { HintLine } from "@/components/HintLine";
import { TextButton } from "@/components/TextButton";
import { getCapEffect, getReminderTime } from "@/domain/pushes/reminders";
import { useNow } from "@/store/clock";
import { useNotificationSettings } from "@/store/notificationSettings";
import { openPaywall } from "@/store/plan";
import { usePushAllocation } from "@/store/pushAllocation";
import { useRecord } from "@/store/records";

/**
 * Says whether and when an appointment at `start` gets its reminder. A new appointment has no `appointmentId`.
 *
 * @param {{ start: Date, jobId: string | null, hasStaff?: boolean, appointmentId?: string }} props
 */
export function ReminderHint({ start, jobId, hasStaff = false, appointmentId }) {
  const { formatDate } = useFormatter();
  const { permission, areRemindersOn, setPushEnabled } = useNotificationSettings();
  const job = useRecord("jobs", jobId);
  const savedAppointment = useRecord("appointments", appointmentId);
  const { effect, cap } = getCapEffect(usePushAllocation(), { start, savedAppointment });
  const now = useNow();
  const reminderTime = getReminderTime(start);

  if (job?.status === "cancelled") {
    return <HintLine icon="notifications-off-outline" message="No reminder, because this job was cancelled." />;
  }
  if (reminderTime <= now) {
    const reason = start <= now ? "this time has passed" : "this starts within the hour";
    return <HintLine icon="notifications-off-outline" message={`No reminder, because ${reason}.`} />;
  }
  if (effect === "held") {
    return (
      <HintLine
        icon="time-outline"
        message={`The free plan sends ${cap} reminders a day, so this one waits until the next day.`}
      >
        <TextButton label="Upgrade" variant="caption" onPress={() => openPaywall("pushes")} />
      </HintLine>
    );
  }

  const time = formatDate(reminderTime, "time");
  const capNote =
    effect === "displacesLater" ? ` The free plan sends ${cap} a day, so a later one waits until the next day.` : "";
  if (areRemindersOn) {
    return (
      <HintLine
        icon="notifications-outline"
        message={`${hasStaff ? "The team gets" : "You get"} a reminder at ${time}.${capNote}`}
      />
    );
  }

  const message = hasStaff ? `The team gets a reminder at ${time}. Your own are off.` : `Want a reminder at ${time}?`;
  return (
    <HintLine icon="notifications-outline" message={message + capNote}>
      <TextButton
        label="Turn on"
        accessibilityLabel="Turn on reminders"
        variant="caption"
        onPress={() => (permission === "denied" ? router.push("/notifications") : setPushEnabled("reminder", true))}
      />
    </HintLine>
  );
}
