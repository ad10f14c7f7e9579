import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { showToast } from "@/components/overlays/toast";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { sortNewestFirst } from "@/domain/documents/documentList";
import { applyHourlyRate, listDraftSources, needsHourlyRate } from "@/domain/documents/documentSources";
import { describeError } from "@/domain/errorMessages";
import { useToday } from "@/store/clock";
import { useBusiness, useRecord, useRecordsById, useRecordsWhere } from "@/store/records";

import { useDocumentWrites } from "../useDocumentWrites";
import { HourlyRateForm } from "./HourlyRateForm";
import { InvoiceSourceChoice } from "./InvoiceSourceChoice";
import { JobChoice } from "./JobChoice";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const CENTS_PATTERN = /^\d{1,9}$/;

/**
 * Creates a draft of `kind` for `jobId` and replaces itself with the editor. It asks only what it cannot decide.
 * `rate` sets all hourly rates, in cents, and `quoteId` is the accepted quote that an invoice starts from.
 */
export function NewDocumentScreen() {
  const { jobId, kind: kindParameter, rate, quoteId } = useLocalSearchParams();
  const kind = kindParameter === "invoice" ? "invoice" : "quote";
  const job = useRecord("jobs", jobId);
  const customer = useRecord("customers", job?.customerId);

  if (!jobId) {
    return <JobChoice kind={kind} />;
  }
  if (!job || !customer) {
    return <RecordNotFound title="This job was deleted" />;
  }
  return (
    <NewDocumentSteps
      job={job}
      customer={customer}
      kind={kind}
      rate={CENTS_PATTERN.test(rate) ? Number(rate) : undefined}
      quoteId={quoteId}
    />
  );
}

/** @param {{ job: Schemas["JobResponse"], customer: Schemas["CustomerResponse"] }} props */
function NewDocumentSteps({ job, customer, kind, rate, quoteId }) {
  const business = useBusiness();
  const documents = sortNewestFirst(useRecordsWhere("documents", "jobId", job.id));
  const timeEntries = useRecordsWhere("timeEntries", "jobId", job.id);
  const staffById = useRecordsById("staff");
  const today = useToday();
  const sources = listDraftSources({ kind, business, job, documents, timeEntries, staffById, rate, quoteId, today });
  const invoices = documents.filter((document) => document.kind === "invoice" && document.status !== "void");
  const needsChoice = kind === "invoice" && (sources.length > 1 || invoices.length > 0);
  const [source, setSource] = useState(needsChoice ? null : sources[0]);

  if (!source) {
    return (
      <InvoiceSourceChoice job={job} customer={customer} sources={sources} invoices={invoices} onSelect={setSource} />
    );
  }
  if (needsHourlyRate(source.draft)) {
    const applyRate = (hourlyRate) => setSource({ ...source, draft: applyHourlyRate(source.draft, hourlyRate) });
    return <HourlyRateForm kind={kind} onSaved={applyRate} />;
  }
  return <DraftCreation source={source} />;
}

/** @param {{ source: import("@/domain/documents/documentSources").DraftSource }} props */
function DraftCreation({ source }) {
  const { createDraft } = useDocumentWrites();
  const [error, setError] = useState(null);
  // Each draft uses up a number, so neither a repeated effect nor a double tap may create a second one.
  const isStartedRef = useRef(false);

  function openDraft({ type, draft }) {
    if (isStartedRef.current) {
      return;
    }
    isStartedRef.current = true;
    createDraft(draft).then(
      (documentId) => {
        router.replace(`/documents/${documentId}`);
        if (draft.kind === "invoice" && type === "plannedHours") {
          showToast("No hours logged, so these are the planned hours");
        }
      },
      (creationError) => {
        isStartedRef.current = false;
        setError(creationError);
      },
    );
  }

  const openInitialDraft = useEffectEvent(() => openDraft(source));
  useEffect(() => openInitialDraft(), []);

  const emptySource = { type: "empty", draft: { ...source.draft, labourLines: [], materialLines: [] } };
  return (
    <Screen header={<StackHeader title={`New ${source.draft.kind}`} />}>
      <ScrollContent>
        {error ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={`Couldn't create the ${source.draft.kind}`}
            message={describeError(error)}
          >
            <Button label="Try again" icon="refresh" onPress={() => openDraft(source)} />
            <Button label="Start without lines" variant="secondary" onPress={() => openDraft(emptySource)} />
          </EmptyState>
        ) : (
          <ListSkeleton rowCount={3} />
        )}
      </ScrollContent>
    </Screen>
  );
}
