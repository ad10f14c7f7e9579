import { addMinutes } from "date-fns";

import { DateField } from "@/components/forms/DateField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useForm } from "@/components/forms/useForm";
import { Columns } from "@/components/layout/Columns";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { pickChangedValues } from "@/utils/objects";

import {
  appointmentSchema,
  buildAppointmentFields,
  buildFormValues,
  getDurationMin,
  getStart,
  isValidDuration,
} from "./appointmentSchema";
import { DurationField } from "./DurationField";
import { JobField } from "./JobField";
import { ReminderHint } from "./ReminderHint";
import { TeamPanel } from "./TeamPanel";

// Below this width, in points at normal font size, an icon would make the half-width date wrap.
const MIN_WIDTH_FOR_ICONS = 350;

/**
 * `onSave` receives the API fields, and those that differ from `appointment`. A new `appointment` has no `id`.
 *
 * @param {{ appointment: Partial<import("@/domain/appointments/appointmentInterval").Appointment> }} props
 */
export function AppointmentForm({ title, appointment, leadingContent, onSave }) {
  const form = useForm({
    initialValues: buildFormValues(appointment),
    schema: appointmentSchema,
    onSubmit(values) {
      const fields = buildAppointmentFields(values);
      const previousFields = buildAppointmentFields(buildFormValues(appointment));
      return onSave(fields, pickChangedValues(fields, previousFields));
    },
  });
  const start = getStart(form.values);
  const durationMin = getDurationMin(form.values);
  const end = isValidDuration(durationMin) ? addMinutes(start, durationMin) : null;
  const { width } = useScaledWindowSize();
  const iconProps = width < MIN_WIDTH_FOR_ICONS ? { icon: null } : {};

  return (
    <FormScreen form={form} title={title} submitLabel="Save appointment">
      {leadingContent}
      <JobField />
      <Columns>
        <DateField name="date" label="Date" {...iconProps} />
        <DateField name="time" label="Start" mode="time" {...iconProps} />
      </Columns>
      <DurationField start={start} end={end} />
      <TeamPanel
        jobId={form.values.jobId}
        appointmentId={appointment.id}
        slot={{ start, end: end ?? addMinutes(start, 1) }}
      />
      <ReminderHint
        start={start}
        jobId={form.values.jobId}
        hasStaff={form.values.staffIds.length > 0}
        appointmentId={appointment.id}
      />
    </FormScreen>
  );
}
