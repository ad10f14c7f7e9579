import { Pressable } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { buildRing } from "../theme/gluestackConfig";
import { useColors } from "../theme/useColors";
import { Field } from "./Field";

/** Looks like an input and opens a picker. `text` describes the current choice. Further props go to `Field`. */
export function PickerField({ icon, text, placeholder, onPress, ...fieldProps }) {
  const colors = useColors();

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text || placeholder}`}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2.5 rounded-input border bg-surface px-3.5 py-2 active:bg-surface-variant"
        style={fieldProps.error ? buildRing(colors.danger) : { borderColor: colors.controlBorder }}
      >
        {icon && <Icon name={icon} size={19} />}
        <Text
          variant="heading"
          weight="regular"
          color={text ? "text" : "textMuted"}
          numberOfLines={2}
          className="flex-1"
        >
          {text || placeholder}
        </Text>
      </Pressable>
    </Field>
  );
}
