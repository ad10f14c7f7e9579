/** Sums up the result of `useSyncStatus` in a few words. */
export function describeSyncStatus({ isOffline, hasServerError, pendingMutations, rejectedMutations }) {
  if (rejectedMutations.length > 0) {
    return { label: "Needs attention", icon: "alert-circle-outline", tone: "danger" };
  }
  if (isOffline || hasServerError) {
    return { label: isOffline ? "Offline" : "Can't sync right now", icon: "cloud-offline-outline", tone: "neutral" };
  }
  if (pendingMutations.length > 0) {
    return { label: "Syncing", icon: "cloud-upload-outline", tone: "info" };
  }
  return { label: "Up to date", icon: "cloud-done-outline", tone: "success" };
}
