import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { toCalendarDate } from "@/utils/dates";

const TICK_INTERVAL_MS = 30_000;

const readClock = () => ({ now: new Date(), today: toCalendarDate(new Date()) });
const useClockStore = create(readClock);

/** Advances `useNow` and `useToday`. Mounted once. */
export function useClockTicks() {
  useEffect(() => {
    const updateClock = () => useClockStore.setState(readClock());
    const interval = setInterval(updateClock, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateClock);
    updateClock();
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);
}

/** The time for rendering, at most half a minute old. */
export function useNow() {
  return useClockStore((state) => state.now);
}

/** The primitive `selectValue(now)`. A tick renders the caller again only if that value changes. */
export function useClockValue(selectValue) {
  return useClockStore((state) => selectValue(state.now));
}

/** The device's YYYY-MM-DD. */
export function useToday() {
  return useClockStore((state) => state.today);
}
