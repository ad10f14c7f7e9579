import { ActivityIndicator, View } from "react-native";

import { useColors } from "@/components/theme/useColors";

/** Takes the place of a small button while its action runs. */
export function BusyIndicator({ label }) {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <ActivityIndicator accessible accessibilityLabel={label} color={useColors().accentText} />
    </View>
  );
}
