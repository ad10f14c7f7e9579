import { router } from "expo-router";

import { useAdapters } from "@/adapters/AdaptersContext";
import { ChangePasswordRow, NotificationsRow, SignOutRow, SyncRow, ThemeRow } from "@/components/account/settingRows";
import { ThemeSheet } from "@/components/account/ThemeSheet";
import { openStorePage } from "@/components/deviceActions";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TabHeader } from "@/components/layout/TabHeader";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { AllJobsRow } from "@/components/records/AllJobsRow";
import { Text } from "@/components/Text";
import { useRecordsWhere } from "@/store/records";
import { useUser } from "@/store/sessionStore";

import { BusinessCard } from "./BusinessCard";

export function MoreScreen() {
  const { appVersion } = useAdapters();
  const user = useUser();
  const activeStaff = useRecordsWhere("staff", "active", true);
  const themeSheet = useSheet();

  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent isRefreshable>
        <BusinessCard />
        <RowGroup title="Business">
          <AllJobsRow />
          <ListRow
            leading={<IconTile icon="id-card-outline" tone="accent" />}
            title="Staff"
            value={activeStaff.length > 0 ? String(activeStaff.length) : "Just you"}
            onPress={() => router.push("/staff")}
          />
        </RowGroup>
        <RowGroup title="App">
          <ThemeRow onPress={themeSheet.openSheet} />
          <NotificationsRow onPress={() => router.push("/notifications")} />
          <SyncRow onPress={() => router.push("/sync")} />
          <RatingRow />
        </RowGroup>
        <RowGroup title="Account">
          <ListRow
            leading={<IconTile icon="card-outline" />}
            title="Subscription"
            onPress={() => router.push("/subscription")}
          />
          <ChangePasswordRow onPress={() => router.push("/change-password")} />
          <SignOutRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="trash-outline" tone="danger" />}
            title="Delete account"
            titleColor="danger"
            onPress={() => router.push("/delete-account")}
          />
        </RowGroup>
        <Text variant="caption" color="textMuted" className="py-1 text-center">
          {`Signed in as ${user.email}\nCrewslate version ${appVersion}`}
        </Text>
      </ScrollContent>
      <ThemeSheet {...themeSheet.sheetProps} />
    </Screen>
  );
}

function RatingRow() {
  const { storeReview } = useAdapters();

  async function rateApp() {
    // The system may suppress its prompt without saying so, whereas the store page always opens.
    const storeUrl = storeReview.getStoreUrl();
    try {
      await (storeUrl ? openStorePage(storeUrl) : storeReview.requestReview());
    } catch {
      showErrorToast("Couldn't open the app store.");
    }
  }

  return <ListRow leading={<IconTile icon="star-outline" />} title="Rate Crewslate" onPress={rateApp} />;
}
