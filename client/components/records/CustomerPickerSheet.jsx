import { useCallback } from "react";

import { searchCustomers } from "@/domain/search";
import { useCustomerSearchIndex } from "@/store/customerSearchIndex";

import { SearchSheet } from "../overlays/SearchSheet";
import { CustomerRow } from "./CustomerRow";

/**
 * Calls `onSelect` with the chosen customer. `header` goes above the list; further props go to `SearchSheet`.
 *
 * @param {{ onSelect: (customer: import("@/api/schema").components["schemas"]["CustomerResponse"]) => void }} props
 */
export function CustomerPickerSheet({ title = "Choose a customer", excludedId, onSelect, ...sheetProps }) {
  const searchIndex = useCustomerSearchIndex();
  const findSections = useCallback(
    (query) => [{ items: searchCustomers(searchIndex, query).filter(({ id }) => id !== excludedId) }],
    [searchIndex, excludedId],
  );

  function selectCustomer(customer) {
    sheetProps.onClose();
    onSelect(customer);
  }

  return (
    <SearchSheet
      {...sheetProps}
      title={title}
      searchLabel="Search customers"
      emptyTitle="No customers to choose"
      findSections={findSections}
      renderRow={(customer, query) => (
        <CustomerRow customer={customer} query={query} onPress={() => selectCustomer(customer)} />
      )}
    />
  );
}
