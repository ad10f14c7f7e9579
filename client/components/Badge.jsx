import { View } from "react-native";

import { TONES } from "@/config/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/useColors";

export function Badge({ label, tone = "neutral", icon, trailingIcon }) {
  const { background, foreground } = TONES[tone];
  const borderClassName = tone === "neutral" ? "border-control-border" : "border-transparent";

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border px-[7px] py-0.5 ${borderClassName}`}
      style={{ backgroundColor: useColors()[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="overline" color={foreground} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={foreground} />}
    </View>
  );
}
