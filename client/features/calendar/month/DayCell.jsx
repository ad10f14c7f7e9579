import range from "lodash/range";
import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Text } from "@/components/Text";
import { useToday } from "@/store/clock";
import { formatCount } from "@/utils/text";

const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const MAX_DOT_COUNT = 3;
// Seven columns have no room for larger text.
const MAX_GRID_FONT_SCALE = 1.3;
const DAY_STYLES = {
  selected: { className: "bg-accent", color: "onAccent", weight: "bold" },
  today: { className: "bg-accent-container", color: "accentText", weight: "bold" },
  plain: { className: "bg-surface", color: "text", weight: "medium" },
};

export function WeekdayHeader({ firstDay }) {
  return (
    <View aria-hidden className="flex-row pb-1">
      {range(firstDay, firstDay + WEEKDAY_NAMES.length).map((weekday) => (
        <Text
          key={weekday}
          variant="overline"
          weight="medium"
          color="textMuted"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className="flex-1 text-center"
        >
          {WEEKDAY_NAMES[weekday % WEEKDAY_NAMES.length]}
        </Text>
      ))}
    </View>
  );
}

/** The `dayComponent` of react-native-calendars. */
export function DayCell({ date, marking: { isSelected, appointmentCount, unreadCount }, onPress }) {
  const { formatDate } = useFormatter();
  const isToday = useToday() === date.dateString;
  const unselectedStyle = isToday ? DAY_STYLES.today : DAY_STYLES.plain;
  const { className, color, weight } = isSelected ? DAY_STYLES.selected : unselectedStyle;
  const labelParts = [
    formatDate(date.dateString, "longWeekday"),
    isToday && "today",
    appointmentCount > 0 && formatCount(appointmentCount, "appointment"),
    unreadCount > 0 && `${unreadCount} new`,
  ];

  return (
    <Pressable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      className="h-11 items-center gap-0.5 self-stretch pt-0.5 active:opacity-60"
    >
      <View className={`h-8 w-8 items-center justify-center rounded-2xl ${className}`}>
        <Text color={color} weight={weight} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {date.day}
        </Text>
        {unreadCount > 0 && (
          <View className="absolute -right-0.5 -top-0.5 h-[11px] w-[11px] rounded-full border-2 border-surface bg-text" />
        )}
      </View>
      <View className="flex-row gap-0.5">
        {range(Math.min(appointmentCount, MAX_DOT_COUNT)).map((dotIndex) => (
          <View key={dotIndex} className="h-[5px] w-[5px] rounded-full bg-accent" />
        ))}
      </View>
    </Pressable>
  );
}
