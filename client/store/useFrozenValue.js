import { useState } from "react";

/** `value`, or while `isFrozen`, its last one. */
export function useFrozenValue(value, isFrozen) {
  // The callbacks allow `value` to be a function.
  const [lastValue, setLastValue] = useState(() => value);
  if (!isFrozen && lastValue !== value) {
    setLastValue(() => value);
  }
  return lastValue;
}
