/** The rows that the account sheet and the More tab share. `onPress` opens what the row names. */

import { describeSyncStatus } from "@/domain/syncStatus";
import { useNotificationSummary } from "@/store/notificationSettings";
import { useRuntime } from "@/store/runtime";
import { useSyncStatus, useSyncStore } from "@/store/syncStore";
import { formatCount } from "@/utils/text";

import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { confirmAction } from "../overlays/dialog";
import { runWithFeedback } from "../overlays/toast";
import { useThemePreference } from "../theme/ThemeProvider";
import { THEME_OPTIONS } from "./ThemeSheet";

export function ThemeRow({ onPress }) {
  const themePreference = useThemePreference();
  const { label } = THEME_OPTIONS.find(({ value }) => value === themePreference);
  return <ListRow leading={<IconTile icon="moon-outline" />} title="Theme" value={label} onPress={onPress} />;
}

export function NotificationsRow({ onPress }) {
  const tile = <IconTile icon="notifications-outline" />;
  return <ListRow leading={tile} title="Notifications" value={useNotificationSummary()} onPress={onPress} />;
}

export function SyncRow({ onPress }) {
  const { label, icon, tone } = describeSyncStatus(useSyncStatus());
  const tile = <IconTile icon={icon} tone={tone === "danger" ? "danger" : "neutral"} />;
  return <ListRow leading={tile} title="Sync" value={label} onPress={onPress} />;
}

export function ChangePasswordRow({ onPress }) {
  return <ListRow leading={<IconTile icon="key-outline" />} title="Change password" onPress={onPress} />;
}

export function SignOutRow() {
  const { endSession } = useRuntime();

  async function signOut() {
    const unsentCount = useSyncStore.getState().mutations.length;
    if (unsentCount === 0 || (await confirmSignOut(unsentCount))) {
      await runWithFeedback(endSession);
    }
  }

  const tile = <IconTile icon="log-out-outline" tone="danger" />;
  return <ListRow leading={tile} title="Sign out" trailing={null} onPress={signOut} />;
}

function confirmSignOut(unsentCount) {
  return confirmAction({
    title: `Sign out and lose ${formatCount(unsentCount, "change")}?`,
    message: "Changes that haven't synced are only on this phone, and signing out erases them.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  });
}
