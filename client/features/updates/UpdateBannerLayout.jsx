import { useMemo, useState } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/AdaptersContext";
import { Banner } from "@/components/Banner";
import { openStorePage } from "@/components/deviceActions";
import { isVersionOlder } from "@/domain/versions";
import { useAppConfig } from "@/store/appConfig";

/**
 * Shows a banner above `children` while the app is older than the server's minimum version. The banner extends their
 * top inset and does not move them, because keyboard avoidance assumes that a screen starts at the top of the window.
 */
export function UpdateBannerLayout({ children }) {
  const { appVersion } = useAdapters();
  const minVersion = useAppConfig()?.minVersion;
  const isOutdated = minVersion !== undefined && isVersionOlder(appVersion, minVersion);
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(insets.top);
  const contentInsets = useMemo(
    () => (isOutdated ? { ...insets, top: bannerHeight } : insets),
    [bannerHeight, insets, isOutdated],
  );

  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isOutdated && (
        <View
          className="absolute inset-x-0 top-0 bg-accent-container px-1"
          style={{ paddingTop: insets.top }}
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <UpdateBanner />
        </View>
      )}
    </View>
  );
}

function UpdateBanner() {
  const storeUrl = useAdapters().storeReview.getStoreUrl();
  if (!storeUrl) {
    return <Banner icon="arrow-up-circle" message="Crewslate is out of date. Please update." />;
  }
  const openStore = () => openStorePage(storeUrl);
  return <Banner icon="arrow-up-circle" message="Crewslate is out of date." actionLabel="Update" onPress={openStore} />;
}
