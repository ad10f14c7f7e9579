import { View } from "react-native";

/** A bordered surface without padding. `isInverse` is the large dark card. */
export function Card({ isInverse = false, className = "", ...viewProps }) {
  const surfaceClassName = isInverse
    ? "rounded-[20px] bg-surface-inverse"
    : "rounded-card border border-border bg-surface";
  return <View className={`overflow-hidden ${surfaceClassName} ${className}`} {...viewProps} />;
}
