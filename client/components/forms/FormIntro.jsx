import { View } from "react-native";

import { Text } from "../Text";

/** The large heading of a form whose header has no title. */
export function FormIntro({ title, message }) {
  return (
    <View className="gap-1.5 pb-3 pt-1">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text variant="heading" weight="regular" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}
