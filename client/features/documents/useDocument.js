import { useMemo } from "react";

import { applyCurrentCopies } from "@/domain/documentCopies";
import { useBusiness, useRecord, useRecordsById } from "@/store/records";
import { useSyncStatus } from "@/store/syncStore";

/**
 * The document as it is shown, printed and sent: a draft follows its job, customer and business, offline too.
 *
 * @returns {import("@/domain/documentStatus").Document | undefined}
 */
export function useDocument(documentId) {
  const document = useRecord("documents", documentId);
  const business = useBusiness();
  const jobsById = useRecordsById("jobs");
  const customersById = useRecordsById("customers");
  const { pendingMutations } = useSyncStatus();

  return useMemo(
    () => document && applyCurrentCopies(document, { business, jobsById, customersById, pendingMutations }),
    [document, business, jobsById, customersById, pendingMutations],
  );
}
