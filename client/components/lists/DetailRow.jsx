import { Pressable, View } from "react-native";

import { copyText } from "../deviceActions";
import { Icon } from "../Icon";
import { Text } from "../Text";

/** A compact value in a card, which a tap copies. `label` names it for screen readers and the confirmation. */
export function DetailRow({ icon, label, value, caption }) {
  if (!value) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={[`Copy ${label.toLowerCase()}: ${value}`, caption].filter(Boolean).join(", ")}
      onPress={() => copyText(value, `${label} copied`)}
      className="min-h-11 flex-row gap-2.5 px-3.5 py-3 active:bg-surface-variant"
    >
      <Icon name={icon} size={19} />
      <View className="flex-1">
        <Text>{value}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
