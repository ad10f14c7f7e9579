import { object } from "yup";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { showToast } from "@/components/overlays/toast";
import { DeletedRecordBanner } from "@/components/records/editedRecord";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";
import { TextButton } from "@/components/TextButton";
import { noteSchema } from "@/domain/validation";
import { useRecord } from "@/store/records";
import { useRuntime } from "@/store/runtime";

const customerNoteSchema = object({ text: noteSchema.required("Write the note first.") });

/**
 * Adds a dated note to the customer's history, or edits `note`.
 *
 * @param {{ note?: import("@/api/schema").components["schemas"]["CustomerNoteResponse"] }} props
 */
export function NoteSheet({ customerId, note, ...sheetProps }) {
  const { createRecord, updateRecord } = useRuntime();
  const confirmDeletion = useRecordDeletion("customerNotes");
  const currentNote = useRecord("customerNotes", note?.id);
  const customer = useRecord("customers", customerId);
  const isDeletedElsewhere = !(note ? currentNote : customer) && sheetProps.isOpen;

  async function saveNote(values, changedValues) {
    await (note
      ? updateRecord("customerNotes", note.id, changedValues)
      : createRecord("customerNotes", { customerId, ...values }));
    showToast("Note saved");
  }

  function deleteNote() {
    return confirmDeletion(note.id, {
      title: "Delete this note?",
      message: "This can't be undone.",
      successMessage: "Note deleted",
      onConfirm: sheetProps.onClose,
    });
  }

  return (
    <FormSheet
      {...sheetProps}
      title={note ? "Edit note" : "New note"}
      initialValues={{ text: note?.text ?? "" }}
      schema={customerNoteSchema}
      submitLabel="Save note"
      onSubmit={saveNote}
      secondaryAction={note && <TextButton label="Delete note" color="danger" onPress={deleteNote} />}
    >
      {isDeletedElsewhere && <DeletedRecordBanner />}
      <TextField name="text" label="Note" lineCount={4} placeholder="What was said or agreed?" autoFocus={!note} />
    </FormSheet>
  );
}
