import { useMemo } from "react";
import { View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { showErrorToast, showToast } from "@/components/overlays/toast";
import { useDateTimeLabel } from "@/components/records/dateLabels";
import { Text } from "@/components/Text";
import { describeSyncStatus } from "@/domain/syncStatus";
import { useRuntime } from "@/store/runtime";
import { useSyncStatus, useSyncStore } from "@/store/syncStore";

import { getMutationTitle } from "./describeMutation";
import { RejectedChangeCard } from "./RejectedChangeCard";

export function SyncScreen() {
  const { requestSync } = useRuntime();
  const { isStorageFull, pendingMutations, rejectedMutations } = useSyncStatus();
  const sections = useMemo(() => [{ title: "Waiting to sync", items: pendingMutations }], [pendingMutations]);

  async function syncNow() {
    if (await requestSync()) {
      showToast("Synced");
    } else {
      showErrorToast("Couldn't sync. Crewslate will keep trying.");
    }
  }

  const listHeader = (
    <>
      <SyncSummary />
      {isStorageFull && (
        <Banner tone="danger" message="Your phone is full, so Crewslate can't keep its offline copy." />
      )}
      {rejectedMutations.length > 0 && (
        <View className="-mb-3">
          <SectionHeader title="Couldn't be saved" />
        </View>
      )}
      {rejectedMutations.map((mutation) => (
        <RejectedChangeCard key={mutation.id} mutation={mutation} />
      ))}
    </>
  );
  const explanation = (
    <Text variant="caption" color="textMuted" className="px-1">
      {"Changes are saved on this phone and sync when you're online."}
    </Text>
  );

  return (
    <Screen
      header={<StackHeader title="Sync" />}
      footer={<Button label="Sync now" icon="sync-outline" onPress={syncNow} />}
    >
      <GroupedList sections={sections} renderRow={renderPendingRow} header={listHeader} footer={explanation} />
    </Screen>
  );
}

function renderPendingRow(mutation) {
  return (
    <ListRow
      leading={<IconTile icon="cloud-upload-outline" />}
      title={getMutationTitle(mutation)}
      subtitle={mutation.recordLabel}
    />
  );
}

function SyncSummary() {
  const { label, icon, tone } = describeSyncStatus(useSyncStatus());
  const lastSyncLabel = useDateTimeLabel(useSyncStore((state) => state.lastSyncedAt));
  const subtitle = lastSyncLabel && `Last synced: ${lastSyncLabel}`;

  return (
    <Card>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={label} subtitle={subtitle} />
    </Card>
  );
}
