import { BUSINESS_RECORD_ID } from "@/sync/collections";

import { useRuntime } from "./runtime";

/** Returns a function that saves the changed fields of the business. */
export function useBusinessUpdate() {
  const { updateRecord } = useRuntime();
  return (changedFields) => updateRecord("businesses", BUSINESS_RECORD_ID, changedFields);
}
