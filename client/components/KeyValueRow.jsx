import { View } from "react-native";

import { Text } from "./Text";

/** One line of a calculation. `isTotal` marks its result. */
export function KeyValueRow({ label, value, badge, color = "text", isTotal = false }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
        <Text variant={isTotal ? "heading" : "body"} color={isTotal ? "text" : "textSecondary"}>
          {label}
        </Text>
        {badge}
      </View>
      <Text variant={isTotal ? "title" : "body"} weight={isTotal ? "bold" : "medium"} color={color}>
        {value}
      </Text>
    </View>
  );
}
