import { View } from "react-native";

import { RADII, TONES } from "@/config/theme";

import { Icon } from "./Icon";
import { useColors } from "./theme/useColors";

export function IconTile({ icon, tone = "neutral", size = 40, isRound = false }) {
  const { background, foreground } = TONES[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : RADII.input,
    backgroundColor: useColors()[background],
  };

  return (
    <View className="items-center justify-center" style={style}>
      <Icon name={icon} size={Math.round(size * 0.5)} color={foreground} />
    </View>
  );
}
