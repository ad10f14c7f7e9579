import { OwnerRateField } from "@/components/fields/BusinessFields";
import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { useForm } from "@/components/forms/useForm";
import { ownerRateSchema } from "@/domain/validation";
import { useBusinessUpdate } from "@/store/useBusinessUpdate";

/** Stores the business's `defaultHourlyRate` and passes it to `onSaved`. */
export function HourlyRateForm({ kind, onSaved }) {
  const updateBusiness = useBusinessUpdate();

  async function saveHourlyRate(values) {
    await updateBusiness(values);
    onSaved(values.defaultHourlyRate);
  }

  const form = useForm({
    initialValues: { defaultHourlyRate: "" },
    schema: ownerRateSchema,
    onSubmit: saveHourlyRate,
  });
  return (
    <FormScreen form={form} submitLabel={`Create ${kind}`}>
      <FormIntro title="What do you charge?" message="Set the rate for your own hours." />
      <OwnerRateField hint="Before margin and VAT. You can change it in your business profile." autoFocus />
    </FormScreen>
  );
}
