import { useCallback, useMemo } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useFormatter } from "@/adapters/useFormatter";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { countUnreadAppointments, getDayAppointments } from "@/domain/appointments/appointmentIndex";
import { useToday } from "@/store/clock";
import { useViewerId } from "@/store/sessionStore";

import { chooseMonthDate, listMonthDates } from "./dateSelection";
import { DayCell, WeekdayHeader } from "./DayCell";

// The library reads its theme once, so the cells and the card supply every colour.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const SWIPE_DISTANCE = 32;
const MAX_SWIPE_DRIFT = 20;

/** The month of `selectedDate`. Opening another month selects one of its days. */
export function MonthCard({ index, selectedDate, onSelectDate }) {
  const { formatDate } = useFormatter();
  const { firstWeekday } = useAdapters().locale;
  const today = useToday();
  const markedDates = useMarkedDates(index, selectedDate);

  // A stable callback lets the library skip the cells whose marking has not changed.
  const selectDay = useCallback(({ dateString }) => onSelectDate(dateString), [onSelectDate]);
  const openMonth = (monthOffset) =>
    onSelectDate(chooseMonthDate(listMonthDates(selectedDate, monthOffset), { index, today }));
  // The library's own swipe does not work with `customHeader`.
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-MAX_SWIPE_DRIFT, MAX_SWIPE_DRIFT])
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted) {
        // `translationX` counts from the activation, so it can be 0 after a short flick.
        openMonth((translationX || velocityX) < 0 ? 1 : -1);
      }
    });

  return (
    <Card className="pb-1.5">
      <View className="flex-row items-center pl-4 pr-1 pt-1">
        <Text variant="heading" role="heading" accessibilityLiveRegion="polite" className="flex-1">
          {formatDate(selectedDate, "monthYear")}
        </Text>
        {selectedDate !== today && (
          <TextButton
            variant="caption"
            label="Today"
            accessibilityLabel="Go to today"
            onPress={() => onSelectDate(today)}
          />
        )}
        <IconButton
          variant="plain"
          color="text"
          icon="chevron-back"
          label="Previous month"
          onPress={() => openMonth(-1)}
        />
        <IconButton
          variant="plain"
          color="text"
          icon="chevron-forward"
          label="Next month"
          onPress={() => openMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            key={selectedDate.slice(0, "YYYY-MM".length)}
            current={selectedDate}
            firstDay={firstWeekday}
            hideExtraDays
            theme={CALENDAR_THEME}
            markedDates={markedDates}
            customHeader={WeekdayHeader}
            dayComponent={DayCell}
            onDayPress={selectDay}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

function useMarkedDates(index, selectedDate) {
  const viewerId = useViewerId();

  return useMemo(() => {
    function buildMarking(date) {
      return {
        isSelected: date === selectedDate,
        appointmentCount: getDayAppointments(index, date).length,
        unreadCount: countUnreadAppointments(index, viewerId, date),
      };
    }
    return Object.fromEntries(listMonthDates(selectedDate).map((date) => [date, buildMarking(date)]));
  }, [index, selectedDate, viewerId]);
}
