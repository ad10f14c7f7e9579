import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useAdapters } from "@/adapters/AdaptersContext";
import { DialogHost } from "@/components/overlays/dialog";
import { ToastHost } from "@/components/overlays/toast";
import { useHasOverlay } from "@/components/overlays/useIsTopOverlay";
import { ThemeProvider } from "@/components/theme/ThemeProvider";
import { useAppConfigRefresh } from "@/store/appConfig";
import { useClockTicks } from "@/store/clock";
import { usePushPermissionRefresh } from "@/store/notificationSettings";
import { useRuntime } from "@/store/runtime";
import { useSessionStore } from "@/store/sessionStore";

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Keeps the splash screen until the fonts and the stored session are read, then provides theme and overlays. */
export function AppShell({ children }) {
  const isSessionRestored = useSessionRestore();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  const userId = useSessionStore((state) => state.user?.id);
  useClockTicks();
  useAppConfigRefresh();
  usePushPermissionRefresh();
  useFileCleanup();

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    isReady && (
      <GestureHandlerRootView>
        <ThemeProvider>
          <PortalProvider>
            <OverlayBackground>{children}</OverlayBackground>
          </PortalProvider>
          {/* The key cancels an open question when the session ends. */}
          <DialogHost key={userId} />
          <ToastHost />
        </ThemeProvider>
      </GestureHandlerRootView>
    )
  );
}

/** Hides `children` from screen readers while an overlay is open. A dialog's modal flag covers only its siblings. */
function OverlayBackground({ children }) {
  const isHidden = useHasOverlay();

  return (
    <View
      // If this view were flattened, each change of `isHidden` would reparent the native navigator.
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? "no-hide-descendants" : "auto"}
      className="flex-1"
    >
      {children}
    </View>
  );
}

/** PDFs and exports must not outlast the session. Each signed-out start repeats a run that failed or was interrupted. */
function useFileCleanup() {
  const { cachedFiles } = useAdapters();
  const isSignedOut = useSessionStore((state) => state.isRestored && state.user === null);

  useEffect(() => {
    if (isSignedOut) {
      cachedFiles.eraseFiles().catch(() => {});
    }
  }, [cachedFiles, isSignedOut]);
}

function useSessionRestore() {
  const { restoreSession, stopSync } = useRuntime();
  const [restoreError, setRestoreError] = useState(null);
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    restoreSession().catch(setRestoreError);
    return () => {
      stopSync();
    };
  }, [restoreSession, stopSync]);

  if (restoreError) {
    throw restoreError;
  }
  return isRestored;
}
