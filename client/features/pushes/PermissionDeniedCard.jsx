import { Button } from "@/components/Button";
import { openSystemSettings } from "@/components/deviceActions";
import { EmptyState } from "@/components/EmptyState";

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
