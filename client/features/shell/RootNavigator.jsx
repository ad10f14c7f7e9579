import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

import { StackHeader } from "@/components/layout/StackHeader";
import { RecordsGate } from "@/components/sync/RecordsGate";
import { SIGNED_IN_ROUTES, OWNER_ROUTES } from "@/config/routes";
import { useIsOwner, useUser } from "@/store/sessionStore";

const RECORD_ROUTE_NAMES = new Set([...SIGNED_IN_ROUTES, ...OWNER_ROUTES].map(({ name }) => name));

export function RootNavigator() {
  const isSignedIn = useUser() !== null;
  const isOwner = useIsOwner();
  const isMotionReduced = useReducedMotion();

  // A native modal presentation would cover the sheets, dialogs and toasts, so a modal differs only in its animation.
  function renderScreen({ name, isModal }) {
    const animation = isModal ? "slide_from_bottom" : "default";
    return <Stack.Screen key={name} name={name} options={{ animation: isMotionReduced ? "fade" : animation }} />;
  }

  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        {SIGNED_IN_ROUTES.map(renderScreen)}
      </Stack.Protected>
      <Stack.Protected guard={isOwner}>{OWNER_ROUTES.map(renderScreen)}</Stack.Protected>
    </Stack>
  );
}

function renderScreenLayout({ route, children }) {
  return RECORD_ROUTE_NAMES.has(route.name) ? <RecordsGate header={<StackHeader />}>{children}</RecordsGate> : children;
}
