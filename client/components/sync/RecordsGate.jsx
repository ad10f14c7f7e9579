import { useAreRecordsLoaded } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useSyncStatus, useSyncStore } from "@/store/syncStore";
import { COLLECTION_NAMES } from "@/sync/collections";

import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { ListSkeleton } from "../lists/ListSkeleton";

/** Mounts a screen once the business and `collections` are on the device, so that it handles no loading state. */
export function RecordsGate({ header, collections = COLLECTION_NAMES, children }) {
  const areRecordsLoaded = useAreRecordsLoaded(collections);

  return areRecordsLoaded ? (
    children
  ) : (
    <Screen header={header}>
      <ScrollContent>
        <LoadingState />
      </ScrollContent>
    </Screen>
  );
}

function LoadingState() {
  const { requestSync } = useRuntime();
  const { isOffline, hasServerError } = useSyncStatus();
  const isCacheLoaded = useSyncStore((state) => state.loadedCollections.length === COLLECTION_NAMES.length);

  if (!isCacheLoaded || (!isOffline && !hasServerError)) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Couldn't load your business"
      message={
        isOffline
          ? "The first download needs a connection. After that, Crewslate works without signal."
          : "Something went wrong on our side. Your data is safe."
      }
    >
      <Button label="Try again" icon="refresh" onPress={requestSync} />
    </EmptyState>
  );
}
