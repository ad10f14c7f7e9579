import { useSegments } from "expo-router";

import { useUser } from "./sessionStore";

/** True once a signed-in screen shows. An earlier navigation would be replaced by the redirect to the home tab. */
export function useIsNavigatorReady() {
  const [firstSegment] = useSegments();
  return useUser() !== null && firstSegment !== undefined && firstSegment !== "(auth)";
}
