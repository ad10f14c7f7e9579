import { Linking } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { showErrorToast } from "@/components/overlays/toast";

export function PermissionDeniedCard() {
  return (
    <EmptyState
      icon="notifications-off-outline"
      title="Notifications are blocked"
      message="To get a reminder an hour before each appointment, open Settings, tap Notifications and allow them for Crewslate."
    >
      <Button label="Open Settings" icon="settings-outline" onPress={openSystemSettings} />
    </EmptyState>
  );
}

async function openSystemSettings() {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast("Couldn't open Settings. Open it from your home screen.");
  }
}
