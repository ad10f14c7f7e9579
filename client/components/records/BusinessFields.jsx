/** The fields that the business profile shares with the questions before the first PDF. */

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
