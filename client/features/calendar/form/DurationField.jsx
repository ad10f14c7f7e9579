import { isSameDay } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { ChipField } from "@/components/forms/ChipField";
import { TextField } from "@/components/forms/TextField";
import { useFormField } from "@/components/forms/useFormField";
import { Columns } from "@/components/layout/Columns";
import { Text } from "@/components/Text";
import { formatDuration } from "@/domain/appointments/appointmentInterval";

import { CUSTOM_DURATION, DURATION_PRESETS_MIN } from "./appointmentSchema";

const DURATION_OPTIONS = [
  ...DURATION_PRESETS_MIN.map((durationMin) => ({ value: durationMin, label: formatDuration(durationMin) })),
  { value: CUSTOM_DURATION, label: "Other" },
];

/** `end` is null while the typed duration is invalid. */
export function DurationField({ start, end }) {
  const { formatDate } = useFormatter();
  const isCustom = useFormField("durationPreset").value === CUSTOM_DURATION;

  function describeEnd() {
    const dayText = isSameDay(start, end) ? "" : ` on ${formatDate(end, "weekday")}`;
    return `Ends at ${formatDate(end, "time")}${dayText}`;
  }

  return (
    <>
      <ChipField name="durationPreset" label="Duration" options={DURATION_OPTIONS} hint={!isCustom && describeEnd()} />
      {isCustom && (
        <Columns>
          <TextField name="hours" label="Hours" keyboard="integer" suffix="h" maxLength={4} />
          <TextField name="minutes" label="Minutes" keyboard="integer" suffix="min" maxLength={4} />
        </Columns>
      )}
      {isCustom && end && (
        <Text variant="caption" color="textMuted" className="-mt-2 px-0.5">
          {describeEnd()}
        </Text>
      )}
    </>
  );
}
