import xor from "lodash/xor";
import { View } from "react-native";

import { Chip } from "../Chip";
import { Field } from "./Field";
import { useFormField } from "./useFormField";

/** Chips for the form value `name`: one of `options` (`{ value, label }`), or with `isMultiple` an array of them. */
export function ChipField({ name, options, isMultiple = false, ...fieldProps }) {
  const { value, error, setValue } = useFormField(name);

  return (
    <Field {...fieldProps} error={error}>
      <View
        role={isMultiple ? "group" : "radiogroup"}
        aria-label={fieldProps.label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => setValue(isMultiple ? xor(value, [option.value]) : option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
