import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

function InlineDatePicker({ mode, value, label, colorScheme, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      accessibilityLabel={label}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
InlineDatePicker.isDialog = false;

/** Uses the imperative API, because the library's component reopens the dialog whenever a callback changes. */
function DialogDatePicker({ mode, value, onChange, onDismiss }) {
  const handleValueChange = useEffectEvent((_event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
DialogDatePicker.isDialog = true;

/**
 * If `DatePicker.isDialog`, mounting opens the system dialog, which ends with one call of `onChange(date)` or
 * `onDismiss()`. Otherwise the picker renders inline and calls `onChange(date)` for each change.
 */
export const DatePicker = Platform.OS === "android" ? DialogDatePicker : InlineDatePicker;
