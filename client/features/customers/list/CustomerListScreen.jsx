import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SearchBar } from "@/components/layout/SearchBar";
import { TabHeader } from "@/components/layout/TabHeader";
import { SyncNotice } from "@/components/records/SyncNotice";
import { useCustomerSearchIndex } from "@/store/customerSearchIndex";
import { usePlanLimit } from "@/store/plan";
import { formatCount } from "@/utils/text";

import { CustomerDirectory } from "./CustomerDirectory";
import { CustomerSearchResults } from "./CustomerSearchResults";

export function CustomerListScreen() {
  const searchIndex = useCustomerSearchIndex();
  const { openCreateForm } = usePlanLimit("customers");
  const [searchText, setSearchText] = useState(null);
  const query = searchText?.trim();
  const { customers } = searchIndex;

  const addCustomer = () => openCreateForm("/customers/new");
  const addSearchedCustomer = () => openCreateForm(`/customers/new?query=${encodeURIComponent(query)}`);
  const header = (
    <TabHeader title="Customers">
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
}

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
      </EmptyState>
    </ScrollContent>
  );
}
