import { Screen } from "../layout/Screen";
import { StackHeader } from "../layout/StackHeader";
import { useDiscardGuard } from "./discardGuard";
import { Form } from "./Form";
import { FormContent } from "./FormContent";
import { SubmitButton } from "./SubmitButton";

/** @param {{ form: ReturnType<typeof import("./useForm").useForm> }} props `children` are the fields. */
export function FormScreen({ form, title, submitLabel, submitVariant, headerActions, children }) {
  useDiscardGuard(form.hasUnsavedChanges);
  const header = (
    <StackHeader title={title} isModal>
      {headerActions}
    </StackHeader>
  );

  return (
    <Form form={form}>
      <Screen header={header} footer={<SubmitButton label={submitLabel} variant={submitVariant} />}>
        <FormContent>{children}</FormContent>
      </Screen>
    </Form>
  );
}
