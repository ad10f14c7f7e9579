import { useMemo, useState } from "react";

import { Button } from "@/components/Button";
import { FilterChips } from "@/components/FilterChips";
import { GroupedList } from "@/components/lists/GroupedList";
import { groupRows, toggleSelection } from "@/domain/customerImport/rows";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRecordsById } from "@/store/records";
import { useIsOffline } from "@/store/syncStore";
import { formatCount } from "@/utils/text";

import { CapacityBanner } from "../shared/CapacityBanner";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";
import { SelectionBar } from "./SelectionBar";
import { StepScreen } from "./StepScreen";

const GROUP_TEXTS = {
  invalid: { label: "Can't import", title: "Can't be imported" },
  warning: { label: "To check", title: "New, worth a check" },
  duplicate: { label: "Duplicates", title: "Duplicates · tap to add anyway" },
  new: { label: "Ready", title: "New, ready to import" },
};

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function ReviewStep({ flow }) {
  const { preview, selectedNumbers, selectRows } = flow;
  const filters = useMemo(() => listFilters(preview.rows), [preview.rows]);
  const [filterValue, setFilterValue] = useState("all");
  const { sections, selectableNumbers } = filters.find(({ value }) => value === filterValue);

  const header = (
    <>
      <PreviewSummary preview={preview} fileName={flow.file?.name} onEditColumns={() => flow.openStep("columns")} />
      {filters.length > 2 && (
        <FilterChips label="Filter the list" options={filters} value={filterValue} onChange={setFilterValue} />
      )}
      {selectableNumbers.length > 1 && (
        <SelectionBar
          noun={filterValue === "duplicate" ? "duplicate" : "new customer"}
          keys={selectableNumbers}
          selection={selectedNumbers}
          onChange={selectRows}
        />
      )}
    </>
  );
  const renderRow = ({ row }) => (
    <PreviewRow
      row={row}
      format={preview.format}
      isSelected={selectedNumbers.has(row.rowNumber)}
      onToggle={() => selectRows(toggleSelection(selectedNumbers, [row.rowNumber]))}
    />
  );

  return (
    <StepScreen flow={flow} title="Check the list" actions={<ReviewActions flow={flow} />}>
      <GroupedList header={header} sections={sections} renderRow={renderRow} />
    </StepScreen>
  );
}

function ReviewActions({ flow }) {
  const isOffline = useIsOffline();
  const customersById = useRecordsById("customers");
  const { remainingCapacity } = usePlanLimit("customers");
  const selectedCount = flow.selectedNumbers.size;
  // After a lost response, the stored customers already count against the limit, and the retry adds none.
  const countAdditions = () => flow.listSelectedCustomers().filter(({ id }) => !customersById[id]).length;

  if (remainingCapacity === Infinity || countAdditions() <= remainingCapacity) {
    return (
      <Button
        label={selectedCount > 0 ? `Import ${formatCount(selectedCount, "customer")}` : "Nothing to import"}
        isDisabled={selectedCount === 0 || isOffline}
        onPress={flow.startImport}
      />
    );
  }
  const trimSelection = () => flow.selectRows(new Set([...flow.selectedNumbers].slice(0, remainingCapacity)));
  const hasCapacity = remainingCapacity > 0;
  return (
    <>
      <CapacityBanner
        actionLabel={hasCapacity && `Select only ${remainingCapacity}`}
        onPress={hasCapacity && trimSelection}
      />
      <Button label={`Upgrade to import ${selectedCount}`} onPress={() => openPaywall("customers")} />
    </>
  );
}

function listFilters(rows) {
  const groupFilters = groupRows(rows).map((group) => {
    const { label, title } = GROUP_TEXTS[group.kind];
    const items = group.rows.map((row) => ({ id: String(row.rowNumber), row }));
    return buildFilter(group.kind, label, group.rows, [{ title, items }]);
  });
  const allSections = groupFilters.flatMap(({ sections }) => sections);
  return [buildFilter("all", "All", rows, allSections), ...groupFilters.toReversed()];
}

function buildFilter(value, label, rows, sections) {
  // "Select all" includes duplicates only under their own filter.
  const selectableStatus = value === "duplicate" ? "duplicate" : "new";
  return {
    value,
    label: `${label} · ${rows.length}`,
    sections,
    selectableNumbers: rows.filter(({ status }) => status === selectableStatus).map(({ rowNumber }) => rowNumber),
  };
}
