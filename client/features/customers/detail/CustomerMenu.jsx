import { IconButton } from "@/components/IconButton";
import { closeScreen } from "@/components/layout/navigation";
import { confirmAction } from "@/components/overlays/dialog";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { describeDeletedChildren } from "@/domain/deletionSummary";
import { getRecords } from "@/store/records";
import { useRuntime } from "@/store/runtime";

export function CustomerMenu({ customer, hasInvoices }) {
  const { deleteRecord } = useRuntime();
  const { openSheet, sheetProps } = useSheet();

  async function deleteCustomer() {
    const childrenText = describeDeletedChildren(getRecords(), "customers", customer.id);
    const sentences = [
      childrenText && `This also deletes ${childrenText}.`,
      hasInvoices && "Invoices stay under Documents.",
      "You can restore the customer for 30 days.",
    ];
    const isConfirmed = await confirmAction({
      title: `Delete ${customer.name}?`,
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: childrenText ? "Delete all" : "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      closeScreen();
      await runWithFeedback(() => deleteRecord("customers", customer.id), "Customer deleted");
    }
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openSheet} />
      <MenuSheet
        {...sheetProps}
        title={customer.name}
        items={[{ label: "Delete customer", icon: "trash-outline", tone: "danger", onPress: deleteCustomer }]}
      />
    </>
  );
}
