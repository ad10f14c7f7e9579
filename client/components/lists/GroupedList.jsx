import { FlashList } from "@shopify/flash-list";
import { useImperativeHandle, useMemo, useRef } from "react";
import { View } from "react-native";

import { SCREEN_PADDING } from "@/config/theme";

import { useContentBottomPadding } from "../layout/Screen";
import { useScrollBorder } from "../layout/useScrollBorder";
import { useSyncRefreshControl } from "../layout/useSyncRefreshControl";
import { LayoutGate } from "./LayoutGate";
import { RowDivider } from "./RowGroup";
import { SectionHeader } from "./SectionHeader";

/**
 * A virtualised list that draws each section as a card, with pull to refresh.
 *
 * @param {object} props
 * @param {{ title?: string, items: { id: string }[] }[]} props.sections Memoise it. Empty sections are left out.
 * @param {(item: object) => import("react").ReactNode} props.renderRow Rows are recycled: keep no state in them.
 * @param {import("react").Ref<{ scrollToSection(title: string): void, scrollToTop(): void }>} [props.ref]
 */
export function GroupedList({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  paddingRight = SCREEN_PADDING,
  onScroll,
  ref,
}) {
  const listRef = useRef(null);
  const entries = useMemo(() => flattenSections(sections), [sections]);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useSyncRefreshControl();
  const scrollBorderProps = useScrollBorder(onScroll);

  useImperativeHandle(ref, () => ({
    scrollToSection(title) {
      const index = entries.findIndex((entry) => entry.isSectionStart && entry.title === title);
      listRef.current.scrollToIndex({ index, animated: false });
    },
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function renderEntry({ item: entry, index }) {
    if (entry.isSectionStart) {
      return (
        <View className={index > 0 ? "pt-3" : "pt-px"}>{entry.title && <SectionHeader title={entry.title} />}</View>
      );
    }
    const isFirst = entries[index - 1]?.isSectionStart;
    const isLast = entries[index + 1]?.isSectionStart ?? index === entries.length - 1;
    const cornerClassName = `${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "rounded-b-card border-b" : ""}`;
    return (
      <View className={`overflow-hidden border-x border-border bg-surface ${cornerClassName}`}>
        {!isFirst && <RowDivider />}
        {renderRow(entry)}
      </View>
    );
  }

  return (
    <LayoutGate>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingLeft: SCREEN_PADDING, paddingRight, paddingBottom }}
        // Otherwise a record that is added at the top would appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        {...scrollBorderProps}
      />
    </LayoutGate>
  );
}

const getEntryKey = (entry) => entry.id;
const getEntryType = (entry) => (entry.isSectionStart ? "sectionStart" : "row");

// Items are not wrapped, so a keystroke that matches thousands of records allocates nothing per record.
function flattenSections(sections) {
  const parts = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }, index) => [[{ id: `section-${index}`, isSectionStart: true, title }], items]);
  return [].concat(...parts);
}
