import { Screen } from "../layout/Screen";
import { StackHeader } from "../layout/StackHeader";
import { OfflineBanner } from "../sync/OfflineBanner";
import { useDiscardGuard } from "./discardGuard";
import { Form } from "./Form";
import { FormContent } from "./FormContent";
import { SubmitButton } from "./SubmitButton";

/**
 * @param {object} props `children` are the fields.
 * @param {ReturnType<typeof import("./useForm").useForm>} props.form
 * @param {string} [props.offlineActivity] For a form that needs a connection, the `activity` of its `OfflineBanner`.
 */
export function FormScreen({ form, title, submitLabel, submitVariant, offlineActivity, children }) {
  useDiscardGuard(form.hasUnsavedChanges);
  const footer = (
    <>
      {offlineActivity && <OfflineBanner activity={offlineActivity} />}
      <SubmitButton label={submitLabel} variant={submitVariant} />
    </>
  );

  return (
    <Form form={form}>
      <Screen header={<StackHeader title={title} isModal />} footer={footer}>
        <FormContent>{children}</FormContent>
      </Screen>
    </Form>
  );
}
