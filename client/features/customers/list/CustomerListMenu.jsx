import { router } from "expo-router";

import { IconButton } from "@/components/IconButton";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { useCustomerExport } from "@/components/records/useCustomerExport";
import { useIsOffline } from "@/store/syncStore";

import { BusyIndicator } from "../common/BusyIndicator";

export function CustomerListMenu({ hasCustomers }) {
  const { isExporting, shareExport } = useCustomerExport();
  const offlineSubtitle = useIsOffline() ? "Needs a connection" : null;
  const { openSheet, sheetProps } = useSheet();

  function startExport(format) {
    if (hasCustomers) {
      shareExport(format);
    } else {
      showErrorToast("There are no customers to export yet.");
    }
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
      icon: "share-outline",
      tone: "success",
      onPress: () => startExport("csv"),
    },
    {
      label: "Export as vCard",
      subtitle: offlineSubtitle ?? "For an address book",
      icon: "id-card-outline",
      tone: "info",
      onPress: () => startExport("vcard"),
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
