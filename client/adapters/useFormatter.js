import memoize from "lodash/memoize";

import { createFormatter } from "@/utils/format";

import { useAdapters } from "./AdaptersContext";

const getFormatter = memoize(createFormatter);

/** @returns {import("@/utils/format").Formatter} */
export function useFormatter() {
  return getFormatter(useAdapters().locale.languageTag);
}
