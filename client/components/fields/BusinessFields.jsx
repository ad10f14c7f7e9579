/** The fields that the business profile shares with the forms that ask for a missing value. */

import { useBusiness } from "@/store/records";

import { TextField } from "../forms/TextField";

export function BusinessAddressField() {
  return (
    <TextField
      name="address"
      label="Business address"
      icon="location-outline"
      keyboard="name"
      autoComplete="street-address"
      lineCount={2}
      placeholder="Street, postcode, town"
    />
  );
}

export function PaymentDetailsField() {
  return (
    <TextField
      name="paymentDetails"
      label="Payment details"
      icon="card-outline"
      autoCorrect={false}
      lineCount={2}
      placeholder="Your bank and IBAN, or how to pay"
    />
  );
}

/** Props go to `TextField`. */
export function OwnerRateField(fieldProps) {
  const { currency } = useBusiness();

  return (
    <TextField
      name="defaultHourlyRate"
      label="Your hourly rate"
      icon="time-outline"
      keyboard="decimal"
      suffix={currency}
      {...fieldProps}
    />
  );
}
