import { Pressable } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";

/** The last row of a group that the user can extend. */
export function AddRow({ label, icon = "add-circle-outline", onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 px-3.5 py-2 active:bg-surface-variant"
    >
      <Icon name={icon} color="accentText" />
      <Text weight="semibold" color="accentText" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
