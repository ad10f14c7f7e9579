import { Button as GluestackButton } from "@gluestack-ui/themed";
import { ActivityIndicator } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/useColors";

const VARIANTS = {
  primary: { background: "accent", border: "accent", foreground: "onAccent" },
  secondary: { background: "surface", border: "controlBorder", foreground: "text" },
  danger: { background: "dangerContainer", border: "dangerContainer", foreground: "danger" },
  disabled: { background: "surfaceVariant", border: "border", foreground: "textMuted" },
};

/** Fills its parent's width. A screen has one primary button. */
export function Button({ label, icon, variant = "primary", isLoading = false, isDisabled = false, onPress }) {
  const colors = useColors();
  const { background, border, foreground } = VARIANTS[isDisabled ? "disabled" : variant];

  return (
    <GluestackButton
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={{ backgroundColor: colors[background], borderColor: colors[border] }}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="heading" color={foreground} className="shrink text-center">
        {label}
      </Text>
    </GluestackButton>
  );
}
