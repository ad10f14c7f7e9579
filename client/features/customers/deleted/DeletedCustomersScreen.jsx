import { useCallback, useMemo } from "react";

import { fetchDeletedCustomers } from "@/api/customers";
import { ErrorBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { useSheet } from "@/components/overlays/useSheet";
import { LoadFailure } from "@/components/sync/LoadFailure";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { Text } from "@/components/Text";
import { useRecordsById } from "@/store/records";
import { useIsOffline, useSyncStore } from "@/store/syncStore";
import { useServerResource } from "@/store/useServerResource";
import { useSyncedRequest } from "@/store/useSyncedRequest";

import { DeletedCustomerRow } from "./DeletedCustomerRow";
import { RestoreSheet } from "./RestoreSheet";

export function DeletedCustomersScreen() {
  const isOffline = useIsOffline();
  const { customers, error, refreshResource } = useDeletedCustomers();
  const sections = useMemo(() => [{ items: customers ?? [] }], [customers]);
  const { value: selectedCustomer, openSheet, sheetProps } = useSheet();

  function renderEmptyState() {
    if (isOffline || error) {
      return (
        <LoadFailure
          title="Couldn't load the list"
          offlineMessage="Seeing and restoring deleted customers needs a connection."
          error={error}
          onRetry={refreshResource}
        />
      );
    }
    return customers ? (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title="Nothing to restore"
        message="A customer you delete stays here for 30 days, with their jobs and notes."
      />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }

  const header = customers?.length > 0 && (
    <>
      <OfflineBanner activity="Restoring" />
      {error && !isOffline && <ErrorBanner message="Couldn't update the list." onRetry={refreshResource} />}
      <Text color="textSecondary" className="px-1">
        Tap a customer to restore them. After 30 days they are erased for good.
      </Text>
    </>
  );

  return (
    <Screen header={<StackHeader title="Recently deleted" />}>
      <GroupedList
        header={header}
        sections={sections}
        renderRow={(customer) => <DeletedCustomerRow customer={customer} onPress={() => openSheet(customer)} />}
        emptyState={renderEmptyState()}
      />
      {selectedCustomer && <RestoreSheet {...sheetProps} customer={selectedCustomer} />}
    </Screen>
  );
}

function useDeletedCustomers() {
  const sendSyncedRequest = useSyncedRequest();
  const fetchResource = useCallback(() => sendSyncedRequest(fetchDeletedCustomers), [sendSyncedRequest]);
  const cursor = useSyncStore((state) => state.cursor);
  const { data, error, refreshResource } = useServerResource("deletedCustomers", fetchResource, { refreshKey: cursor });
  const customersById = useRecordsById("customers");
  // The cached list still has a customer that has just been restored.
  const customers = useMemo(() => data?.filter(({ id }) => !customersById.has(id)), [data, customersById]);

  return { customers, error, refreshResource };
}
