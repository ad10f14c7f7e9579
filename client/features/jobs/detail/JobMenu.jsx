import { IconButton } from "@/components/IconButton";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";
import { describeDeletedChildren } from "@/domain/deletionSummary";
import { usePlanLimit } from "@/store/plan";
import { getRecords } from "@/store/records";

/** @param {{ job: import("@/domain/jobs/jobs").Job }} props */
export function JobMenu({ job, hasInvoices }) {
  const confirmDeletion = useRecordDeletion("jobs");
  const { openCreateForm } = usePlanLimit("jobs");
  const { openSheet, sheetProps } = useSheet();

  function deleteJob() {
    const childrenText = describeDeletedChildren(getRecords(), "jobs", job.id);
    const message = [
      childrenText && `This also deletes ${childrenText}.`,
      hasInvoices && "Invoices stay under Documents.",
      "This can't be undone.",
    ]
      .filter(Boolean)
      .join(" ");
    return confirmDeletion(job.id, { title: `Delete ${job.title}?`, message, successMessage: "Job deleted" });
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
