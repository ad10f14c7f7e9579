import { Pressable } from "react-native";

import { Text } from "./Text";

export function TextButton({ label, accessibilityLabel = label, color = "accentText", variant = "body", onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Text variant={variant} weight="semibold" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
