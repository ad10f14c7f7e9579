import { useState } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { restoreCustomer } from "@/api/customers";
import { isPlanLimitError } from "@/api/errors";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Sheet } from "@/components/overlays/Sheet";
import { showToast } from "@/components/overlays/toast";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { describeRecordCounts } from "@/domain/customers/customerRecordCounts";
import { getDistinctCompany } from "@/domain/customers/customers";
import { describeError } from "@/domain/errorMessages";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";
import { useSyncedRequest } from "@/store/useSyncedRequest";

const ERROR_MESSAGES = {
  customer_merged: "This customer has since been merged into another one.",
  restore_expired: "This customer was deleted over 30 days ago and has been erased.",
};

/** @param {{ customer: import("@/api/schema").components["schemas"]["DeletedCustomer"] }} props */
export function RestoreSheet({ customer, ...sheetProps }) {
  const { formatDate } = useFormatter();
  const { name, counts, deletedAt, erasesAt } = customer;
  const company = getDistinctCompany(customer);
  const childrenText = describeRecordCounts(counts);

  return (
    <Sheet {...sheetProps} title={name}>
      <RowGroup>
        {company && <ListRow leading={<IconTile icon="business-outline" />} title={company} />}
        <ListRow
          leading={<IconTile icon="arrow-undo-outline" tone="success" />}
          title="What comes back"
          subtitle={childrenText ? `All contact details, with ${childrenText}` : "All contact details"}
          subtitleLineCount={5}
        />
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={`Deleted on ${formatDate(deletedAt, "longDay")}`}
          subtitle={`Erased for good on ${formatDate(erasesAt, "longDay")}`}
          subtitleLineCount={2}
        />
      </RowGroup>
      <RestoreAction customer={customer} onRestored={sheetProps.onClose} />
    </Sheet>
  );
}

function RestoreAction({ customer, onRestored }) {
  const { requestSync } = useRuntime();
  const sendSyncedRequest = useSyncedRequest();
  const isOffline = useIsOffline();
  const hasCustomerCapacity = usePlanLimit("customers").remainingCapacity > 0;
  const hasJobCapacity = usePlanLimit("jobs").remainingCapacity >= customer.counts.jobCount;
  const [{ isRestoring, errorMessage }, setStatus] = useState({});
  const limit = hasCustomerCapacity && customer.counts.jobCount > 0 ? "jobs" : "customers";

  async function submitRestore() {
    setStatus({ isRestoring: true });
    try {
      await sendSyncedRequest(restoreCustomer, customer.id);
      await requestSync();
      showToast("Customer restored");
      onRestored();
    } catch (error) {
      setStatus({ errorMessage: describeError(error, ERROR_MESSAGES) });
      if (isPlanLimitError(error)) {
        openPaywall(limit);
      }
    }
  }

  // While it is being restored, the customer itself can fill the plan.
  if (!isRestoring && !(hasCustomerCapacity && hasJobCapacity)) {
    return (
      <>
        <Banner
          icon="lock-closed-outline"
          message={`The free plan has no room for ${limit === "jobs" ? "their jobs" : "another customer"}.`}
        />
        <Button label="Upgrade to restore" onPress={() => openPaywall(limit)} />
      </>
    );
  }
  return (
    <>
      <OfflineBanner activity="Restoring" />
      {!isOffline && <ErrorBanner message={errorMessage} />}
      <Button label="Restore customer" isLoading={isRestoring} isDisabled={isOffline} onPress={submitRestore} />
    </>
  );
}
