import { prepareDataForValidation, useFormik, yupToFormErrors } from "formik";
import { useRef, useState } from "react";
import { ValidationError } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { describeError } from "@/domain/errorMessages";
import { pickChangedValues } from "@/utils/objects";

/**
 * Formik with the app's conventions. A failed save becomes `submitError` and keeps the values.
 *
 * @param {object} options
 * @param {import("yup").ObjectSchema} options.schema Validates the fields' text and casts it to API values.
 * @param {(values: object, changedValues: object) => Promise<void | false>} options.onSubmit Receives the cast values,
 *   and those that differ from the initial ones. It returns false if the form stays open; otherwise further
 *   submits are ignored.
 * @param {Record<string, string>} [options.errorMessages] The user's words for API error codes.
 * @param {Record<string, string>} [options.errorFields] For an API error code, the field that shows its message.
 */
export function useForm({ initialValues: initialValuesOption, schema, onSubmit, errorMessages, errorFields = {} }) {
  // Fixed at mount: a field that another device edits meanwhile must not count as changed here.
  const [initialValues] = useState(initialValuesOption);
  const [submitError, setSubmitError] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);
  const { decimalSeparator } = useFormatter();

  async function validateValues(fieldValues) {
    try {
      await schema.validate(prepareDataForValidation(fieldValues), {
        abortEarly: false,
        context: { decimalSeparator },
      });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      return yupToFormErrors(error);
    }
  }

  async function submitValues(fieldValues, { setFieldError }) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setSubmitError(null);
    try {
      const values = schema.cast(fieldValues, { stripUnknown: true });
      const previousValues = schema.cast(initialValues, { stripUnknown: true, assert: false });
      const changedValues = pickChangedValues(values, previousValues);
      isLockedRef.current = (await onSubmit(values, changedValues)) !== false;
      setIsSaved(isLockedRef.current);
    } catch (error) {
      isLockedRef.current = false;
      const message = describeError(error, errorMessages);
      const refusedField =
        error.code === "invalid_input" && Object.keys(error.fields).find((name) => name in initialValues);
      if (errorFields[error.code]) {
        setFieldError(errorFields[error.code], message);
      } else if (refusedField) {
        setFieldError(refusedField, "This wasn't accepted. Check it and try again.");
      } else {
        setSubmitError(message);
      }
    }
  }

  // Validation on blur would erase an error from the server before the user has changed anything.
  const formik = useFormik({ initialValues, validate: validateValues, validateOnBlur: false, onSubmit: submitValues });
  return { ...formik, submitError, isSaved, hasUnsavedChanges: formik.dirty && !formik.isSubmitting && !isSaved };
}
