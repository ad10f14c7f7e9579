import { View } from "react-native";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

/** Minus and plus around `text`. With `onPressText`, the text is a button for typing an exact value. */
export function Stepper({ label, text, onDecrease, onIncrease, onPressText }) {
  return (
    <View className="flex-row items-center justify-between rounded-input bg-surface-variant">
      <IconButton variant="plain" color="text" icon="remove" label={`Decrease ${label}`} onPress={onDecrease} />
      {onPressText ? (
        <TextButton
          variant="heading"
          color="text"
          label={text}
          accessibilityLabel={`Edit ${label}: ${text}`}
          onPress={onPressText}
        />
      ) : (
        <Text variant="heading" accessibilityLiveRegion="polite" className="min-w-11 text-center">
          {text}
        </Text>
      )}
      <IconButton variant="plain" color="text" icon="add" label={`Increase ${label}`} onPress={onIncrease} />
    </View>
  );
}
