import { router, useLocalSearchParams } from "expo-router";

import { showToast } from "@/components/overlays/toast";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRuntime } from "@/store/runtime";

import { ContactFillRow } from "./ContactFillRow";
import { CustomerForm } from "./CustomerForm";

/** With the `returnTo` parameter, it goes back to that path with the new `customerId` instead of opening the customer. */
export function NewCustomerScreen() {
  const { query, returnTo } = useLocalSearchParams();
  const { createRecord } = useRuntime();
  const { remainingCapacity } = usePlanLimit("customers");

  async function createCustomer(values) {
    if (remainingCapacity === 0) {
      openPaywall("customers");
      return false;
    }
    const customerId = await createRecord("customers", values);
    showToast("Customer saved");
    if (returnTo) {
      router.dismissTo({ pathname: returnTo, params: { customerId } });
    } else {
      router.replace(`/customers/${customerId}`);
    }
    return true;
  }

  return (
    <CustomerForm
      title="New customer"
      customer={parseSearchQuery(query)}
      leadingContent={<ContactFillRow />}
      onSave={createCustomer}
    />
  );
}

/** Puts the text of a search without matches into the field that it looks like. */
function parseSearchQuery(query = "") {
  if (query.includes("@")) {
    return { email: query };
  }
  if (/^[\d\s()+/-]+$/.test(query)) {
    return { phone: query };
  }
  return { name: query.replace(/(^|[\s-])\p{Ll}/gu, (initial) => initial.toUpperCase()) };
}
