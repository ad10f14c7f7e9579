import { ActivityIndicator } from "react-native";

import { regeneratePassword } from "@/api/staff";
import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { DetailRow } from "@/components/lists/DetailRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { useColors } from "@/components/theme/useColors";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { openPaywall, usePlan } from "@/store/plan";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";
import { getFirstName } from "@/utils/text";

import { CredentialsSheet } from "../CredentialsSheet";
import { InvitationSheet } from "./InvitationSheet";

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
export function LoginSection({ member }) {
  const { apiClient } = useRuntime();
  const colors = useColors();
  const isFreePlan = usePlan() === "free";
  const offlineText = useIsOffline() ? "Needs a connection" : null;
  const { isRunning: isRegenerating, runTask } = useExclusiveTask();
  const credentialsSheet = useSheet();
  const invitationSheet = useSheet();

  async function replacePassword() {
    const isConfirmed = await confirmAction({
      title: "Make a new password?",
      message: `The current one stops working, and ${getFirstName(member.name)} is signed out on every phone.`,
      confirmLabel: "Make new password",
    });
    if (isConfirmed) {
      await runTask(() =>
        runWithFeedback(async () => credentialsSheet.openSheet(await regeneratePassword(apiClient, member.id))),
      );
    }
  }

  return (
    <>
      <RowGroup title="Login">
        <DetailRow icon="at-outline" label="Login" value={member.loginEmail} />
        <ListRow
          leading={<IconTile icon="key-outline" tone="accent" />}
          title="New password"
          subtitle={offlineText ?? "Shown once, for you to pass on"}
          subtitleLineCount={2}
          trailing={
            isRegenerating ? (
              <ActivityIndicator accessibilityLabel="Making a password" color={colors.textMuted} />
            ) : undefined
          }
          onPress={isRegenerating ? undefined : replacePassword}
        />
        <ListRow
          leading={<IconTile icon="paper-plane-outline" tone="accent" />}
          title="Invite"
          subtitle={offlineText ?? "They set their own password"}
          subtitleLineCount={2}
          trailing={isFreePlan ? <Badge tone="accent" icon="lock-closed" label="Pro" /> : undefined}
          onPress={isFreePlan ? () => openPaywall("invitations") : invitationSheet.openSheet}
        />
      </RowGroup>
      <CredentialsSheet {...credentialsSheet.sheetProps} credentials={credentialsSheet.value} />
      <InvitationSheet {...invitationSheet.sheetProps} member={member} />
    </>
  );
}
