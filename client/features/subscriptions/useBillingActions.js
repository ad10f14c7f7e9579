import { useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { ApiError } from "@/api/errors";
import { startTrial } from "@/api/subscriptions";
import { showToast } from "@/components/overlays/toast";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { describeError } from "@/domain/errorMessages";
import { getPlan, hasPaidPeriod } from "@/domain/subscriptions/plans";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";

import { useReceiptQueue } from "./useReceiptQueue";

const ERROR_MESSAGES = {
  invalid_receipt: "We couldn't confirm this purchase with the store. If you've paid, try Restore.",
  receipt_already_used: "This subscription belongs to another Crewslate business. Sign in there to use it.",
  trial_already_used: "You've already had your free trial.",
};
const ACTION_MESSAGES = {
  purchase: {
    offline: "Buying a plan needs a connection. Check your signal and try again.",
    storeError: "The payment didn't go through, so your plan hasn't changed. Check your payment method and try again.",
  },
  restore: {
    offline: "Restoring a purchase needs a connection. Check your signal and try again.",
    storeError: "Couldn't reach the store. Try again in a moment.",
  },
};

/** The billing actions that the user starts. One runs at a time; its failure is left in `errorMessage`. */
export function useBillingActions({ onUpgrade, onCancel } = {}) {
  const { billing } = useAdapters();
  const { apiClient, requestSync } = useRuntime();
  const { submitReceipt, submitPendingReceipts, hasPendingReceipts } = useReceiptQueue();
  const isOffline = useIsOffline();
  const [runningAction, setRunningAction] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const { runTask } = useExclusiveTask();

  async function runBillingAction(actionName, performAction) {
    const messages = ACTION_MESSAGES[actionName];
    setRunningAction(actionName);
    setErrorMessage(null);
    try {
      if (isOffline && !(await requestSync())) {
        setErrorMessage(messages.offline);
      } else {
        await performAction();
      }
    } catch (error) {
      setErrorMessage(error instanceof ApiError ? describeError(error, ERROR_MESSAGES) : messages.storeError);
    } finally {
      setRunningAction(null);
    }
  }

  function completeUpgrade(message) {
    showToast(message);
    onUpgrade?.();
  }

  async function startUnpaidTrial() {
    const business = await startTrial(apiClient);
    await requestSync();
    return business;
  }

  async function purchasePlan(planId) {
    const purchase = await billing.purchase(planId);
    if (!purchase) {
      onCancel?.();
      return;
    }
    const business = await (purchase.receipt ? submitReceipt(purchase.receipt) : startUnpaidTrial());
    completeUpgrade(getPlan(business, new Date()) === "trial" ? "Your free trial is on" : "You're on Pro now");
  }

  async function restorePurchase() {
    const receipt = await billing.restore();
    if (!receipt) {
      setErrorMessage("This phone's store account has no Crewslate subscription.");
    } else if (hasPaidPeriod(await submitReceipt(receipt), new Date())) {
      completeUpgrade("Subscription restored");
    } else {
      setErrorMessage("Your last subscription has ended, so there's nothing to restore.");
    }
  }

  async function activatePurchase() {
    await submitPendingReceipts();
    completeUpgrade("Your plan is up to date");
  }

  return {
    runningAction,
    errorMessage,
    isActivationPending: hasPendingReceipts && runningAction === null,
    purchasePlan: (planId) => runTask(() => runBillingAction("purchase", () => purchasePlan(planId))),
    restorePurchase: () => runTask(() => runBillingAction("restore", restorePurchase)),
    activatePurchase: () => runTask(() => runBillingAction("purchase", activatePurchase)),
  };
}
