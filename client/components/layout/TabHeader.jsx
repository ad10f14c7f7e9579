import { View } from "react-native";

import { Text } from "../Text";

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pb-3 pt-2">
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <View className="flex-1 flex-row items-center justify-end gap-2">{children}</View>
    </View>
  );
}
