import { useLocalSearchParams } from "expo-router";
import { object, string } from "yup";

import { redeemCode, requestResetCode } from "@/api/auth";
import { Button } from "@/components/Button";
import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { showErrorToast, showToast } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { useExclusiveTask } from "@/components/useExclusiveTask";
import { describeError } from "@/domain/errorMessages";
import { newPasswordSchema } from "@/domain/validation";
import { useRuntime } from "@/store/runtime";

import { LoginField, loginSchema, NewPasswordField } from "./credentialFields";
import { RESET_ERROR_MESSAGES } from "./resetErrorMessages";

const confirmationSchema = object({
  email: loginSchema,
  code: string()
    .transform((text) => text.replace(/\D/g, ""))
    .required("Enter the code from the e-mail.")
    .length(9, "The code has 9 digits."),
  newPassword: newPasswordSchema,
});

/** Sets a password with a reset or an invitation code. `source=reset` means that a code was requested for `email`. */
export function EnterCodeScreen() {
  const { email = "", source } = useLocalSearchParams();
  const { apiClient, startSession } = useRuntime();

  async function setPassword(confirmation) {
    await startSession(await redeemCode(apiClient, confirmation));
    showToast("Password set");
  }

  const form = useForm({
    initialValues: { email, code: "", newPassword: "" },
    schema: confirmationSchema,
    errorMessages: { invalid_code: "That code didn't work. Check your login and the code, or get a new one." },
    errorFields: { invalid_code: "code" },
    onSubmit: setPassword,
  });

  return (
    <FormScreen form={form} submitLabel="Set password and sign in">
      {source === "reset" ? (
        <FormIntro
          title="Check your e-mail"
          message="If this address has an account, a code is on its way. It works once, for 30 minutes."
        />
      ) : (
        <FormIntro title="Enter a code" message="Use the code from your invitation or password reset." />
      )}
      <LoginField />
      <TextField
        name="code"
        label="Code"
        icon="keypad-outline"
        keyboard="integer"
        autoComplete="one-time-code"
        placeholder="9 digits"
      />
      <NewPasswordField name="newPassword" />
      {source === "reset" && <ResendSection email={email} />}
    </FormScreen>
  );
}

function ResendSection({ email }) {
  const { apiClient } = useRuntime();
  const { isRunning: isSending, runTask } = useExclusiveTask();

  async function resendCode() {
    try {
      await requestResetCode(apiClient, email);
      showToast("New code sent. It replaces the earlier one.");
    } catch (error) {
      showErrorToast(describeError(error, RESET_ERROR_MESSAGES));
    }
  }

  return (
    <>
      <Text variant="caption" color="textMuted" className="mt-3 text-center">
        No e-mail? Check your spam folder.
      </Text>
      <Button label="Send a new code" variant="secondary" isLoading={isSending} onPress={() => runTask(resendCode)} />
    </>
  );
}
