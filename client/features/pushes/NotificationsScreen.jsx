import { setHours, startOfToday } from "date-fns";
import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { Banner } from "@/components/Banner";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { EmptyRow } from "@/components/lists/EmptyRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useDateTimeLabel } from "@/components/records/dateLabels";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Text } from "@/components/Text";
import { useNotificationSettings } from "@/store/notificationSettings";
import { openPaywall } from "@/store/plan";
import { usePushAllocation } from "@/store/pushAllocation";
import { useIsOwner } from "@/store/sessionStore";

import { PermissionDeniedCard } from "./PermissionDeniedCard";
import { TipCard } from "./TipCard";
import { usePlannedPushes } from "./usePlannedPushes";

const LISTED_REMINDER_COUNT = 3;
// The hour at which the server schedules the daily tip.
const TIP_HOUR = 8;

export function NotificationsScreen() {
  const { permission, areRemindersOn } = useNotificationSettings();
  const isOwner = useIsOwner();

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      <ScrollContent isRefreshable>
        <SyncNotice />
        {permission === "denied" ? <PermissionDeniedCard /> : <PushSwitches />}
        {permission !== "denied" && <DailyCapBanner />}
        {areRemindersOn && <NextReminders />}
        {isOwner && <TipCard />}
      </ScrollContent>
    </Screen>
  );
}

function PushSwitches() {
  const { formatDate } = useFormatter();
  const { areRemindersOn, areTipsOn, setPushEnabled } = useNotificationSettings();
  const isOwner = useIsOwner();

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile icon="alarm-outline" tone="accent" />}
        title="Reminders"
        subtitle="An hour before each appointment"
        isOn={areRemindersOn}
        onChange={(isOn) => setPushEnabled("reminder", isOn)}
      />
      {isOwner && (
        <SwitchRow
          leading={<IconTile icon="bulb-outline" tone="accent" />}
          title="Daily tip"
          subtitle={`Every morning at ${formatDate(setHours(startOfToday(), TIP_HOUR), "time")}`}
          isOn={areTipsOn}
          onChange={(isOn) => setPushEnabled("tip", isOn)}
        />
      )}
    </RowGroup>
  );
}

function DailyCapBanner() {
  const dailyCap = usePushAllocation()?.dailyCap;
  const isOwner = useIsOwner();
  if (!dailyCap) {
    return null;
  }
  return (
    <Banner
      icon="lock-closed-outline"
      message={`The free plan sends ${dailyCap} notifications a day. Any more wait until the next day.`}
      {...(isOwner && { actionLabel: "Upgrade", onPress: () => openPaywall("pushes") })}
    />
  );
}

function NextReminders() {
  const reminders = usePlannedPushes()?.filter((push) => push.kind === "reminder");
  if (!reminders) {
    return null;
  }

  return (
    <>
      <RowGroup title="Next reminders">
        {reminders.length === 0 && <EmptyRow message="None yet. Each new appointment gets one." />}
        {reminders.slice(0, LISTED_REMINDER_COUNT).map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" className="px-1">
        Open Crewslate online to get reminders for appointments made on another phone.
      </Text>
    </>
  );
}

function ReminderRow({ reminder: { title, dueAt, appointmentId } }) {
  return (
    <ListRow
      leading={<IconTile icon="notifications-outline" />}
      title={title}
      subtitle={useDateTimeLabel(dueAt)}
      onPress={() => router.push(`/appointments/${appointmentId}`)}
    />
  );
}
