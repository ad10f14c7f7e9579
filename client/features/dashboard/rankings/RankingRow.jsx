import { Pressable, View } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";

/** `share` is the length of the bar, from 0 to 1. The reports add a `subtitle` and the `calculation`. */
export function RankingRow({ title, subtitle, value, share, isLoss, calculation, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={[title, value, subtitle, calculation].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className={`min-h-11 gap-1.5 px-3.5 active:bg-surface-variant ${calculation ? "py-3" : "pb-2 pt-1"}`}
    >
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant={calculation ? "heading" : "body"}
            numberOfLines={2}
            className="flex-1"
            style={{ minWidth: "50%" }}
          >
            {title}
          </Text>
          <Text variant={calculation ? "heading" : "body"} weight="semibold" color={isLoss ? "danger" : "text"}>
            {value}
          </Text>
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <ProgressBar share={share} color={isLoss ? "danger" : "accent"} />
      {Boolean(calculation) && (
        <Text variant="caption" color="textSecondary">
          {calculation}
        </Text>
      )}
    </Pressable>
  );
}
