import { useFormikContext } from "formik";

import { ErrorBanner } from "../Banner";
import { Button } from "../Button";

/** The form's primary button, under the reason why the last save failed. */
export function SubmitButton(buttonProps) {
  const { submitError, isSubmitting, submitForm } = useFormikContext();

  return (
    <>
      <ErrorBanner message={submitError} />
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
