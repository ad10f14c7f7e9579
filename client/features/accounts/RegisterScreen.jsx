import { object } from "yup";

import { useAdapters } from "@/adapters/AdaptersContext";
import { registerOwner } from "@/api/auth";
import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { lineSchema, newPasswordSchema } from "@/domain/validation";
import { useRuntime } from "@/store/runtime";

import { NewPasswordField, OwnerEmailField, ownerEmailSchema } from "./credentialFields";

const registrationSchema = object({
  businessName: lineSchema.required("Enter your business's name."),
  email: ownerEmailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen() {
  const { apiClient, startSession } = useRuntime();
  const { timeZone, countryCode } = useAdapters().locale;
  const form = useForm({
    initialValues: { businessName: "", email: "", password: "" },
    schema: registrationSchema,
    errorMessages: {
      email_taken: "This address already has an account. Sign in instead.",
      email_reserved: "This is a staff login. Use your own e-mail address.",
    },
    errorFields: { email_taken: "email", email_reserved: "email" },
    onSubmit: async (values) => startSession(await registerOwner(apiClient, { ...values, timeZone, countryCode })),
  });

  return (
    <FormScreen form={form} submitLabel="Create account">
      <FormIntro title="Set up your business" message="It's free to start, and you don't need a card." />
      <TextField
        name="businessName"
        label="Business name"
        icon="business-outline"
        keyboard="name"
        autoComplete="organization"
        placeholder="As it appears on your invoices"
      />
      <OwnerEmailField />
      <NewPasswordField name="password" label="Password" />
    </FormScreen>
  );
}
