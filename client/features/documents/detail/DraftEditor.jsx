import { View } from "react-native";

import { Card } from "@/components/Card";
import { MaterialLines } from "@/components/fields/MaterialLines";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { MAX_LINE_COUNT } from "@/domain/validation";

import { useDocumentWrites } from "../useDocumentWrites";
import { DetailRows } from "./DetailRows";
import { DocumentHeader } from "./DocumentHeader";
import { DocumentSummary } from "./DocumentSummary";
import { SubtotalRows, TotalRows } from "./DocumentTotals";
import { GeneratePdfButton } from "./GeneratePdfButton";
import { LabourLines } from "./LabourLines";
import { PriceRows } from "./PriceRows";

// Below this height, in points at normal font size, the full calculation in the footer would crowd out the lines.
const MIN_HEIGHT_FOR_FULL_FOOTER = 700;

/**
 * Has no save button: each change is queued as it is made.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function DraftEditor({ document }) {
  const { updateDraft } = useDocumentWrites();
  const { height } = useScaledWindowSize();
  const isFooterCompact = height < MIN_HEIGHT_FOR_FULL_FOOTER;
  const { labourLines, materialLines, currency } = document;
  const saveChanges = (changedFields) => updateDraft(document.id, changedFields);

  const footer = (
    <>
      {/* Fabric would flatten this view, and `aria-live` would have no effect. */}
      <View collapsable={false} className="gap-1 pb-0.5" aria-live="polite">
        {!isFooterCompact && <SubtotalRows document={document} />}
        <TotalRows document={document} />
      </View>
      <GeneratePdfButton document={document} onChange={saveChanges} />
    </>
  );

  return (
    <Screen header={<DocumentHeader document={document} />} footer={footer}>
      <ScrollContent isRefreshable>
        <DocumentSummary document={document} />
        <LabourLines
          lines={labourLines}
          currency={currency}
          maxLineCount={MAX_LINE_COUNT - materialLines.length}
          onChange={(lines) => saveChanges({ labourLines: lines })}
        />
        <MaterialLines
          lines={materialLines}
          currency={currency}
          maxLineCount={MAX_LINE_COUNT - labourLines.length}
          onChange={(lines) => saveChanges({ materialLines: lines })}
        />
        <PriceRows document={document} onChange={saveChanges} />
        {isFooterCompact && document.marginPct > 0 && (
          <Card className="gap-1 p-3.5">
            <SubtotalRows document={document} />
          </Card>
        )}
        <DetailRows document={document} onChange={saveChanges} />
      </ScrollContent>
    </Screen>
  );
}
