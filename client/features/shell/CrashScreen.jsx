import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ThemeProvider } from "@/components/theme/ThemeProvider";

/** The router's error boundary. It replaces the whole layout, so it provides its own theme. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider>
      <View className="flex-1 justify-center bg-background px-4">
        <EmptyState
          icon="warning-outline"
          tone="danger"
          title="Something went wrong"
          message="Everything that you saved is safe. If this keeps happening, close Crewslate and open it again."
        >
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </View>
    </ThemeProvider>
  );
}
