import { View } from "react-native";

import { IconButton } from "../IconButton";
import { TextButton } from "../TextButton";

/** Minus and plus around `text`, which is a button for typing an exact value. */
export function Stepper({ label, text, onDecrease, onIncrease, onPressText }) {
  return (
    <View className="flex-row items-center justify-between rounded-input bg-surface-variant">
      <IconButton variant="plain" color="text" icon="remove" label={`Decrease ${label}`} onPress={onDecrease} />
      <TextButton
        variant="heading"
        color="text"
        label={text}
        accessibilityLabel={`Edit ${label}: ${text}`}
        onPress={onPressText}
      />
      <IconButton variant="plain" color="text" icon="add" label={`Increase ${label}`} onPress={onIncrease} />
    </View>
  );
}
