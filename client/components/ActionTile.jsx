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
      className="min-h-[60px] flex-1 items-center gap-1 rounded-button border border-control-border bg-surface px-px py-2 active:bg-surface-variant"
    >
      <Icon name={icon} size={21} color={isDisabled ? "outline" : "accentText"} />
      <Text
        variant="overline"
        color={isDisabled ? "textMuted" : "text"}
        // A single word shrinks to fit; on two lines it would break in the middle.
        numberOfLines={label.includes(" ") ? 2 : 1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
