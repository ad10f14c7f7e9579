import { object, string } from "yup";

import { DateField } from "@/components/forms/DateField";
import { TextField } from "@/components/forms/TextField";
import { loggedHoursSchema } from "@/domain/jobs/hours";
import { noteSchema } from "@/domain/validation";

import { HoursField } from "./HoursField";

export const timeEntrySchema = object({ date: string().required(), hours: loggedHoursSchema, note: noteSchema });

/** The hours come last, nearest to the thumb and the save button. */
export function TimeEntryFields({ hoursHint }) {
  return (
    <>
      <DateField name="date" label="Date" />
      <TextField name="note" label="Note" icon="reader-outline" placeholder="Optional" />
      <HoursField hint={hoursHint} />
    </>
  );
}
