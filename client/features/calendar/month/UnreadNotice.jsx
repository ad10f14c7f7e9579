import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import { useMemo } from "react";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { GroupedList } from "@/components/lists/GroupedList";
import { Sheet } from "@/components/overlays/Sheet";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { sortByStart } from "@/domain/appointments/appointmentIndex";
import { useAppointmentActions } from "@/store/appointmentActions";
import { useUnreadAppointments } from "@/store/appointmentIndex";
import { useToday } from "@/store/clock";
import { useIsOwner } from "@/store/sessionStore";
import { toCalendarDate } from "@/utils/dates";
import { formatCount } from "@/utils/text";

import { AgendaRow } from "./AgendaRow";

/** Counts the unread appointments of all days, and lists them in a sheet. */
export function UnreadNotice() {
  const unreadAppointments = useUnreadAppointments();
  const isOwner = useIsOwner();
  const { markRead } = useAppointmentActions();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const { isRunning: isMarkingAll, runTask } = useExclusiveTask();
  const unreadCount = unreadAppointments.length;

  if (unreadCount === 0 && sheetProps.isOpen) {
    closeSheet();
  }

  async function markAllRead() {
    closeSheet();
    await runTask(() => runWithFeedback(() => markRead(unreadAppointments), "All marked as read"));
  }

  return (
    <>
      {unreadCount > 0 && !isMarkingAll && (
        <Banner
          icon="notifications-outline"
          message={formatCount(unreadCount, "new appointment")}
          actionLabel="View"
          onPress={openSheet}
        />
      )}
      <Sheet {...sheetProps} title="New or changed" isFullHeight>
        <UnreadList appointments={unreadAppointments} />
        {isOwner && (
          <View className="px-4 pb-4">
            <Button label="Mark all as read" icon="checkmark-done" onPress={markAllRead} />
          </View>
        )}
      </Sheet>
    </>
  );
}

/**
 * Days from today come first, then earlier days, latest first.
 *
 * @param {{ appointments: import("@/domain/appointments/appointmentInterval").Appointment[] }} props
 */
function UnreadList({ appointments }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const sections = useMemo(() => {
    const days = Object.entries(groupBy(sortByStart(appointments), ({ start }) => toCalendarDate(start)));
    const [upcomingDays, pastDays] = partition(days, ([date]) => date >= today);
    return [...upcomingDays, ...pastDays.reverse()].map(([date, items]) => ({
      title: formatDate(date, date >= today ? "longWeekday" : "date"),
      items,
    }));
  }, [appointments, today, formatDate]);

  return <GroupedList sections={sections} renderRow={(appointment) => <AgendaRow appointment={appointment} />} />;
}
