import { useCallback, useState } from "react";

/** The state of one sheet. `value`, the argument of `openSheet`, outlasts the closing animation. */
export function useSheet() {
  const [{ isOpen, value }, setState] = useState({ isOpen: false, value: undefined });
  const openSheet = useCallback((nextValue) => setState({ isOpen: true, value: nextValue }), []);
  const closeSheet = useCallback(() => setState((state) => ({ ...state, isOpen: false })), []);

  return { value, openSheet, closeSheet, sheetProps: { isOpen, onClose: closeSheet } };
}
