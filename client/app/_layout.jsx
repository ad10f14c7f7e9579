import { MarketRatesRefresh } from "@/features/jobs/MarketRatesRefresh";
import { PushScheduler } from "@/features/pushes/PushScheduler";
import { AppShell } from "@/features/shell/AppShell";
import { RootNavigator } from "@/features/shell/RootNavigator";
import { SubscriptionMonitor } from "@/features/subscriptions/SubscriptionMonitor";
import { UpdateBannerLayout } from "@/features/updates/UpdateBannerLayout";
import { BusinessLogoRefresh } from "@/store/businessLogo";
import { useIsOwner } from "@/store/sessionStore";

export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";

export default function RootLayout() {
  const isOwner = useIsOwner();

  return (
    <AppShell>
      <UpdateBannerLayout>
        <RootNavigator />
      </UpdateBannerLayout>
      <BusinessLogoRefresh />
      <MarketRatesRefresh />
      <PushScheduler />
      {isOwner && <SubscriptionMonitor />}
    </AppShell>
  );
}
