import { TextField } from "@/components/forms/TextField";
import { useBusiness } from "@/store/records";

/** Asks for the business's `defaultHourlyRate` at its first use. Props go to `TextField`. */
export function OwnerRateField(fieldProps) {
  const { currency } = useBusiness();

  return (
    <TextField
      name="defaultHourlyRate"
      label="Your hourly rate"
      icon="cash-outline"
      keyboard="decimal"
      suffix={currency}
      {...fieldProps}
    />
  );
}
