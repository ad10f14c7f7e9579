import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { MaterialLines } from "@/components/records/MaterialLines";

import { DetailRows } from "./DetailRows";
import { DocumentHeader } from "./DocumentHeader";
import { DocumentSummary } from "./DocumentSummary";
import { SubtotalRows, TotalRows } from "./DocumentTotals";
import { LabourLines } from "./LabourLines";
import { StatusButtons } from "./StatusButtons";
import { StatusCard } from "./StatusCard";

/**
 * The read-only view of a document that has left draft.
 *
 * @param {{ document: import("@/domain/documentStatus").Document }} props
 */
export function FrozenDocument({ document }) {
  const { kind, status, labourLines, materialLines, currency } = document;

  return (
    <Screen header={<DocumentHeader document={document} />} footer={<StatusButtons document={document} />}>
      <ScrollContent isRefreshable>
        <StatusCard document={document} />
        <DocumentSummary document={document} />
        {labourLines.length > 0 && <LabourLines lines={labourLines} currency={currency} />}
        {materialLines.length > 0 && <MaterialLines lines={materialLines} currency={currency} />}
        <Card className="gap-1 p-3.5">
          <SubtotalRows document={document} />
          <TotalRows document={document} />
        </Card>
        <DetailRows document={document} />
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={`This ${kind} is ${status}, so it can't be edited. To correct it, choose Duplicate in the menu.`}
        />
      </ScrollContent>
    </Screen>
  );
}
