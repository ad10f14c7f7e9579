import { IconButton } from "@/components/IconButton";
import { closeScreen } from "@/components/layout/navigation";
import { confirmAction } from "@/components/overlays/dialog";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { describeDeletedChildren } from "@/domain/deletionSummary";
import { usePlanLimit } from "@/store/plan";
import { getRecords } from "@/store/records";
import { useRuntime } from "@/store/runtime";

/** @param {{ job: import("@/domain/jobs").Job }} props */
export function JobMenu({ job, hasInvoices }) {
  const { deleteRecord } = useRuntime();
  const { openCreateForm } = usePlanLimit("jobs");
  const { openSheet, sheetProps } = useSheet();

  async function deleteJob() {
    const childrenText = describeDeletedChildren(getRecords(), "jobs", job.id);
    const message = [
      childrenText && `This also deletes ${childrenText}.`,
      hasInvoices && "Invoices stay under Documents.",
      "This can't be undone.",
    ]
      .filter(Boolean)
      .join(" ");
    if (await confirmAction({ title: `Delete ${job.title}?`, message, confirmLabel: "Delete", isDestructive: true })) {
      closeScreen();
      await runWithFeedback(() => deleteRecord("jobs", job.id), "Job deleted");
    }
  }

  const items = [
    {
      label: "Duplicate job",
      subtitle: "Same customer, site, planned hours and materials",
      icon: "copy-outline",
      onPress: () => openCreateForm(`/jobs/new?sourceJobId=${job.id}`),
    },
    { label: "Delete job", icon: "trash-outline", tone: "danger", onPress: deleteJob },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openSheet} />
      <MenuSheet {...sheetProps} title={job.title} items={items} />
    </>
  );
}
