import { View } from "react-native";

import { usePermissionPrompt } from "@/store/notificationSettings";
import { usePushAllocation } from "@/store/pushAllocation";

import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

/** Offers notifications once there is an appointment to be reminded of. Renders nothing after the user has answered. */
export function ReminderPrompt() {
  const { isPromptDue, acceptPrompt, dismissPrompt } = usePermissionPrompt();
  const hasReminders = usePushAllocation()?.pushes.some((push) => push.kind === "reminder");
  if (!isPromptDue || !hasReminders) {
    return null;
  }

  return (
    <Card className="flex-row gap-3 px-3.5 pt-3.5">
      <IconTile icon="notifications-outline" tone="accent" />
      <View className="flex-1">
        <Text variant="heading">Never miss an appointment</Text>
        <Text variant="caption" color="textMuted">
          Get a reminder an hour before each one.
        </Text>
        <View className="flex-row flex-wrap gap-x-6">
          <TextButton label="Turn on" accessibilityLabel="Turn on reminders" onPress={acceptPrompt} />
          <TextButton label="No thanks" color="textMuted" onPress={dismissPrompt} />
        </View>
      </View>
    </Card>
  );
}
