import { router } from "expo-router";
import groupBy from "lodash/groupBy";
import { memo, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { FilterChips } from "@/components/FilterChips";
import { GroupedList } from "@/components/lists/GroupedList";
import { CustomerRow } from "@/components/records/CustomerRow";
import { getSectionLetter } from "@/domain/search";
import { useToday } from "@/store/clock";
import { useValueWhileFocused } from "@/store/navigatorState";
import { useBusiness, useRecords, useRecordsWhere } from "@/store/records";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { formatCount } from "@/utils/text";

import { AlphabetIndex, INDEX_LETTERS, INDEX_WIDTH } from "./AlphabetIndex";
import { listCustomerFilters, summarizeOpenItems } from "./customerFilters";

const MIN_CUSTOMER_COUNT_FOR_INDEX = 12;

const getCachedSectionLetter = memoizeByIdentity(getSectionLetter);

/**
 * All `customers`, which arrive sorted, in letter sections under the filter chips.
 *
 * @param {{ customers: import("@/api/schema").components["schemas"]["CustomerResponse"][] }} props
 */
export function CustomerDirectory({ customers }) {
  const listRef = useRef(null);
  const [filterValue, setFilterValue] = useState("all");
  const openItems = useOpenItems();
  const filters = useMemo(() => listCustomerFilters(customers, openItems), [customers, openItems]);
  const filter = filters.find(({ value }) => value === filterValue) ?? filters[0];
  const sections = useMemo(
    () => Object.entries(groupBy(filter.customers, getCachedSectionLetter)).map(([title, items]) => ({ title, items })),
    [filter.customers],
  );
  const hasIndex = filter.customers.length >= MIN_CUSTOMER_COUNT_FOR_INDEX;

  function selectFilter(value) {
    setFilterValue(value);
    listRef.current.scrollToTop();
  }

  function scrollToLetter(letter) {
    const remainingLetters = INDEX_LETTERS.slice(INDEX_LETTERS.indexOf(letter));
    const section = sections.find(({ title }) => remainingLetters.includes(title)) ?? sections.at(-1);
    listRef.current.scrollToSection(section.title);
  }

  const renderRow = (customer) => (
    <DirectoryRow
      customer={customer}
      openJobCount={openItems.openJobCounts[customer.id]}
      overdueAmount={openItems.unpaidSums[customer.id]?.overdue}
    />
  );

  return (
    <>
      {filters.length > 1 && (
        <View className="px-4 pb-3">
          <FilterChips label="Filter customers" options={filters} value={filter.value} onChange={selectFilter} />
        </View>
      )}
      <View className="flex-1">
        <GroupedList
          ref={listRef}
          sections={sections}
          renderRow={renderRow}
          paddingRight={hasIndex ? INDEX_WIDTH : undefined}
        />
        {hasIndex && <AlphabetIndex onSelect={scrollToLetter} />}
      </View>
    </>
  );
}

function useOpenItems() {
  const jobs = useValueWhileFocused(useRecords("jobs"));
  const documents = useValueWhileFocused(useRecordsWhere("documents", "status", "sent"));
  const { currency } = useBusiness();
  const today = useToday();
  return useMemo(() => summarizeOpenItems({ jobs, documents, currency, today }), [jobs, documents, currency, today]);
}

const DirectoryRow = memo(function DirectoryRow({ customer, openJobCount, overdueAmount }) {
  const { formatWholeMoney } = useFormatter();
  const { currency } = useBusiness();
  const overdueBadge = overdueAmount > 0 && (
    <Badge tone="danger" label={`${formatWholeMoney(overdueAmount, currency)} overdue`} />
  );
  const openJobsBadge = openJobCount > 0 && <Badge tone="info" label={formatCount(openJobCount, "open job")} />;

  return (
    <CustomerRow
      customer={customer}
      summary={overdueBadge || openJobsBadge}
      trailing={null}
      onPress={() => router.push(`/customers/${customer.id}`)}
    />
  );
});
