import xor from "lodash/xor";
import { useMemo, useState } from "react";

import { AddRow } from "@/components/lists/AddRow";
import { GroupedList } from "@/components/lists/GroupedList";

const DEFAULT_COLLAPSED_ROW_COUNT = 3;

/**
 * @typedef {object} CollapsibleSection
 * @property {string} title
 * @property {{ id: string }[]} records
 * @property {(record: object) => import("react").ReactNode} renderRecord
 * @property {number} [collapsedRowCount]
 * @property {{ label: string, onPress: () => void }} [addAction] The last row.
 */

/**
 * A `GroupedList` whose long sections show only their first records until "Show all" is pressed.
 *
 * @param {{ sections: CollapsibleSection[] }} props Further props go to `GroupedList`.
 */
export function CollapsibleList({ sections, ...listProps }) {
  const [expandedTitles, setExpandedTitles] = useState([]);
  const listSections = useMemo(
    () =>
      sections.map((section) => ({
        title: section.title,
        items: listSectionItems(section, {
          isExpanded: expandedTitles.includes(section.title),
          onToggle: () => setExpandedTitles(xor(expandedTitles, [section.title])),
        }),
      })),
    [sections, expandedTitles],
  );

  return <GroupedList {...listProps} sections={listSections} renderRow={renderItem} />;
}

function listSectionItems(section, { isExpanded, onToggle }) {
  const { title, records, renderRecord, collapsedRowCount = DEFAULT_COLLAPSED_ROW_COUNT, addAction } = section;
  // The toggle would take the room of a single hidden record.
  const isCollapsible = records.length > collapsedRowCount + 1;
  const visibleRecords = isCollapsible && !isExpanded ? records.slice(0, collapsedRowCount) : records;
  const toggleAction = isExpanded
    ? { label: "Show less", icon: "chevron-up", onPress: onToggle }
    : { label: `Show all ${records.length}`, icon: "chevron-down", onPress: onToggle };

  return [
    ...visibleRecords.map((record) => ({ id: record.id, record, renderRecord })),
    isCollapsible && { id: `${title} toggle`, action: toggleAction },
    addAction && { id: `${title} add`, action: { label: addAction.label, onPress: addAction.onPress } },
  ].filter(Boolean);
}

function renderItem({ record, renderRecord, action }) {
  return action ? <AddRow {...action} /> : renderRecord(record);
}
