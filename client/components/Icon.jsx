import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "./theme/useColors";

/** Decorative: the control around it carries the label. `color` is the name of a colour token. */
export function Icon({ name, size = 20, color = "textMuted" }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
