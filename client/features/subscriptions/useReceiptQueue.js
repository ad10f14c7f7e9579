import union from "lodash/union";
import without from "lodash/without";
import { useMemo } from "react";

import { postReceipt } from "@/api/subscriptions";
import { useRuntime } from "@/store/runtime";
import { useUser } from "@/store/sessionStore";
import { deviceValues, useDeviceValue } from "@/store/storedValues";

const PERMANENT_ERROR_CODES = ["invalid_receipt", "receipt_already_used"];

/** A receipt stays on the device, also across sign-out, until the server has accepted or refused it. */
export function useReceiptQueue() {
  const runtime = useRuntime();
  const valueName = `pendingReceipts:${useUser()?.businessId}`;
  const queue = useMemo(() => createReceiptQueue(runtime, valueName), [runtime, valueName]);

  return { ...queue, hasPendingReceipts: useDeviceValue(valueName)?.length > 0 };
}

function createReceiptQueue({ apiClient, requestSync }, valueName) {
  const listReceipts = () => deviceValues.getValue(valueName) ?? [];
  const removeReceipt = (receipt) => deviceValues.setValue(valueName, without(listReceipts(), receipt));

  // The server ignores a repeated or an older receipt, so concurrent submissions need no order.
  async function submitReceipt(receipt) {
    await deviceValues.setValue(valueName, union(listReceipts(), [receipt]));
    try {
      const business = await postReceipt(apiClient, receipt);
      await removeReceipt(receipt);
      await requestSync();
      return business;
    } catch (error) {
      if (PERMANENT_ERROR_CODES.includes(error.code)) {
        await removeReceipt(receipt);
      }
      throw error;
    }
  }

  return { submitReceipt, submitPendingReceipts: () => Promise.all(listReceipts().map(submitReceipt)) };
}
