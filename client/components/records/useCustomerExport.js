import { useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { exportCustomers } from "@/api/customers";
import { useToday } from "@/store/clock";
import { useSyncedRequest } from "@/store/useSyncedRequest";

import { runWithFeedback } from "../overlays/toast";

const FILE_EXTENSIONS = { csv: "csv", vcard: "vcf" };

export function useCustomerExport() {
  const { sharing } = useAdapters();
  const sendSyncedRequest = useSyncedRequest();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  /** @param {"csv" | "vcard"} format */
  async function shareExport(format) {
    setIsExporting(true);
    await runWithFeedback(async () => {
      const bytes = await sendSyncedRequest(exportCustomers, format);
      const name = `customers-${today}.${FILE_EXTENSIONS[format]}`;
      await sharing.shareBytes({ bytes, name, type: `text/${format}` });
    });
    setIsExporting(false);
  }

  return { isExporting, shareExport };
}
