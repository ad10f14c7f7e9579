import clamp from "lodash/clamp";
import { memo, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { CurveType, LineChart } from "react-native-gifted-charts";

import { useFormatter } from "@/adapters/useFormatter";
import { Text } from "@/components/Text";
import { useColors } from "@/components/theme/useColors";
import { SCREEN_PADDING } from "@/config/theme";

const CARD_INSET = 8;
const PLOT_HEIGHT = 80;
const PLOT_TOP = 14;
const MARKER_SIZE = 12;
// A shorter horizontal movement leaves the gesture to the scroll view.
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * One adjustable control: a tap, a drag or a screen reader's swipe selects a month.
 *
 * @param {{ trend: import("@/domain/dashboard").Dashboard["trend"] }} props At least one month must have revenue.
 */
export function TrendChart({ trend, selectedIndex, selectionText, onSelect }) {
  const { formatDate } = useFormatter();
  const width = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_INSET);
  const columnWidth = width / trend.length;
  const pointHeights = useMemo(() => {
    const maxRevenue = Math.max(...trend.map(({ revenue }) => revenue));
    return trend.map(({ revenue }) => (revenue / maxRevenue) * PLOT_HEIGHT);
  }, [trend]);

  const selectIndex = (index) => onSelect(clamp(index, 0, trend.length - 1));
  const selectColumn = ({ x }) => selectIndex(Math.floor(x / columnWidth));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectColumn),
  );
  const markerStyle = {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    left: (selectedIndex + 0.5) * columnWidth - MARKER_SIZE / 2,
    top: PLOT_TOP + PLOT_HEIGHT - pointHeights[selectedIndex] - MARKER_SIZE / 2,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS derives the adjustable trait only from this value, not from role="slider".
        accessibilityRole="adjustable"
        aria-label="Revenue by month"
        aria-valuemin={0}
        aria-valuemax={trend.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={{ width, alignSelf: "center" }}
      >
        <View style={{ height: PLOT_TOP + PLOT_HEIGHT + MARKER_SIZE, pointerEvents: "none" }}>
          <TrendLine pointHeights={pointHeights} columnWidth={columnWidth} />
          <View className="absolute rounded-full border-2 border-on-inverse bg-accent" style={markerStyle} />
        </View>
        <View className="flex-row">
          {trend.map(({ month }, index) => (
            <Text
              key={month}
              variant="micro"
              weight={index === selectedIndex ? "bold" : "regular"}
              color={index === selectedIndex ? "accent" : "onInverseMuted"}
              className="flex-1 text-center"
            >
              {formatDate(month, "month")[0]}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

// Memoised, because LineChart rebuilds its paths for each new `data` array, and a drag changes only the marker.
const TrendLine = memo(function TrendLine({ pointHeights, columnWidth }) {
  const { accent } = useColors();
  const lastIndex = pointHeights.length - 1;

  return (
    <LineChart
      data={pointHeights.map((value) => ({ value }))}
      height={PLOT_HEIGHT}
      maxValue={PLOT_HEIGHT}
      width={columnWidth * pointHeights.length}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      endSpacing={0}
      areaChart
      curved
      // The default curve overshoots, and would dip below zero beside a month without revenue.
      curveType={CurveType.QUADRATIC}
      color={accent}
      thickness={2.5}
      // The current month is incomplete.
      lineSegments={[{ startIndex: lastIndex - 1, endIndex: lastIndex, strokeDashArray: [3, 4] }]}
      startFillColor={accent}
      endFillColor={accent}
      startOpacity={0.4}
      endOpacity={0}
      disableScroll
      hideDataPoints
      hideAxesAndRules
      yAxisLabelWidth={0}
      yAxisThickness={0}
      // LineChart draws its line one point above the plot area.
      yAxisExtraHeight={PLOT_TOP + 1}
      xAxisThickness={0}
    />
  );
});
