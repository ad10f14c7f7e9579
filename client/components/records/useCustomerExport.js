import { useAdapters } from "@/adapters/AdaptersContext";
import { exportCustomers } from "@/api/customers";
import { useToday } from "@/store/clock";
import { useSyncedRequest } from "@/store/useSyncedRequest";

import { runWithFeedback } from "../overlays/toast";
import { useExclusiveTask } from "../useExclusiveTask";

const FILE_EXTENSIONS = { csv: "csv", vcard: "vcf" };

export function useCustomerExport() {
  const { sharing } = useAdapters();
  const sendSyncedRequest = useSyncedRequest();
  const today = useToday();
  const { isRunning: isExporting, runTask } = useExclusiveTask();

  /** @param {"csv" | "vcard"} format */
  async function downloadAndShare(format) {
    const bytes = await sendSyncedRequest(exportCustomers, format);
    const name = `customers-${today}.${FILE_EXTENSIONS[format]}`;
    await sharing.shareBytes({ bytes, name, type: `text/${format}` });
  }

  return { isExporting, shareExport: (format) => runTask(() => runWithFeedback(() => downloadAndShare(format))) };
}
