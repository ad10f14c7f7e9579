import { Button } from "@/components/Button";
import { openSystemSettings } from "@/components/deviceActions";
import { EmptyState } from "@/components/EmptyState";

export function PermissionDeniedCard() {
  return (
    <EmptyState
      icon="notifications-off-outline"
      title="Notifications are blocked"
      message="Allow them in Settings to get a reminder an hour before each appointment."
    >
      <Button label="Open Settings" icon="settings-outline" onPress={openSystemSettings} />
    </EmptyState>
  );
}
