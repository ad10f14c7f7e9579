import { FormikProvider, getIn } from "formik";
import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";

const InputRegistryContext = createContext(null);

/** Returns the form's text inputs by field name, in the order in which they mounted. */
export function useInputRegistry() {
  return useContext(InputRegistryContext);
}

/** Provides `form` to its fields, and focuses the first invalid one after a refused submit. */
export function Form({ form, children }) {
  const [inputsByName] = useState(() => new Map());
  const finishedSubmitCount = form.isSubmitting ? 0 : form.submitCount;

  const focusInvalidInput = useEffectEvent(() => {
    const invalidName = [...inputsByName.keys()].find((name) => getIn(form.errors, name));
    inputsByName.get(invalidName)?.focus();
  });
  useEffect(() => {
    if (finishedSubmitCount > 0) {
      focusInvalidInput();
    }
  }, [finishedSubmitCount]);

  return (
    <FormikProvider value={form}>
      <InputRegistryContext value={inputsByName}>{children}</InputRegistryContext>
    </FormikProvider>
  );
}
