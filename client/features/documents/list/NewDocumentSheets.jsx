import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { JobPickerSheet } from "@/components/records/JobPickerSheet";
import { DOCUMENT_KINDS } from "@/domain/documents/documentStatus";
import { usePlanLimit } from "@/store/plan";

const KIND_DESCRIPTIONS = { quote: "Offer a price before the work", invoice: "Ask for payment after the work" };

function openNewDocument(jobId, kind) {
  router.navigate({ pathname: "/documents/new", params: { jobId, kind } });
}

/** Asks for the kind of a new document, then for its job. */
export function NewDocumentSheets(kindSheetProps) {
  const { value: kind, openSheet, sheetProps } = useSheet();
  const { openCreateForm } = usePlanLimit("jobs");
  const { jobId: createdJobId } = useLocalSearchParams();

  // The job form returns to this tab with the new job's id.
  useFocusEffect(
    useCallback(() => {
      if (createdJobId && kind) {
        router.setParams({ jobId: undefined });
        openNewDocument(createdJobId, kind);
      }
    }, [createdJobId, kind]),
  );

  const kindItems = Object.entries(DOCUMENT_KINDS).map(([value, appearance]) => ({
    ...appearance,
    subtitle: KIND_DESCRIPTIONS[value],
    onPress: () => openSheet(value),
  }));
  const addAction = {
    label: "New job",
    onPress: (query) => openCreateForm(`/jobs/new?returnTo=/documents&query=${encodeURIComponent(query)}`),
  };

  return (
    <>
      <MenuSheet {...kindSheetProps} title="New document" items={kindItems} />
      <JobPickerSheet
        {...sheetProps}
        title={`Job for this ${kind}`}
        addAction={addAction}
        onSelect={(job) => openNewDocument(job.id, kind)}
      />
    </>
  );
}
