import { router } from "expo-router";
import maxBy from "lodash/maxBy";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { TextButton } from "@/components/TextButton";
import { usePlanLimit } from "@/store/plan";
import { useBusiness, useRecords, useRecordsWhere } from "@/store/records";

export function NoCustomersState() {
  const { openCreateForm } = usePlanLimit("customers");

  return (
    <EmptyState
      icon="people-outline"
      title="Add your first customer"
      message="Your revenue and best jobs will show up here once you start invoicing."
    >
      <Button label="Add customer" icon="add" onPress={() => openCreateForm("/customers/new")} />
      <TextButton label="Import from contacts or a file" onPress={() => router.push("/customers/import")} />
    </EmptyState>
  );
}

/** Offers the next step towards a sent invoice. */
export function NoInvoicesState() {
  const { message, ...buttonProps } = useNextInvoiceStep();

  return (
    <EmptyState icon="receipt-outline" title="Send your first invoice" message={message}>
      <Button {...buttonProps} />
    </EmptyState>
  );
}

function useNextInvoiceStep() {
  const { openCreateForm } = usePlanLimit("jobs");
  const hasJobs = useRecords("jobs").length > 0;
  const draftInvoices = useRecordsWhere("documents", "status", "draft").filter(({ kind }) => kind === "invoice");
  const latestDraft = maxBy(draftInvoices, "createdAt");

  if (latestDraft) {
    return {
      message: "An invoice counts as revenue once you mark it as sent.",
      label: "Open draft invoice",
      onPress: () => router.push(`/documents/${latestDraft.id}`),
    };
  }
  if (hasJobs) {
    return {
      message: "Then you'll see your revenue here, and which jobs and staff earn the most.",
      label: "Create invoice",
      icon: "add",
      onPress: () => router.navigate("/documents/new?kind=invoice"),
    };
  }
  return {
    message: "Every invoice starts from a job. Once one is sent, your revenue shows up here.",
    label: "New job",
    icon: "add",
    onPress: () => openCreateForm("/jobs/new"),
  };
}

/** The set-up steps that are still to do. */
export function SetupSteps() {
  const { openCreateForm } = usePlanLimit("staff");
  const { address, paymentDetails } = useBusiness();
  const isProfileComplete = Boolean(address && paymentDetails);
  const hasStaff = useRecords("staff").length > 0;

  if (isProfileComplete && hasStaff) {
    return null;
  }
  return (
    <RowGroup title="Then">
      {!isProfileComplete && (
        <ListRow
          leading={<IconTile icon="business-outline" />}
          title="Complete your business profile"
          subtitle="It appears on quotes and invoices"
          subtitleLineCount={2}
          onPress={() => router.push("/business-profile")}
        />
      )}
      {!hasStaff && (
        <ListRow
          leading={<IconTile icon="person-add-outline" />}
          title="Add a staff member"
          subtitle="They get their own login"
          onPress={() => openCreateForm("/staff/new")}
        />
      )}
    </RowGroup>
  );
}
