import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { applyCurrentCopies } from "@/domain/documents/documentCopies";
import { useBusiness, useRecord } from "@/store/records";
import { selectPendingMutations, useSyncStore } from "@/store/syncStore";
import { BUSINESS_RECORD_ID } from "@/sync/collections";

function selectSources(state) {
  const { jobs, customers } = state.records;
  return { jobsById: jobs, customersById: customers, pendingMutations: selectPendingMutations(state) };
}

/**
 * The document as it is shown, printed and sent: a draft follows its job, customer and business, offline too.
 *
 * @returns {import("@/domain/documents/documentStatus").Document | undefined}
 */
export function useDocument(documentId) {
  const document = useRecord("documents", documentId);
  const business = useBusiness();
  // Only a draft subscribes, so that other documents' rows do not render again for every mutation.
  const sources = useSyncStore(useShallow((state) => (document?.status === "draft" ? selectSources(state) : null)));

  return useMemo(
    () => document && applyCurrentCopies(document, { business, ...sources }),
    [document, business, sources],
  );
}

/** The current result of `useDocument`, for an event handler that has written since its render. */
export function getDocument(documentId) {
  const state = useSyncStore.getState();
  const document = state.records.documents.get(documentId);
  const business = state.records.businesses.get(BUSINESS_RECORD_ID);
  return document && applyCurrentCopies(document, { business, ...selectSources(state) });
}
