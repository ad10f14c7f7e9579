import { object } from "yup";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback, showToast } from "@/components/overlays/toast";
import { TextButton } from "@/components/TextButton";
import { noteSchema } from "@/domain/validation";
import { useRuntime } from "@/store/runtime";

const customerNoteSchema = object({ text: noteSchema.required("Write the note first.") });

/**
 * Adds a dated note to the customer's history, or edits `note`.
 *
 * @param {{ note?: import("@/api/schema").components["schemas"]["CustomerNoteResponse"] }} props
 */
export function NoteSheet({ customerId, note, ...sheetProps }) {
  const { createRecord, updateRecord, deleteRecord } = useRuntime();

  async function saveNote(values, changedValues) {
    await (note
      ? updateRecord("customerNotes", note.id, changedValues)
      : createRecord("customerNotes", { customerId, ...values }));
    showToast("Note saved");
  }

  async function deleteNote() {
    const question = {
      title: "Delete this note?",
      message: "This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    };
    if (await confirmAction(question)) {
      sheetProps.onClose();
      await runWithFeedback(() => deleteRecord("customerNotes", note.id), "Note deleted");
    }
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
      <TextField name="text" label="Note" lineCount={4} placeholder="What was said or agreed?" autoFocus={!note} />
    </FormSheet>
  );
}
