import { router, useLocalSearchParams } from "expo-router";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { SearchBar } from "@/components/layout/SearchBar";
import { TabHeader } from "@/components/layout/TabHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { useSheet } from "@/components/overlays/useSheet";
import { DocumentRow } from "@/components/records/DocumentRow";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { filterDocuments, groupByMonth, sortNewestFirst, SUM_FILTERS } from "@/domain/documents/documentList";
import { getPendingNumberLabel } from "@/domain/documents/documentStatus";
import { filterByQuery } from "@/domain/search";
import { useToday } from "@/store/clock";
import { useValueWhileFocused } from "@/store/navigatorState";
import { useRecords } from "@/store/records";
import { joinDetails } from "@/utils/text";

import { useDocument } from "../useDocument";
import { DocumentFilter } from "./DocumentFilter";
import { DocumentSums } from "./DocumentSums";
import { NewDocumentSheets } from "./NewDocumentSheets";

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

const selectFilter = (filter) => router.setParams({ filter, month: undefined });
const getSearchText = ({ kind, number, recipient, jobTitle }) =>
  joinDetails(kind, number, recipient.name, recipient.company, jobTitle);

/** The URL holds the selection: `filter` is a status, or a key of `SUM_FILTERS` with an optional YYYY-MM `month`. */
export function DocumentListScreen() {
  const { filter = "all", month: monthParameter } = useLocalSearchParams();
  const isSumFilter = Object.hasOwn(SUM_FILTERS, filter);
  const month = isSumFilter && MONTH_PATTERN.test(monthParameter) ? monthParameter : undefined;
  const [searchText, setSearchText] = useState(null);
  const query = searchText?.trim() ?? "";
  const documents = useValueWhileFocused(useRecords("documents"));
  const { listedDocuments, sections } = useDocumentSections(documents, { filter, month, query });
  const { openSheet, sheetProps } = useSheet();

  const header =
    searchText === null ? (
      <TabHeader title="Documents">
        {documents.length > 0 && <IconButton icon="search-outline" label="Search" onPress={() => setSearchText("")} />}
        <IconButton variant="primary" icon="add" label="New document" onPress={openSheet} />
      </TabHeader>
    ) : (
      <View className="px-4 pb-3">
        <SearchBar
          label="Search documents"
          placeholder="Number, customer or job"
          value={searchText}
          onChange={setSearchText}
          autoFocus
        />
      </View>
    );
  const listHeader = documents.length > 0 && (
    <>
      <SyncNotice />
      {searchText === null && !isSumFilter && <DocumentSums documents={documents} onSelectFilter={selectFilter} />}
      <DocumentFilter filter={filter} month={month} listedDocuments={listedDocuments} onChange={selectFilter} />
    </>
  );

  return (
    <Screen header={header}>
      <GroupedList
        header={listHeader}
        sections={sections}
        renderRow={({ id }) => <DocumentListRow documentId={id} />}
        emptyState={
          documents.length === 0 ? (
            <FirstUse onCreate={openSheet} />
          ) : (
            <NoMatches query={query} isFiltered={filter !== "all"} />
          )
        }
      />
      <NewDocumentSheets {...sheetProps} />
    </Screen>
  );
}

/** @param {import("@/domain/documents/documentStatus").Document[]} documents */
function useDocumentSections(documents, { filter, month, query }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const sortedDocuments = useMemo(() => sortNewestFirst(documents), [documents]);

  return useMemo(() => {
    const matchingDocuments = filterByQuery(sortedDocuments, query, getSearchText);
    const listedDocuments = filterDocuments(matchingDocuments, { filter, month, today });
    const sections = groupByMonth(listedDocuments).map(([sectionMonth, items]) => ({
      title: formatDate(sectionMonth, "monthYear"),
      items,
    }));
    return { listedDocuments, sections };
  }, [sortedDocuments, filter, month, query, today, formatDate]);
}

const DocumentListRow = memo(function DocumentListRow({ documentId }) {
  const { formatDate } = useFormatter();
  const document = useDocument(documentId);
  if (!document) {
    return null;
  }
  const subtitle = document.number
    ? joinDetails(document.number, formatDate(document.issuedAt, "day"))
    : getPendingNumberLabel(document.kind);

  return <DocumentRow document={document} title={document.recipient.name} subtitle={subtitle} />;
});

function FirstUse({ onCreate }) {
  return (
    <View className="gap-3">
      <SyncNotice />
      <EmptyState
        icon="document-text-outline"
        title="No documents yet"
        message="Turn a job's hours and materials into a quote or invoice, and share it as a PDF."
      >
        <Button label="New quote or invoice" icon="add" onPress={onCreate} />
      </EmptyState>
    </View>
  );
}

function NoMatches({ query, isFiltered }) {
  return (
    <EmptyState
      icon={query ? "search-outline" : "file-tray-outline"}
      tone="neutral"
      title={query ? "No matches" : "Nothing here"}
      message={query ? "Try a number, a customer or a job title." : "No quote or invoice fits this filter."}
    >
      {isFiltered && <Button label="Show all documents" variant="secondary" onPress={() => selectFilter("all")} />}
    </EmptyState>
  );
}
