import { useWindowDimensions } from "react-native";

/** The window's size divided by `fontScale`, so that a breakpoint treats large text like a small screen. */
export function useScaledWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
