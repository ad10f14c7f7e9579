import { useEffect, useRef } from "react";

import { Field } from "./Field";
import { useInputRegistry } from "./Form";
import { TextInput } from "./TextInput";
import { useFormField } from "./useFormField";

const KEYBOARD_PROPS = {
  text: { autoCapitalize: "sentences" },
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
  verbatim: { autoCapitalize: "none", autoCorrect: false },
  email: { autoCapitalize: "none", autoCorrect: false, inputMode: "email" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
};

/**
 * A text input for the form value `name`. The return key moves to the next input. Further props go to `TextInput`.
 *
 * @param {{ keyboard?: keyof typeof KEYBOARD_PROPS }} props
 */
export function TextField({ name, label, keyboard = "text", isRequired, hint, ...inputProps }) {
  const { value, error, setValue, markTouched } = useFormField(name);
  const inputsByName = useInputRegistry();
  const inputRef = useRef(null);

  useEffect(() => {
    inputsByName.set(name, inputRef.current);
    return () => inputsByName.delete(name);
  }, [inputsByName, name]);

  function focusNextInput() {
    const names = [...inputsByName.keys()];
    const nextInput = inputsByName.get(names[names.indexOf(name) + 1]);
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current.blur();
    }
  }

  const isMultiline = inputProps.lineCount > 1;
  return (
    <Field label={label} isRequired={isRequired} error={error} hint={hint}>
      <TextInput
        ref={inputRef}
        label={label}
        value={value ?? ""}
        onChangeText={setValue}
        onBlur={markTouched}
        autoComplete="off"
        returnKeyType={isMultiline ? "default" : "next"}
        submitBehavior={isMultiline ? "newline" : "submit"}
        onSubmitEditing={isMultiline ? undefined : focusNextInput}
        {...KEYBOARD_PROPS[keyboard]}
        {...inputProps}
      />
    </Field>
  );
}
