import { Image } from "expo-image";
import { View } from "react-native";

/** Has the colour of paper in both themes, because logos are drawn for it. */
export function LogoTile({ uri, size }) {
  return (
    <View className="rounded-input border border-border bg-paper p-1" style={{ width: size, height: size }}>
      <Image source={{ uri }} contentFit="contain" accessibilityLabel="Your logo" style={{ flex: 1 }} />
    </View>
  );
}
