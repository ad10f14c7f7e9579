import { router } from "expo-router";

import { useSyncStatus } from "@/store/syncStore";
import { formatCount } from "@/utils/text";

import { Banner } from "../Banner";

/** Says when changes are not reaching the server, and opens the Sync screen. Renders nothing otherwise. */
export function SyncNotice() {
  const notice = getNotice(useSyncStatus());
  return notice && <Banner {...notice} onPress={() => router.push("/sync")} />;
}

function getNotice({ isOffline, hasServerError, isStorageFull, pendingMutations, rejectedMutations }) {
  if (rejectedMutations.length > 0) {
    const message = `${formatCount(rejectedMutations.length, "change")} couldn't be saved.`;
    return { tone: "danger", icon: "alert-circle-outline", message, actionLabel: "Review" };
  }
  if (isStorageFull) {
    return {
      tone: "danger",
      icon: "alert-circle-outline",
      message: "Your phone is full. Free up space to work offline.",
    };
  }
  if (!isOffline && !hasServerError) {
    return null;
  }
  const cause = isOffline ? "You're offline." : "Can't sync right now.";
  const effect =
    pendingMutations.length > 0
      ? `${formatCount(pendingMutations.length, "change")} will sync later.`
      : "Keep working.";
  return { tone: "neutral", icon: "cloud-offline-outline", message: `${cause} ${effect}` };
}
