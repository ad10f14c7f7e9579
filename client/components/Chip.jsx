import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/**
 * The pill is 36 points high inside a 44-point touch target.
 *
 * @param {{ role?: "button" | "radio" | "checkbox" }} props
 */
export function Chip({ label, accessibilityLabel = label, icon, trailingIcon, role = "button", isSelected, onPress }) {
  const color = isSelected ? "background" : "textSecondary";
  const pillClassName = isSelected ? "border-text bg-text" : "border-control-border bg-surface";

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      className="max-w-full shrink py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${pillClassName}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}
