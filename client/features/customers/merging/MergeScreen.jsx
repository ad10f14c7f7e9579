import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { mergeCustomers } from "@/api/customers";
import { Avatar } from "@/components/Avatar";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { RowGroup } from "@/components/lists/RowGroup";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { confirmAction } from "@/components/overlays/dialog";
import { showToast } from "@/components/overlays/toast";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { LoadFailure } from "@/components/sync/LoadFailure";
import { describeError } from "@/domain/errorMessages";
import { useRecord, useRecordsWhere } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";
import { useSyncedRequest } from "@/store/useSyncedRequest";
import { formatCount, joinDetails } from "@/utils/text";

import { MergeResult } from "./MergeResult";
import { useMergePreview } from "./useMergePreview";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */

const ERROR_MESSAGES = {
  merge_too_large: "Together they have too many notes, contacts, sites or tags. Shorten one of them first.",
  not_found: "One of these customers hasn't been saved yet. Check the Sync screen.",
  record_deleted: "One of these customers was just deleted or merged.",
  same_customer: "Choose two different customers.",
};

/** Suggests keeping `customerId`. Afterwards it goes back to the `returnTo` path, or else opens the kept customer. */
export function MergeScreen() {
  const { customerId, otherId, returnTo } = useLocalSearchParams();
  const { requestSync } = useRuntime();
  const sendSyncedRequest = useSyncedRequest();
  const currentCustomers = [useRecord("customers", customerId), useRecord("customers", otherId)];
  // The merge removes one customer from the store before this screen closes.
  const [mergingCustomers, setMergingCustomers] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const customers = mergingCustomers ?? currentCustomers;

  async function submitMerge(keptCustomer, otherCustomer) {
    setMergingCustomers(customers);
    setErrorMessage(null);
    try {
      await sendSyncedRequest(mergeCustomers, keptCustomer.id, otherCustomer.id);
      await requestSync();
      showToast("Customers merged");
      router.dismissTo(returnTo ?? `/customers/${keptCustomer.id}`);
    } catch (error) {
      setMergingCustomers(null);
      setErrorMessage(describeError(error, ERROR_MESSAGES));
    }
  }

  if (!customers.every(Boolean)) {
    return (
      <RecordNotFound
        icon="git-merge-outline"
        title="Nothing to merge"
        message="One of these customers has already been merged or deleted."
      />
    );
  }
  return (
    <MergeChoice
      customers={customers}
      isMerging={mergingCustomers !== null}
      errorMessage={errorMessage}
      onMerge={submitMerge}
    />
  );
}

/** @param {{ customers: Customer[] }} props */
function MergeChoice({ customers, isMerging, errorMessage, onMerge }) {
  const isOffline = useIsOffline();
  const [keptIndex, setKeptIndex] = useState(0);
  const [keptCustomer, otherCustomer] = keptIndex === 0 ? customers : customers.toReversed();
  const { preview, error, reloadPreview } = useMergePreview(keptCustomer, otherCustomer);
  const hasFailed = isOffline || Boolean(error);

  async function confirmMerge() {
    const options = {
      title: `Merge into ${keptCustomer.name}?`,
      message: `${otherCustomer.name} will no longer be a separate customer. This can't be undone.`,
      confirmLabel: "Merge",
    };
    if (await confirmAction(options)) {
      await onMerge(keptCustomer, otherCustomer);
    }
  }

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Merge customers"
        icon="git-merge-outline"
        isLoading={isMerging}
        isDisabled={!preview}
        onPress={confirmMerge}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title="Merge customers" isModal />} footer={footer}>
      <ScrollContent>
        <RowGroup title="Which one do you keep?">
          {customers.map((customer, index) => (
            <CandidateRow
              key={index}
              customer={customer}
              isSelected={index === keptIndex}
              disabled={isMerging}
              onPress={() => setKeptIndex(index)}
            />
          ))}
        </RowGroup>
        {preview && <MergeResult preview={preview} />}
        {!preview && !hasFailed && <ListSkeleton rowCount={3} />}
        {!preview && hasFailed && (
          <LoadFailure
            title="Couldn't prepare the merge"
            offlineMessage="Merging needs a connection."
            error={error}
            errorMessages={ERROR_MESSAGES}
            onRetry={reloadPreview}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** @param {{ customer: Customer }} props */
function CandidateRow({ customer, ...rowProps }) {
  const { formatDate } = useFormatter();
  const jobs = useRecordsWhere("jobs", "customerId", customer.id);

  return (
    <SelectableRow
      {...rowProps}
      role="radio"
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinDetails(
        jobs.length > 0 ? formatCount(jobs.length, "job") : "No jobs",
        `added ${formatDate(customer.createdAt)}`,
      )}
      subtitleLineCount={2}
    />
  );
}
