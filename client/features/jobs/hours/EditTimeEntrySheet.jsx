import { useFormatter } from "@/adapters/useFormatter";
import { FormSheet } from "@/components/forms/FormSheet";
import { showToast } from "@/components/overlays/toast";
import { DeletedRecordBanner } from "@/components/records/editedRecord";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useRecord } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useIsOwner } from "@/store/sessionStore";
import { useWorker } from "@/store/workers";
import { joinDetails } from "@/utils/text";

import { TimeEntryFields, timeEntrySchema } from "./TimeEntryFields";
import { useEntryJobTitle } from "./TimeEntryRow";

/** @param {{ entry: import("@/domain/jobs/hours").TimeEntry }} props `entry` is the record as it was when the sheet opened. */
export function EditTimeEntrySheet({ entry, ...sheetProps }) {
  const { updateRecord } = useRuntime();
  const confirmDeletion = useRecordDeletion("timeEntries");
  const { formatDate, formatInputNumber, formatHours } = useFormatter();
  const isOwner = useIsOwner();
  const jobTitle = useEntryJobTitle(entry);
  const worker = useWorker(entry.staffId);
  const isDeletedElsewhere = !useRecord("timeEntries", entry.id) && sheetProps.isOpen;

  async function updateEntry(_, changedValues) {
    await updateRecord("timeEntries", entry.id, changedValues);
    showToast("Hours saved");
  }

  function deleteEntry() {
    return confirmDeletion(entry.id, {
      title: "Delete these hours?",
      message: `This removes ${formatHours(entry.hours)} on ${formatDate(entry.date, "longDay")}.`,
      successMessage: "Hours deleted",
      onConfirm: sheetProps.onClose,
    });
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Correct hours"
      initialValues={{ date: entry.date, hours: formatInputNumber(entry.hours), note: entry.note ?? "" }}
      schema={timeEntrySchema}
      submitLabel="Save hours"
      onSubmit={updateEntry}
      secondaryAction={<TextButton label="Delete hours" color="danger" onPress={deleteEntry} />}
    >
      <Text color="textSecondary" className="-mt-2">
        {joinDetails(isOwner && worker.label, jobTitle)}
      </Text>
      {isDeletedElsewhere && <DeletedRecordBanner />}
      <TimeEntryFields />
    </FormSheet>
  );
}
