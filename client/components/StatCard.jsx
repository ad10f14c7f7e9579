import { Fragment } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";

const DIGIT_WIDTH = 10.5;
const HORIZONTAL_INSETS = 60;

/**
 * Figures side by side, or one per row if they would not fit.
 *
 * @param {{ stats: { label: string, value: string, color?: string, onPress?: () => void }[] }} props
 */
export function StatCard({ stats }) {
  const { width, fontScale } = useWindowDimensions();
  const widestValueWidth = Math.max(...stats.map(({ value }) => value.length)) * DIGIT_WIDTH * fontScale;
  const isStacked = widestValueWidth * stats.length > width - HORIZONTAL_INSETS;

  return (
    <Card className={isStacked ? "" : "flex-row"}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View className={`bg-border ${isStacked ? "ml-3.5 h-px" : "my-3 w-px"}`} />}
          <Stat {...stat} isStacked={isStacked} />
        </Fragment>
      ))}
    </Card>
  );
}

function Stat({ label, value, color = "text", isStacked, onPress }) {
  const Container = onPress ? Pressable : View;
  const layoutClassName = isStacked ? "min-h-11 flex-row-reverse justify-between px-3.5" : "flex-1 px-1 py-3";

  return (
    <Container
      accessible
      role={onPress ? "button" : "group"}
      aria-label={`${label}: ${value}`}
      onPress={onPress && (() => onPress())}
      className={`items-center ${layoutClassName} ${onPress ? "active:bg-surface-variant" : ""}`}
    >
      <Text variant="figure" color={color} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" className="text-center">
        {label}
      </Text>
    </Container>
  );
}
