import { router } from "expo-router";
import { useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { exportCustomers } from "@/api/customers";
import { IconButton } from "@/components/IconButton";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { runWithFeedback, showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { useToday } from "@/store/clock";
import { useIsOffline } from "@/store/syncStore";

import { BusyIndicator } from "../shared/BusyIndicator";
import { useSyncedRequest } from "../shared/useSyncedRequest";

const FILE_EXTENSIONS = { csv: "csv", vcard: "vcf" };

export function CustomerListMenu({ hasCustomers }) {
  const { sharing } = useAdapters();
  const sendSyncedRequest = useSyncedRequest();
  const today = useToday();
  const offlineSubtitle = useIsOffline() ? "Needs a connection" : null;
  const { openSheet, sheetProps } = useSheet();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(format) {
    if (!hasCustomers) {
      showErrorToast("There are no customers to export yet.");
      return;
    }
    setIsExporting(true);
    await runWithFeedback(async () => {
      const bytes = await sendSyncedRequest(exportCustomers, format);
      await sharing.shareBytes({
        bytes,
        name: `customers-${today}.${FILE_EXTENSIONS[format]}`,
        type: `text/${format}`,
      });
    });
    setIsExporting(false);
  }

  const items = [
    {
      label: "Import customers",
      subtitle: offlineSubtitle ?? "From a file or your contacts",
      icon: "download-outline",
      tone: "accent",
      onPress: () => router.push("/customers/import"),
    },
    {
      label: "Export as CSV",
      subtitle: offlineSubtitle ?? "For a spreadsheet or a backup",
      icon: "grid-outline",
      tone: "success",
      onPress: () => shareExport("csv"),
    },
    {
      label: "Export as vCard",
      subtitle: offlineSubtitle ?? "For an address book",
      icon: "id-card-outline",
      tone: "info",
      onPress: () => shareExport("vcard"),
    },
    {
      label: "Possible duplicates",
      subtitle: "Find and merge them",
      icon: "git-merge-outline",
      tone: "tertiary",
      onPress: () => router.push("/customers/duplicates"),
    },
    {
      label: "Recently deleted",
      subtitle: offlineSubtitle ?? "Restore for up to 30 days",
      icon: "trash-outline",
      onPress: () => router.push("/customers/deleted"),
    },
  ];

  return (
    <>
      {isExporting ? (
        <BusyIndicator label="Exporting" />
      ) : (
        <IconButton icon="ellipsis-horizontal" label="Manage customers" onPress={openSheet} />
      )}
      <MenuSheet {...sheetProps} title="Manage customers" items={items} />
    </>
  );
}
