import { useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";

import { Button } from "../Button";
import { Sheet } from "../overlays/Sheet";
import { useActiveColorScheme, useColors } from "../theme/useColors";

/**
 * The platform's date or time picker: a system dialog on Android, and a sheet elsewhere.
 *
 * @param {{ mode: "date" | "time", value: Date, onChange: (value: Date) => void }} props
 */
export function DatePickerSheet({ title, mode, value, onChange, isOpen, onClose }) {
  const { DatePicker } = useAdapters();
  const pickerProps = { mode, label: title, colorScheme: useActiveColorScheme(), accentColor: useColors().accentText };

  function confirmValue(nextValue) {
    onClose();
    onChange(nextValue);
  }

  if (DatePicker.isDialog) {
    return isOpen && <DatePicker {...pickerProps} value={value} onChange={confirmValue} onDismiss={onClose} />;
  }
  // A swipe on the time spinner must not drag the sheet.
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isLocked={mode === "time"}>
      <InlinePicker pickerProps={pickerProps} initialValue={value} onConfirm={confirmValue} />
    </Sheet>
  );
}

function InlinePicker({ pickerProps, initialValue, onConfirm }) {
  const { DatePicker } = useAdapters();
  const [value, setValue] = useState(initialValue);

  return (
    <>
      <DatePicker {...pickerProps} value={value} onChange={setValue} />
      <Button label="Done" onPress={() => onConfirm(value)} />
    </>
  );
}
