import { useMemo } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { showToast } from "@/components/overlays/toast";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { TextButton } from "@/components/TextButton";
import { useIsOffline } from "@/store/syncStore";
import { formatCount, formatList } from "@/utils/text";

import { DuplicatePair } from "./DuplicatePair";
import { useDuplicatePairs } from "./useDuplicatePairs";

const REASON_NOUNS = { phone: "number", email: "e-mail", name: "name" };

export function DuplicatesScreen() {
  const { isLoading, pairs, dismissedCount, dismissPair, restoreDismissedPairs } = useDuplicatePairs();
  const isOffline = useIsOffline();
  const sections = useMemo(() => pairs.map(buildSection), [pairs]);

  function markAsDifferent(pair) {
    dismissPair(pair);
    showToast("Kept as two customers");
  }

  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="No duplicates"
      message="Customers who share a name, number or e-mail will show up here."
    />
  );
  const footer = dismissedCount > 0 && (
    <TextButton label={`Show ${formatCount(dismissedCount, "hidden pair")} again`} onPress={restoreDismissedPairs} />
  );

  return (
    <Screen header={<StackHeader title="Possible duplicates" />}>
      <GroupedList
        header={isOffline && pairs.length > 0 && <OfflineBanner activity="Merging" />}
        sections={sections}
        renderRow={(pair) => <DuplicatePair customers={pair.customers} onDismiss={() => markAsDifferent(pair)} />}
        emptyState={isLoading ? <ListSkeleton rowCount={4} /> : emptyState}
        footer={footer}
      />
    </Screen>
  );
}

function buildSection(pair) {
  return { title: `Same ${formatList(pair.reasons.map((reason) => REASON_NOUNS[reason]))}`, items: [pair] };
}
