import { object, ref, string } from "yup";

import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { PasswordField } from "@/components/forms/PasswordField";
import { useForm } from "@/components/forms/useForm";
import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { newPasswordSchema } from "@/domain/validation";
import { useRuntime } from "@/store/runtime";

import { NewPasswordField } from "./credentialFields";

const passwordChangeSchema = object({
  currentPassword: string().required("Enter your current password."),
  newPassword: newPasswordSchema.notOneOf([ref("currentPassword")], "Choose a different password."),
});

export function ChangePasswordScreen() {
  const { changePassword } = useRuntime();

  async function savePassword(passwords) {
    await changePassword(passwords);
    showToast("Password changed");
    closeScreen();
  }

  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    schema: passwordChangeSchema,
    errorMessages: { wrong_password: "That isn't your current password." },
    errorFields: { wrong_password: "currentPassword" },
    onSubmit: savePassword,
  });

  return (
    <FormScreen form={form} submitLabel="Save password" offlineActivity="Changing your password">
      <FormIntro title="Change password" message="You stay signed in here. Your other devices will be signed out." />
      <PasswordField name="currentPassword" label="Current password" placeholder="Your password" />
      <NewPasswordField name="newPassword" />
    </FormScreen>
  );
}
