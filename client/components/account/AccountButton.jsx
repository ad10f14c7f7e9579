import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { useBusiness, useRecord } from "@/store/records";
import { useUser } from "@/store/sessionStore";

import { Avatar } from "../Avatar";
import { RowGroup } from "../lists/RowGroup";
import { Sheet } from "../overlays/Sheet";
import { useSheet } from "../overlays/useSheet";
import { Text } from "../Text";
import { ChangePasswordRow, NotificationsRow, SignOutRow, SyncRow, ThemeRow } from "./settingRows";
import { ThemeSheet } from "./ThemeSheet";

/** The user's avatar in a tab's header. It opens the account sheet. */
export function AccountButton() {
  const user = useUser();
  const business = useBusiness();
  // Neither record exists before the first download.
  const name = (useRecord("staff", user.staffId) ?? business)?.name ?? user.email;
  const accountSheet = useSheet();
  const themeSheet = useSheet();

  function openThemeSheet() {
    accountSheet.closeSheet();
    themeSheet.openSheet();
  }

  function openScreen(url) {
    accountSheet.closeSheet();
    router.push(url);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Account"
        onPress={() => accountSheet.openSheet()}
        className="active:opacity-60"
      >
        <Avatar name={name} size={44} tone="accent" />
      </Pressable>
      <Sheet title="Account" {...accountSheet.sheetProps}>
        <View className="flex-row items-center gap-3 pb-1">
          <Avatar name={name} size={52} tone="solid" />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {user.email}
            </Text>
          </View>
        </View>
        <RowGroup>
          <ThemeRow onPress={openThemeSheet} />
          <NotificationsRow onPress={() => openScreen("/notifications")} />
          <SyncRow onPress={() => openScreen("/sync")} />
          <ChangePasswordRow onPress={() => openScreen("/change-password")} />
          <SignOutRow />
        </RowGroup>
      </Sheet>
      <ThemeSheet {...themeSheet.sheetProps} />
    </>
  );
}
