import { useRef, useState } from "react";

/** `runTask` resolves to the result of `task`. While an earlier task is running, it skips `task`. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);

  async function runTask(task) {
    if (isLockedRef.current) {
      return undefined;
    }
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
