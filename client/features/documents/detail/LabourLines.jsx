import { useFormikContext } from "formik";
import { object, string } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { LineGroup } from "@/components/fields/LineGroup";
import { FilterChips } from "@/components/FilterChips";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Columns } from "@/components/layout/Columns";
import { getDefaultLabourDescription } from "@/domain/documents/documentDrafts";
import { centsSchema, hoursSchema, lineSchema } from "@/domain/validation";
import { useBusiness, useRecordsById } from "@/store/records";
import { useBusinessUpdate } from "@/store/useBusinessUpdate";
import { useWorkerOptions } from "@/store/workers";

/** @typedef {import("@/api/schema").components["schemas"]["LabourLine"]} LabourLine */

const labourLineSchema = object({
  staffId: string().nullable(),
  description: lineSchema.required("Describe the work."),
  hours: hoursSchema.required("Enter the hours."),
  rate: centsSchema.required("Enter a rate."),
});

/**
 * Read-only without `onChange`, which receives all lines.
 *
 * @param {{ lines: LabourLine[], onChange?: (lines: LabourLine[]) => Promise<void> }} props
 */
export function LabourLines({ lines, currency, maxLineCount, onChange }) {
  const { formatInputNumber, formatInputMoney } = useFormatter();
  const { defaultHourlyRate } = useBusiness();
  const staffById = useRecordsById("staff");
  const updateBusiness = useBusinessUpdate();

  function describeLine({ staffId, description, hours, rate }) {
    const member = staffById.get(staffId);
    const name = member && description === getDefaultLabourDescription(member) ? member.name : description;
    return { name, qty: hours, unit: "h", unitPrice: rate };
  }

  function buildFormValues(line) {
    return {
      staffId: line?.staffId ?? null,
      description: line?.description ?? getDefaultLabourDescription(),
      hours: formatInputNumber(line?.hours),
      rate: formatInputMoney(line?.rate ?? defaultHourlyRate),
    };
  }

  /** The first rate that the owner enters for their own hours becomes `defaultHourlyRate`. */
  async function saveLines(nextLines) {
    await onChange(nextLines);
    const enteredOwnerLine = nextLines.find((line) => line.staffId === null && !lines.includes(line));
    if (defaultHourlyRate === null && enteredOwnerLine) {
      await updateBusiness({ defaultHourlyRate: enteredOwnerLine.rate });
    }
  }

  return (
    <LineGroup
      title="Labour"
      lineLabel="Labour"
      lines={lines}
      currency={currency}
      maxLineCount={maxLineCount}
      describeLine={describeLine}
      buildFormValues={buildFormValues}
      schema={labourLineSchema}
      onChange={onChange && saveLines}
    >
      <WorkerField />
      <Columns>
        <TextField name="hours" label="Hours" keyboard="decimal" suffix="h" />
        <TextField name="rate" label="Hourly rate" keyboard="decimal" suffix={currency} />
      </Columns>
      <TextField name="description" label="Description" icon="reader-outline" hint="Printed on the PDF." />
    </LineGroup>
  );
}

/** Choosing a person brings in their rate, and their description unless the user has written one. */
function WorkerField() {
  const { formatInputMoney } = useFormatter();
  const { defaultHourlyRate } = useBusiness();
  const staffById = useRecordsById("staff");
  const { values, initialValues, setValues } = useFormikContext();
  const options = useWorkerOptions(initialValues.staffId);

  function selectWorker(staffId) {
    if (staffId === values.staffId) {
      return;
    }
    const hasDefaultDescription = values.description === getDefaultLabourDescription(staffById.get(values.staffId));
    setValues({
      ...values,
      staffId,
      description: hasDefaultDescription ? getDefaultLabourDescription(staffById.get(staffId)) : values.description,
      rate: formatInputMoney(staffById.get(staffId)?.hourlyRate ?? defaultHourlyRate),
    });
  }

  return (
    options.length > 1 && (
      <Field label="Who">
        <FilterChips label="Who" options={options} value={values.staffId} onChange={selectWorker} />
      </Field>
    )
  );
}
