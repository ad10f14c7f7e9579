import { parseISO, subDays } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { DatePickerSheet } from "@/components/forms/DatePickerSheet";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { useToday } from "@/store/clock";
import { toCalendarDate } from "@/utils/dates";

/** Calls `onSelect` with the YYYY-MM-DD of the payment. Further props go to `MenuSheet`. */
export function PaymentDateSheet({ onSelect, ...sheetProps }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const pickerSheet = useSheet();

  function selectDate(date) {
    const paidAt = toCalendarDate(date);
    if (paidAt > today) {
      showErrorToast("Choose today or an earlier day.");
    } else {
      onSelect(paidAt);
    }
  }

  function buildShortcut(elapsedDayCount, appearance) {
    const date = subDays(parseISO(today), elapsedDayCount);
    return { ...appearance, subtitle: formatDate(date, "longWeekday"), onPress: () => selectDate(date) };
  }

  const items = [
    buildShortcut(0, { label: "Today", icon: "checkmark-circle-outline", tone: "success" }),
    buildShortcut(1, { label: "Yesterday", icon: "time-outline" }),
    { label: "Another day", icon: "calendar-outline", onPress: pickerSheet.openSheet },
  ];
  return (
    <>
      <MenuSheet {...sheetProps} title="When was it paid?" items={items} />
      <DatePickerSheet
        {...pickerSheet.sheetProps}
        title="Paid on"
        mode="date"
        value={parseISO(today)}
        onChange={selectDate}
      />
    </>
  );
}
