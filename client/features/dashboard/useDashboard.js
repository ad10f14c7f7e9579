import { useIsFocused } from "expo-router";

import { fetchDashboard } from "@/api/dashboard";
import { useToday } from "@/store/clock";
import { useSyncStore } from "@/store/syncStore";
import { useServerResource } from "@/store/useServerResource";

/** The server's figures, as a `useServerResource` result that follows the records while the screen is focused. */
export function useDashboard() {
  const isFocused = useIsFocused();
  const today = useToday();
  // Each page of a long pull moves the cursor, so the request waits for the end of the sync.
  const refreshKey = useSyncStore(({ cursor, isSyncing }) => (isFocused && !isSyncing ? `${cursor} ${today}` : null));

  return useServerResource("dashboard", fetchDashboard, { refreshKey, isEnabled: refreshKey !== null });
}
