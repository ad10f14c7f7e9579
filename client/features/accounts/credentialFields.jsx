import { useFormikContext } from "formik";

import { PasswordField } from "@/components/forms/PasswordField";
import { TextField } from "@/components/forms/TextField";
import { emailSchema, lineSchema } from "@/domain/validation";

const EMAIL_FIELD_PROPS = { name: "email", icon: "mail-outline", keyboard: "email", placeholder: "name@example.com" };

export const loginSchema = lineSchema.required("Enter your e-mail or staff login.");
export const ownerEmailSchema = emailSchema.required("Enter your e-mail address.");

export function LoginField() {
  return <TextField {...EMAIL_FIELD_PROPS} label="E-mail or staff login" autoComplete="username" />;
}

export function OwnerEmailField(inputProps) {
  return <TextField {...EMAIL_FIELD_PROPS} label="Your e-mail" autoComplete="email" {...inputProps} />;
}

/** The last field of its form: the return key submits. */
export function NewPasswordField({ name, label = "New password" }) {
  return (
    <PasswordField
      isNew
      name={name}
      label={label}
      placeholder="At least 8 characters"
      returnKeyType="go"
      onSubmitEditing={useFormikContext().submitForm}
    />
  );
}
