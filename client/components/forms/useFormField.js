import { useField } from "formik";

/** One value of the surrounding form. `error` appears once the user has left the field or tried to save. */
export function useFormField(name) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return {
    value,
    error: touched && typeof error === "string" ? error : undefined,
    setValue: (nextValue) => setValue(nextValue),
    markTouched: () => setTouched(true),
  };
}
