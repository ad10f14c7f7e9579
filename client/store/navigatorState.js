import { useIsFocused, useSegments } from "expo-router";

import { useUser } from "./sessionStore";
import { useFrozenValue } from "./useFrozenValue";

/** True once a signed-in screen shows. An earlier navigation would be replaced by the redirect to the home tab. */
export function useIsNavigatorReady() {
  const [firstSegment] = useSegments();
  return useUser() !== null && firstSegment !== undefined && firstSegment !== "(auth)";
}

/** `value`, or while the screen is covered, its last one. A covered list thus does no work for each edit above it. */
export function useValueWhileFocused(value) {
  return useFrozenValue(value, !useIsFocused());
}
