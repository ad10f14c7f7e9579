import { useMemo, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "../EmptyState";
import { SearchField } from "../forms/SearchField";
import { AddRow } from "../lists/AddRow";
import { GroupedList } from "../lists/GroupedList";
import { RowGroup } from "../lists/RowGroup";
import { Sheet } from "./Sheet";

/**
 * A searchable list in a sheet, for choosing among many records.
 *
 * @param {object} props
 * @param {(query: string) => { title?: string, items: object[] }[]} props.findSections Called only while it is open.
 * @param {{ label: string, onPress: (query: string) => void }} [props.addAction] A row in place of `header`. It closes
 *   the sheet.
 */
export function SearchSheet({ title, isOpen, onClose, ...listProps }) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isFullHeight>
      <SearchableList {...listProps} onClose={onClose} />
    </Sheet>
  );
}

function SearchableList({
  searchLabel,
  findSections,
  renderRow,
  header,
  addAction,
  onClose,
  emptyIcon = "search-outline",
  emptyTitle,
  emptyMessage,
}) {
  const [query, setQuery] = useState("");
  const sections = useMemo(() => findSections(query), [findSections, query]);
  const emptyState = query ? (
    <EmptyState icon="search-outline" tone="neutral" title="No matches" message="Try fewer letters." />
  ) : (
    <EmptyState icon={emptyIcon} tone="neutral" title={emptyTitle} message={emptyMessage} />
  );

  function runAddAction() {
    onClose();
    addAction.onPress(query.trim());
  }

  const addRow = addAction && (
    <RowGroup>
      <AddRow label={addAction.label} onPress={runAddAction} />
    </RowGroup>
  );

  return (
    <>
      <View className="px-4">
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <GroupedList
        sections={sections}
        renderRow={(item) => renderRow(item, query.trim())}
        header={addRow ?? header}
        emptyState={emptyState}
      />
    </>
  );
}
