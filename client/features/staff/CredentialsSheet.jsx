import { Pressable, View } from "react-native";

import { Button } from "@/components/Button";
import { copyText } from "@/components/deviceActions";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/Text";
import { getFirstName } from "@/utils/text";

/**
 * Shows a generated password, which is never stored. It is locked, so that a stray tap does not lose the password.
 *
 * @param {{ credentials?: import("@/api/schema").components["schemas"]["StaffCredentialsResponse"] }} props
 */
export function CredentialsSheet({ credentials, ...sheetProps }) {
  if (!credentials) {
    return null;
  }
  const { name, loginEmail, password } = credentials;
  const copyBoth = () => copyText(`Login: ${loginEmail}\nPassword: ${password}`, "Login and password copied");

  return (
    <Sheet {...sheetProps} label="Login details" isLocked>
      <View className="items-center gap-1.5 pb-1">
        <IconTile icon="key-outline" tone="success" size={52} isRound />
        <Text variant="title" role="heading" numberOfLines={2} className="mt-1 text-center">
          {getFirstName(name)} can sign in now
        </Text>
        <Text color="textSecondary" className="text-center">
          This password is shown only once. You can make a new one at any time.
        </Text>
      </View>
      <RowGroup>
        <CredentialRow label="Login" value={loginEmail} />
        <CredentialRow label="Password" value={password} />
      </RowGroup>
      <Button label="Copy both" icon="copy-outline" onPress={copyBoth} />
      <Button label="Done" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

function CredentialRow({ label, value }) {
  // The zero-width space lets a login wrap before its "@" and not inside a word.
  const displayText = value.replace("@", "\u200B@");
  return (
    <Pressable
      role="button"
      aria-label={`Copy ${label.toLowerCase()}: ${value}`}
      onPress={() => copyText(value, `${label} copied`)}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface-variant"
    >
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold">{displayText}</Text>
      </View>
      <Icon name="copy-outline" color="accentText" />
    </Pressable>
  );
}
