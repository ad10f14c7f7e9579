import { View } from "react-native";

import { TONES } from "@/config/theme";
import { getHashBucket } from "@/utils/hash";
import { getInitials } from "@/utils/text";

import { Text } from "./Text";
import { useColors } from "./theme/useColors";

const AVATAR_TONES = ["tertiary", "success", "accent", "info"];

/** Without a `tone`, a name always gets the same colour. */
export function Avatar({ name, size = 42, tone = AVATAR_TONES[getHashBucket(name, AVATAR_TONES.length)] }) {
  const { background, foreground } = TONES[tone];

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: useColors()[background] }}
    >
      <Text
        weight="semibold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
