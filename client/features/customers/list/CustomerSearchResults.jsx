import { router } from "expo-router";
import { useEffect, useMemo, useRef } from "react";

import { startCall } from "@/components/deviceActions";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { CustomerRow } from "@/components/records/CustomerRow";
import { searchCustomers } from "@/domain/search";
import { formatCount } from "@/utils/text";

export function CustomerSearchResults({ searchIndex, query, onAddCustomer }) {
  const listRef = useRef(null);
  const sections = useMemo(() => {
    const matches = searchCustomers(searchIndex, query);
    return [{ title: formatCount(matches.length, "match", "matches"), items: matches }];
  }, [searchIndex, query]);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query]);

  const renderRow = (customer) => (
    <CustomerRow
      customer={customer}
      query={query}
      action={
        customer.phone && (
          <IconButton icon="call-outline" label={`Call ${customer.name}`} onPress={() => startCall(customer.phone)} />
        )
      }
      onPress={() => router.push(`/customers/${customer.id}`)}
    />
  );
  const addRow = (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="person-add-outline" tone="accent" />}
        title={`Add “${query}” as a customer`}
        onPress={onAddCustomer}
      />
    </RowGroup>
  );
  const emptyState = (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message="Try part of a name, street, phone number or tag."
    />
  );

  // Without matches, the row for adding goes first, where the keyboard does not cover it.
  const hasMatches = sections[0].items.length > 0;
  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderRow={renderRow}
      header={!hasMatches && addRow}
      footer={hasMatches && addRow}
      emptyState={emptyState}
    />
  );
}
