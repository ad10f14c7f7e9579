import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { isPlanLimitError } from "@/api/errors";
import { hasPaidPeriod } from "@/domain/subscriptions/plans";
import { useNow } from "@/store/clock";
import { useIsNavigatorReady } from "@/store/navigatorState";
import { openPaywall, usePlan } from "@/store/plan";
import { useBusiness } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { userValues, useUserValue } from "@/store/storedValues";
import { useIsOffline, useSyncStore } from "@/store/syncStore";

import { useReceiptQueue } from "./useReceiptQueue";

const HANDLED_IDS_VALUE_NAME = "paywallMutationIds";

const isOverPlanLimit = (mutation) => isPlanLimitError(mutation.rejection);

/** Reports the store's receipts to the server, and handles mutations that exceed the plan. Mounted once, for owners. */
export function SubscriptionMonitor() {
  useReceiptDelivery();
  usePaywallOnRejection();
  useRetryAfterUpgrade();
  return null;
}

/** The user started none of this, so failures are not shown. The queue keeps each receipt for the next sync. */
function useReceiptDelivery() {
  const { billing } = useAdapters();
  const { submitReceipt, submitPendingReceipts } = useReceiptQueue();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  const isOffline = useIsOffline();
  const business = useBusiness();
  const now = useNow();
  const isRenewalDue = Boolean(business?.planRenewsAt) && !hasPaidPeriod(business, now);

  useEffect(
    () => billing.onStatusChange((receipt) => submitReceipt(receipt).catch(() => {})),
    [billing, submitReceipt],
  );

  useEffect(() => {
    if (lastSyncedAt) {
      submitPendingReceipts().catch(() => {});
    }
  }, [lastSyncedAt, submitPendingReceipts]);

  useEffect(() => {
    if (isRenewalDue && !isOffline) {
      billing
        .restore()
        .then((receipt) => receipt && submitReceipt(receipt))
        .catch(() => {});
    }
  }, [billing, isOffline, isRenewalDue, submitReceipt]);
}

function usePaywallOnRejection() {
  const mutations = useSyncStore((state) => state.mutations);
  const handledIds = useUserValue(HANDLED_IDS_VALUE_NAME);
  const isNavigatorReady = useIsNavigatorReady();
  const isPaywallOpen = usePathname() === "/paywall";
  const isFree = usePlan() === "free";

  useEffect(() => {
    const rejectedMutations = mutations.filter(isOverPlanLimit);
    const unhandledMutation = rejectedMutations.find(({ id }) => !handledIds?.includes(id));
    if (!unhandledMutation || !isFree || !isNavigatorReady) {
      return;
    }
    userValues.setValue(
      HANDLED_IDS_VALUE_NAME,
      rejectedMutations.map(({ id }) => id),
    );
    if (!isPaywallOpen) {
      openPaywall(unhandledMutation.collection);
    }
  }, [handledIds, isFree, isNavigatorReady, isPaywallOpen, mutations]);
}

/** Runs when the plan changes and not when the queue does: a wrong device clock would otherwise retry without end. */
function useRetryAfterUpgrade() {
  const { retryMutation } = useRuntime();
  const plan = usePlan();
  const planRenewsAt = useBusiness()?.planRenewsAt;

  useEffect(() => {
    if (plan !== "free") {
      for (const { id } of useSyncStore.getState().mutations.filter(isOverPlanLimit)) {
        // After a storage error the mutation stays on the Sync screen, which offers Retry.
        retryMutation(id).catch(() => {});
      }
    }
  }, [plan, planRenewsAt, retryMutation]);
}
