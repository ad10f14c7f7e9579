import clamp from "lodash/clamp";
import { View } from "react-native";

import { useColors } from "./theme/useColors";

/** `share` is the filled part, from 0 to 1. Further props go to the track's `View`. */
export function ProgressBar({ share, color = "accent", trackColor = "surfaceVariant", height = 8, ...viewProps }) {
  const colors = useColors();
  const barStyle = { height, borderRadius: height / 2 };

  return (
    <View {...viewProps} style={{ ...barStyle, overflow: "hidden", backgroundColor: colors[trackColor] }}>
      <View style={{ ...barStyle, width: `${clamp(share, 0, 1) * 100}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
