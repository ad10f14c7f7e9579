import { isValid, parseISO } from "date-fns";
import { useLocalSearchParams } from "expo-router";

import { useToday } from "@/store/clock";

const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;

/** The URL's `date` as YYYY-MM-DD, or today if it is missing or invalid. */
export function useDateParameter() {
  const { date } = useLocalSearchParams();
  const today = useToday();
  return DATE_PATTERN.test(date) && isValid(parseISO(date)) ? date : today;
}
