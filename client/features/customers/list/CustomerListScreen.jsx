import { router } from "expo-router";
import { memo, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SearchBar } from "@/components/layout/SearchBar";
import { TabHeader } from "@/components/layout/TabHeader";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useCustomerSearchIndex } from "@/store/customerSearchIndex";
import { useValueWhileFocused } from "@/store/navigatorState";
import { usePlanLimit } from "@/store/plan";
import { formatCount } from "@/utils/text";

import { CustomerDirectory } from "./CustomerDirectory";
import { CustomerListMenu } from "./CustomerListMenu";
import { CustomerSearchResults } from "./CustomerSearchResults";

/** While it is covered, the list keeps its customers: an import would otherwise rebuild it for each page of changes. */
export function CustomerListScreen() {
  return <CustomerList searchIndex={useValueWhileFocused(useCustomerSearchIndex())} />;
}

const CustomerList = memo(function CustomerList({ searchIndex }) {
  const { openCreateForm } = usePlanLimit("customers");
  const [searchText, setSearchText] = useState(null);
  const query = searchText?.trim();
  const { customers } = searchIndex;

  const addCustomer = () => openCreateForm("/customers/new");
  const addSearchedCustomer = () => openCreateForm(`/customers/new?query=${encodeURIComponent(query)}`);
  const header = (
    <TabHeader title="Customers">
      <CustomerListMenu hasCustomers={customers.length > 0} />
      <IconButton variant="primary" icon="add" label="New customer" onPress={addCustomer} />
    </TabHeader>
  );

  if (customers.length === 0) {
    return (
      <Screen header={header}>
        <FirstUse onAddCustomer={addCustomer} />
      </Screen>
    );
  }
  return (
    <Screen header={searchText === null && header}>
      <View className="gap-3 px-4 pb-3">
        <SearchBar
          label="Search customers"
          placeholder={`Search ${formatCount(customers.length, "customer")}`}
          value={searchText}
          onChange={setSearchText}
        />
        <SyncNotice />
      </View>
      {query ? (
        <CustomerSearchResults searchIndex={searchIndex} query={query} onAddCustomer={addSearchedCustomer} />
      ) : (
        <CustomerDirectory customers={customers} />
      )}
    </Screen>
  );
});

function FirstUse({ onAddCustomer }) {
  return (
    <ScrollContent isRefreshable>
      <SyncNotice />
      <EmptyState
        icon="people-outline"
        title="No customers yet"
        message="Keep every number, address and job in one place, even without signal."
      >
        <Button label="Add customer" icon="add" onPress={onAddCustomer} />
        <Button
          label="Import customers"
          icon="download-outline"
          variant="secondary"
          onPress={() => router.push("/customers/import")}
        />
      </EmptyState>
    </ScrollContent>
  );
}
