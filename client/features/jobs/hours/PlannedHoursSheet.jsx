import { object, string } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { ChipField } from "@/components/forms/ChipField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { hoursSchema } from "@/domain/validation";

const plannedHoursLineSchema = object({
  staffId: string().nullable(),
  hours: hoursSchema.required("Enter the hours you expect."),
});

/**
 * One line of a job's planned hours. `children` go above its fields; further props go to `FormSheet`.
 *
 * @param {{ line: Partial<import("@/api/schema").components["schemas"]["PlannedHoursLine"]> }} props
 */
export function PlannedHoursSheet({ line, workerOptions, children, ...formSheetProps }) {
  const { formatInputNumber } = useFormatter();
  const hasStaffOptions = workerOptions.some(({ value }) => value !== null);

  return (
    <FormSheet
      {...formSheetProps}
      initialValues={{ staffId: line.staffId, hours: formatInputNumber(line.hours) }}
      schema={plannedHoursLineSchema}
    >
      {children}
      {hasStaffOptions && (
        <ChipField
          name="staffId"
          label="Who will do the work?"
          options={workerOptions}
          hint="Staff see the jobs they are planned for, without prices."
        />
      )}
      <TextField
        name="hours"
        label="Planned hours"
        icon="time-outline"
        keyboard="decimal"
        suffix="h"
        placeholder="For example 8"
        autoFocus={!line.hours && !hasStaffOptions}
      />
    </FormSheet>
  );
}
