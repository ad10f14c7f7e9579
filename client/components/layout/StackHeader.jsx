import { View } from "react-native";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { closeScreen } from "./navigation";

/** The header of a pushed screen. `isModal` shows a cross in place of the back arrow; `children` are its actions. */
export function StackHeader({ title, isModal = false, onBack = closeScreen, children }) {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <IconButton icon={isModal ? "close" : "chevron-back"} label={isModal ? "Close" : "Back"} onPress={onBack} />
      <View className="flex-1">
        {title && (
          <Text variant="heading" role="heading" numberOfLines={2} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{children}</View>
    </View>
  );
}
