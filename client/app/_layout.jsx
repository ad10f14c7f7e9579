import { AppShell } from "@/features/shell/AppShell";
import { RootNavigator } from "@/features/shell/RootNavigator";

export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";

export default function RootLayout() {
  return (
    <AppShell>
      <RootNavigator />
    </AppShell>
  );
}
