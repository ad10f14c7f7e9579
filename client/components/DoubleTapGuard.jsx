import { useEffect, useState } from "react";
import { View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap does not press the control that
 * the first one has put under the finger. Give it a `key` that changes with the parent's controls.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // Modalize has the z-index 9998.
  return isActive && <View collapsable={false} className="absolute inset-0 z-[9999]" />;
}
