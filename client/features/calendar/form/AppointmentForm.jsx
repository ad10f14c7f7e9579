import { addMinutes } from "date-fns";
import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

import { DateField } from "@/components/forms/DateField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useForm } from "@/components/forms/useForm";
import { Columns } from "@/components/layout/Columns";
import { ReminderHint } from "@/components/records/ReminderHint";

import {
  appointmentSchema,
  buildApiFields,
  buildFormValues,
  getDurationMin,
  getStart,
  isValidDuration,
} from "./appointmentSchema";
import { DurationField } from "./DurationField";
import { JobField } from "./JobField";
import { TeamPanel } from "./TeamPanel";

/** `onSave` receives the API fields, and those that differ from `appointment`. A new `appointment` has no `id`. */
export function AppointmentForm({ title, appointment, notice, onSave }) {
  const form = useForm({
    initialValues: buildFormValues(appointment),
    schema: appointmentSchema,
    onSubmit(values) {
      const fields = buildApiFields(values);
      const previousFields = buildApiFields(buildFormValues(appointment));
      return onSave(
        fields,
        pickBy(fields, (value, name) => !isEqual(value, previousFields[name])),
      );
    },
  });
  const start = getStart(form.values);
  const durationMin = getDurationMin(form.values);
  const end = isValidDuration(durationMin) ? addMinutes(start, durationMin) : null;

  return (
    <FormScreen form={form} title={title} submitLabel="Save appointment">
      {notice}
      <JobField />
      <Columns>
        <DateField name="date" label="Date" />
        <DateField name="time" label="Start" mode="time" />
      </Columns>
      <DurationField start={start} end={end} />
      <TeamPanel
        jobId={form.values.jobId}
        appointmentId={appointment.id}
        slot={{ start, end: end ?? addMinutes(start, 1) }}
      />
      <ReminderHint start={start} hasStaff={form.values.staffIds.length > 0} appointmentId={appointment.id} />
    </FormScreen>
  );
}
