import { useEffect, useState } from "react";

import { Sheet } from "../overlays/Sheet";
import { confirmDiscard } from "./discardGuard";
import { Form } from "./Form";
import { useFormSheetRegistration } from "./openFormSheets";
import { SubmitButton } from "./SubmitButton";
import { useForm } from "./useForm";

/**
 * A form of a few fields in a sheet, which starts from `initialValues` each time and closes after a save.
 * Further props are the options of `useForm`. `secondaryAction` goes under the submit button.
 */
export function FormSheet({ title, isOpen, onClose, ...formProps }) {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={requestClose} isLocked={hasUnsavedChanges}>
      <SheetForm {...formProps} onSaved={onClose} onUnsavedChange={setHasUnsavedChanges} />
    </Sheet>
  );
}

function SheetForm({ submitLabel, secondaryAction, onSubmit, onSaved, onUnsavedChange, children, ...formOptions }) {
  async function submitAndClose(values, changedValues) {
    const result = await onSubmit(values, changedValues);
    if (result !== false) {
      onSaved();
    }
    return result;
  }

  const form = useForm({ ...formOptions, onSubmit: submitAndClose });
  useEffect(() => onUnsavedChange(form.hasUnsavedChanges), [form.hasUnsavedChanges, onUnsavedChange]);
  useFormSheetRegistration();

  return (
    <Form form={form}>
      {children}
      <SubmitButton label={submitLabel} />
      {secondaryAction}
    </Form>
  );
}
