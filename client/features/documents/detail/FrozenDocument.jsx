import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { MaterialLines } from "@/components/fields/MaterialLines";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";

import { DetailRows } from "./DetailRows";
import { DocumentHeader } from "./DocumentHeader";
import { DocumentSummary } from "./DocumentSummary";
import { GrossTotalRows, SubtotalRows } from "./DocumentTotals";
import { JobStepBanner } from "./JobStepBanner";
import { LabourLines } from "./LabourLines";
import { StatusButtons } from "./StatusButtons";
import { StatusCard } from "./StatusCard";

/**
 * The read-only view of a document that has left draft.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function FrozenDocument({ document }) {
  const { kind, status, labourLines, materialLines, marginPct, currency } = document;
  const correction = status === "void" ? "duplicate it" : "duplicate it and mark this one as void";

  return (
    <Screen header={<DocumentHeader document={document} />} footer={<StatusButtons document={document} />}>
      <ScrollContent isRefreshable>
        <StatusCard document={document} />
        <DocumentSummary document={document} />
        <JobStepBanner document={document} />
        {labourLines.length > 0 && <LabourLines lines={labourLines} currency={currency} />}
        {materialLines.length > 0 && <MaterialLines lines={materialLines} currency={currency} />}
        <Card className="gap-1 p-3.5">
          {marginPct > 0 && <SubtotalRows document={document} />}
          <GrossTotalRows document={document} />
        </Card>
        <DetailRows document={document} />
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={`This ${kind} is ${status}, so it can't be edited. To correct it, ${correction}.`}
        />
      </ScrollContent>
    </Screen>
  );
}
