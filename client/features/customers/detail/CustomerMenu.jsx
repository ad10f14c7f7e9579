import { router } from "expo-router";

import { copyText } from "@/components/deviceActions";
import { IconButton } from "@/components/IconButton";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { CustomerPickerSheet } from "@/components/records/CustomerPickerSheet";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";
import { getDistinctCompany } from "@/domain/customers/customers";
import { describeDeletedChildren } from "@/domain/deletionSummary";
import { getRecords } from "@/store/records";

/** @param {{ customer: import("@/api/schema").components["schemas"]["CustomerResponse"] }} props */
export function CustomerMenu({ customer, hasInvoices }) {
  const confirmDeletion = useRecordDeletion("customers");
  const { openSheet, sheetProps } = useSheet();
  const mergeSheet = useSheet();

  function deleteCustomer() {
    const childrenText = describeDeletedChildren(getRecords(), "customers", customer.id);
    const paragraphs = [
      childrenText && `This also deletes ${childrenText}.`,
      hasInvoices && "Invoices stay under Documents.",
      "You can restore this customer from Recently deleted for 30 days.",
    ];
    return confirmDeletion(customer.id, {
      title: `Delete ${customer.name}?`,
      message: paragraphs.filter(Boolean).join("\n\n"),
      successMessage: "Customer deleted",
    });
  }

  function copyDetails() {
    const { name, company, phone, email, address } = customer;
    copyText(
      [name, getDistinctCompany({ name, company }), address, phone, email].filter(Boolean).join("\n"),
      "Details copied",
    );
  }

  const items = [
    { label: "Copy contact details", icon: "copy-outline", onPress: copyDetails },
    { label: "Merge with another customer", icon: "git-merge-outline", onPress: mergeSheet.openSheet },
    { label: "Delete customer", icon: "trash-outline", tone: "danger", onPress: deleteCustomer },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openSheet} />
      <MenuSheet {...sheetProps} title={customer.name} items={items} />
      <CustomerPickerSheet
        {...mergeSheet.sheetProps}
        title="Merge with"
        excludedId={customer.id}
        onSelect={(other) => router.push(`/customers/merge?customerId=${customer.id}&otherId=${other.id}`)}
      />
    </>
  );
}
