import { Pressable, View } from "react-native";

import { Icon } from "../Icon";
import { useScaledWindowSize } from "../layout/useScaledWindowSize";
import { Text } from "../Text";

// Below this width, in points at normal font size, a badge or an amount beside the title would squeeze it.
const MIN_WIDTH_FOR_INLINE_SUMMARY = 350;

/**
 * @param {object} props Further props, such as `role` and `aria-checked`, go to the pressable area.
 * @param {import("react").ReactNode} [props.leading] An `Avatar` or `IconTile`.
 * @param {import("react").ReactNode} [props.titleAccessory] A small mark after the title.
 * @param {import("react").ReactNode} [props.summary] Amounts and badges. A narrow screen shows them below the subtitle.
 * @param {string} [props.value] A short setting value.
 * @param {import("react").ReactNode} [props.trailing] Replaces the chevron.
 * @param {import("react").ReactNode} [props.action] A separate control at the end of the row.
 */
export function ListRow({
  leading,
  title,
  titleColor = "text",
  titleAccessory,
  subtitle,
  subtitleLineCount = 1,
  summary,
  value,
  trailing,
  action,
  onPress,
  ...pressableProps
}) {
  const { width } = useScaledWindowSize();
  const isSummaryInline = width >= MIN_WIDTH_FOR_INLINE_SUMMARY;
  const Container = onPress ? Pressable : View;
  const hasChevron = onPress && !summary && !action && trailing === undefined;

  return (
    <View className="flex-row items-center">
      <Container
        {...(onPress && { role: "button", onPress: () => onPress() })}
        {...pressableProps}
        className={`min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-2.5 ${onPress ? "active:bg-surface-variant" : ""}`}
      >
        {leading}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="heading" color={titleColor} numberOfLines={2} className="shrink">
              {title}
            </Text>
            {titleAccessory}
          </View>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {summary && !isSummaryInline && (
            <View className="mt-1 flex-row flex-wrap items-center gap-x-2">{summary}</View>
          )}
        </View>
        {summary && isSummaryInline && <View className="max-w-[40%] items-end gap-0.5">{summary}</View>}
        {Boolean(value) && (
          <Text variant="caption" color="textMuted" numberOfLines={2} className="max-w-[40%] text-right">
            {value}
          </Text>
        )}
        {hasChevron ? <Icon name="chevron-forward" size={18} /> : trailing}
      </Container>
      {action && <View className="pr-3.5">{action}</View>}
    </View>
  );
}
