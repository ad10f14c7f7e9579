import { useMemo, useState } from "react";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListRow } from "@/components/lists/ListRow";
import { useSheet } from "@/components/overlays/useSheet";
import { Text } from "@/components/Text";
import { FIELD_LABELS, getColumnTitle, hasValues, isNameColumnMissing } from "@/domain/customers/importing/columns";
import { useIsOffline } from "@/store/syncStore";
import { formatCount, joinLines } from "@/utils/text";

import { FieldSheet } from "./FieldSheet";
import { StepScreen } from "./StepScreen";

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function ColumnsStep({ flow }) {
  const isOffline = useIsOffline();
  const [columns, setColumns] = useState(flow.preview.columns);
  const { value: editedColumn, openSheet, sheetProps } = useSheet();
  const sections = useMemo(() => [{ title: "In your file", items: listFilledColumns(columns) }], [columns]);
  const emptyColumnCount = columns.length - sections[0].items.length;
  const isNameMissing = isNameColumnMissing(columns);
  const hasChanges = columns.some(({ field, index }) => field !== flow.preview.columns[index].field);

  const renderRow = (column) => (
    <ListRow
      title={getColumnTitle(column)}
      subtitle={joinLines(column.sample)}
      summary={
        <Badge
          label={FIELD_LABELS[column.field]}
          tone={column.field === "unused" ? "neutral" : "accent"}
          trailingIcon="chevron-down"
        />
      }
      onPress={() => openSheet(column)}
    />
  );
  const continueButton = (
    <Button
      label="Continue"
      isLoading={flow.isReading}
      isDisabled={isNameMissing || (hasChanges && isOffline)}
      onPress={() => (hasChanges ? flow.applyMapping(columns.map(({ field }) => field)) : flow.openStep("review"))}
    />
  );
  const header = isNameMissing ? (
    <Banner message="Which column has the names? Tap it and choose Name." />
  ) : (
    <Banner tone="neutral" message="Tap a column to change where it goes." />
  );
  const footer = emptyColumnCount > 0 && (
    <Text variant="caption" color="textMuted" className="px-1">
      {`${formatCount(emptyColumnCount, "empty column")} not shown.`}
    </Text>
  );

  return (
    <StepScreen flow={flow} title="Check the columns" actions={continueButton}>
      <GroupedList header={header} footer={footer} sections={sections} renderRow={renderRow} />
      {editedColumn && (
        <FieldSheet
          {...sheetProps}
          column={editedColumn}
          onChange={(field) => setColumns(columns.with(editedColumn.index, { ...editedColumn, field }))}
        />
      )}
    </StepScreen>
  );
}

function listFilledColumns(columns) {
  return columns.filter(hasValues).map((column) => ({ ...column, id: String(column.index) }));
}
