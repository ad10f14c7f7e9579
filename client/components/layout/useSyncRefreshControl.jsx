import { useState } from "react";
import { RefreshControl } from "react-native";

import { useRuntime } from "@/store/runtime";

import { useColors } from "../theme/useColors";

export function useSyncRefreshControl() {
  const { requestSync } = useRuntime();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
