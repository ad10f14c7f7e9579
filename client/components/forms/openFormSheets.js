import { useEffect } from "react";
import { create } from "zustand";

import { useFrozenValue } from "@/store/useFrozenValue";

const useFormSheetStore = create(() => ({ openCount: 0 }));
const addToOpenCount = (amount) => useFormSheetStore.setState(({ openCount }) => ({ openCount: openCount + amount }));

/** Counts the calling form's sheet as open while the form is mounted. */
export function useFormSheetRegistration() {
  useEffect(() => {
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, []);
}

/**
 * `record`, or while a form sheet is open, its last editable version. A screen that another device's change replaces
 * would otherwise unmount the sheet with its typed text.
 */
export function useRetainedRecord(record, isEditable = record !== undefined) {
  const isRetained = useFormSheetStore(({ openCount }) => !isEditable && openCount > 0);
  return useFrozenValue(record, isRetained);
}
