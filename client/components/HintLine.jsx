import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function HintLine({ icon, message, children }) {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name={icon} size={16} />
      <Text variant="caption" color="textMuted" className="flex-1">
        {message}
      </Text>
      {children}
    </View>
  );
}
