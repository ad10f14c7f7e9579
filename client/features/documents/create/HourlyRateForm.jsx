import { object } from "yup";

import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { centsSchema } from "@/domain/validation";
import { useBusiness } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { BUSINESS_RECORD_ID } from "@/sync/collections";

const hourlyRateSchema = object({ defaultHourlyRate: centsSchema.required("Enter your hourly rate.") });

/** Stores the business's `defaultHourlyRate` and passes it to `onSaved`. */
export function HourlyRateForm({ kind, onSaved }) {
  const { currency } = useBusiness();
  const { updateRecord } = useRuntime();

  async function saveHourlyRate(values) {
    await updateRecord("businesses", BUSINESS_RECORD_ID, values);
    onSaved(values.defaultHourlyRate);
  }

  const form = useForm({
    initialValues: { defaultHourlyRate: "" },
    schema: hourlyRateSchema,
    onSubmit: saveHourlyRate,
  });
  return (
    <FormScreen form={form} submitLabel={`Create ${kind}`}>
      <FormIntro title="What do you charge?" message="Set the rate for your own hours." />
      <TextField
        name="defaultHourlyRate"
        label="Your hourly rate"
        icon="time-outline"
        keyboard="decimal"
        suffix={currency}
        hint="Before margin and VAT. You can change it in your business profile."
        autoFocus
      />
    </FormScreen>
  );
}
