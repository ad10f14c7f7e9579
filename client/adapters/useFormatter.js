import memoize from "lodash/memoize";

import { createFormatter } from "@/utils/format";

import { useAdapters } from "./AdaptersContext";

const getFormatter = memoize(({ languageTag, uses24hourClock }) => createFormatter(languageTag, uses24hourClock));

/** @returns {import("@/utils/format").Formatter} */
export function useFormatter() {
  return getFormatter(useAdapters().locale);
}
