import { Image } from "expo-image";

import markImage from "@/assets/splash-icon.png";

export function BrandMark({ size = 64 }) {
  return <Image source={markImage} accessibilityLabel="Crewslate logo" style={{ width: size, height: size }} />;
}
