import Animated, { useReducedMotion } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/config/theme";

const buildEntrance = (from) => ({
  animationName: { from },
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: "ease-out",
});

const ANIMATION_STYLES = {
  fadeIn: buildEntrance({ opacity: 0 }),
  slideIn: buildEntrance({ opacity: 0, transform: [{ translateY: 16 }] }),
  scaleIn: buildEntrance({ transform: [{ scaleX: 0.6 }] }),
  pulse: {
    animationName: { to: { opacity: 0.5 } },
    animationDuration: 900,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
};

/**
 * Plays `animation` when it mounts, unless the phone was set to reduce motion when the app started.
 * It takes `style`, not `className`. Further props go to React Native's `View`.
 *
 * @param {{ animation: keyof typeof ANIMATION_STYLES }} props
 */
export function MotionView({ animation, style, ...viewProps }) {
  const animationStyle = useReducedMotion() ? undefined : ANIMATION_STYLES[animation];
  return <Animated.View {...viewProps} style={{ ...style, ...animationStyle }} />;
}
