import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** One of a row of equally wide shortcuts. */
export function ActionTile({ label, icon, isDisabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-[60px] flex-1 items-center justify-center gap-1 rounded-button border border-border bg-surface py-2 active:bg-surface-variant"
    >
      <Icon name={icon} size={21} color={isDisabled ? "outline" : "accentText"} />
      <Text variant="overline" color={isDisabled ? "textMuted" : "text"} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
