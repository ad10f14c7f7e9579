import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Chip } from "@/components/Chip";
import { Field } from "@/components/forms/Field";
import { TextInput } from "@/components/forms/TextInput";
import { useFormField } from "@/components/forms/useFormField";
import { Icon } from "@/components/Icon";
import { FONTS, TEXT_SIZES } from "@/config/theme";
import { decreaseHours, increaseHours } from "@/domain/jobs/hours";
import { parseDecimal } from "@/utils/parseDecimal";

const PRESET_HOURS = [1, 2, 4, 6, 8];
const INPUT_STYLE = {
  minHeight: 62,
  textAlign: "center",
  fontFamily: FONTS.bold,
  fontSize: TEXT_SIZES.display.fontSize,
};

/** The form value `hours`, which presets and large step buttons set without the keyboard. */
export function HoursField({ hint }) {
  const { value, error, setValue, markTouched } = useFormField("hours");
  const { formatInputNumber } = useFormatter();
  const hours = parseDecimal(value) || 0;

  function setHours(nextHours) {
    markTouched();
    setValue(formatInputNumber(nextHours));
  }

  return (
    <Field label="Hours" error={error} hint={hint}>
      <View className="flex-row gap-2">
        <StepButton icon="remove" label="Decrease hours" onPress={() => setHours(decreaseHours(hours))} />
        <View className="flex-1">
          <TextInput
            label="Hours"
            value={value}
            onChangeText={setValue}
            onBlur={markTouched}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            style={INPUT_STYLE}
          />
        </View>
        <StepButton icon="add" label="Increase hours" onPress={() => setHours(increaseHours(hours))} />
      </View>
      <View role="radiogroup" aria-label="Common hours" className="-mb-1 flex-row flex-wrap gap-x-2">
        {PRESET_HOURS.map((preset) => (
          <View key={preset} className="grow">
            <Chip role="radio" label={`${preset} h`} isSelected={hours === preset} onPress={() => setHours(preset)} />
          </View>
        ))}
      </View>
    </Field>
  );
}

function StepButton({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-[72px] items-center justify-center rounded-input bg-surface-variant active:opacity-60"
    >
      <Icon name={icon} size={28} color="text" />
    </Pressable>
  );
}
