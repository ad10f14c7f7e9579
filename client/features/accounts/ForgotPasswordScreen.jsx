import { router, useLocalSearchParams } from "expo-router";
import { object } from "yup";

import { requestResetCode } from "@/api/auth";
import { fetchConfig } from "@/api/config";
import { Banner } from "@/components/Banner";
import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { useForm } from "@/components/forms/useForm";
import { useRuntime } from "@/store/runtime";

import { OwnerEmailField, ownerEmailSchema } from "./credentialFields";
import { RESET_ERROR_MESSAGES } from "./resetErrorMessages";

const resetRequestSchema = object({ email: ownerEmailSchema });

export function ForgotPasswordScreen() {
  const { apiClient } = useRuntime();
  const form = useForm({
    initialValues: { email: useLocalSearchParams().email ?? "" },
    schema: resetRequestSchema,
    errorMessages: RESET_ERROR_MESSAGES,
    onSubmit: sendCode,
  });

  async function sendCode({ email }) {
    // The server accepts a staff login too, but sends nothing to it.
    const { staffLoginDomain } = await fetchConfig(apiClient);
    if (email.toLowerCase().endsWith(`@${staffLoginDomain}`)) {
      form.setFieldError("email", "This is a staff login, so it can't receive e-mail.");
      return false;
    }
    await requestResetCode(apiClient, email);
    router.replace({ pathname: "/enter-code", params: { email, source: "reset" } });
    return true;
  }

  return (
    <FormScreen form={form} submitLabel="Send code">
      <FormIntro title="Forgot password?" message="We'll e-mail you a code to choose a new one." />
      <OwnerEmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
      <Banner
        tone="neutral"
        icon="people-outline"
        message="Staff member? Ask the owner of your business to make you a new password."
      />
    </FormScreen>
  );
}
