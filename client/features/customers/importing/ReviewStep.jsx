import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import { Button } from "@/components/Button";
import { FilterChips } from "@/components/FilterChips";
import { GroupedList } from "@/components/lists/GroupedList";
import { groupRows, toggleSelection } from "@/domain/customers/importing/rows";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRecordsById } from "@/store/records";
import { useIsOffline } from "@/store/syncStore";
import { formatCount, joinDetails } from "@/utils/text";

import { CapacityBanner } from "./CapacityBanner";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";
import { SelectionBar } from "./SelectionBar";
import { StepScreen } from "./StepScreen";

const FILTER_TEXTS = {
  all: { label: "All", noun: "new customer" },
  invalid: { label: "Can't import" },
  warning: { label: "To check", noun: "flagged customer" },
  duplicate: { label: "Duplicates", noun: "duplicate", hint: "tap to add anyway" },
  new: { label: "Ready", noun: "ready customer" },
};

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function ReviewStep({ flow }) {
  const { preview, selectedRowNumbers, selectRows } = flow;
  const filters = useMemo(() => listFilters(preview.rows), [preview.rows]);
  const [filterValue, setFilterValue] = useState("all");
  const { sections, selectableRowNumbers } = filters.find(({ value }) => value === filterValue);

  const header = (
    <>
      <PreviewSummary preview={preview} fileName={flow.file?.name} onEditColumns={() => flow.openStep("columns")} />
      {filters.length > 2 && (
        <FilterChips label="Filter the list" options={filters} value={filterValue} onChange={setFilterValue} />
      )}
      {selectableRowNumbers.length > 1 && (
        <SelectionBar
          noun={FILTER_TEXTS[filterValue].noun}
          keys={selectableRowNumbers}
          selection={selectedRowNumbers}
          onChange={selectRows}
        />
      )}
    </>
  );
  const renderRow = ({ row }) => (
    <PreviewRow
      row={row}
      format={preview.format}
      isSelected={selectedRowNumbers.has(row.rowNumber)}
      onToggle={() => selectRows(toggleSelection(selectedRowNumbers, [row.rowNumber]))}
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
  const upgradeAndImport = useUpgrade(flow.startImport);
  const selectedCount = flow.selectedRowNumbers.size;
  // After a lost response, the stored customers already count against the limit, and the retry adds none.
  const countAdditions = () => flow.listSelectedCustomers().filter(({ id }) => !customersById.has(id)).length;

  if (remainingCapacity === Infinity || countAdditions() <= remainingCapacity) {
    return (
      <Button
        label={selectedCount > 0 ? `Import ${formatCount(selectedCount, "customer")}` : "Nothing to import"}
        isDisabled={selectedCount === 0 || isOffline}
        onPress={flow.startImport}
      />
    );
  }
  const trimSelection = () => flow.selectRows(new Set([...flow.selectedRowNumbers].slice(0, remainingCapacity)));
  const hasCapacity = remainingCapacity > 0;
  return (
    <>
      <CapacityBanner
        actionLabel={hasCapacity && `Select only ${remainingCapacity}`}
        onPress={hasCapacity && trimSelection}
      />
      <Button label={`Upgrade to import ${selectedCount}`} onPress={upgradeAndImport} />
    </>
  );
}

/** Returns a function that opens the Paywall. `onUpgraded` runs if the customer limit is gone when the Paywall closes. */
function useUpgrade(onUpgraded) {
  const { remainingCapacity } = usePlanLimit("customers");
  const isFocused = useIsFocused();
  const isRequestedRef = useRef(false);
  const handleFocus = useEffectEvent(() => {
    if (isRequestedRef.current && remainingCapacity === Infinity) {
      onUpgraded();
    }
    isRequestedRef.current = false;
  });

  useEffect(() => {
    if (isFocused) {
      handleFocus();
    }
  }, [isFocused]);

  return () => {
    isRequestedRef.current = true;
    openPaywall("customers");
  };
}

function listFilters(rows) {
  const groupFilters = groupRows(rows).map((group) => {
    const { label, hint } = FILTER_TEXTS[group.kind];
    const items = group.rows.map((row) => ({ id: String(row.rowNumber), row }));
    return buildFilter(group.kind, group.rows, [{ title: joinDetails(label, hint), items }]);
  });
  const allSections = groupFilters.flatMap(({ sections }) => sections);
  return [buildFilter("all", rows, allSections), ...groupFilters];
}

function buildFilter(value, rows, sections) {
  // "Select all" includes duplicates only under their own filter.
  const selectableStatus = value === "duplicate" ? "duplicate" : "new";
  return {
    value,
    label: `${FILTER_TEXTS[value].label} · ${rows.length}`,
    sections,
    selectableRowNumbers: rows.filter(({ status }) => status === selectableStatus).map(({ rowNumber }) => rowNumber),
  };
}
