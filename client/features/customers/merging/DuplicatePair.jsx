import { router } from "expo-router";
import sortBy from "lodash/sortBy";
import { Fragment } from "react";
import { View } from "react-native";

import { RowDivider } from "@/components/lists/RowGroup";
import { CustomerRow } from "@/components/records/CustomerRow";
import { TextButton } from "@/components/TextButton";

import { listContactDetails } from "../common/contactDetails";

/** @param {{ customers: import("@/api/schema").components["schemas"]["CustomerResponse"][] }} props */
export function DuplicatePair({ customers, onDismiss }) {
  const [olderCustomer, newerCustomer] = sortBy(customers, "createdAt");
  const params = { customerId: olderCustomer.id, otherId: newerCustomer.id, returnTo: "/customers/duplicates" };

  return (
    <>
      {[olderCustomer, newerCustomer].map((customer, index) => (
        <Fragment key={index}>
          <CustomerRow
            customer={customer}
            subtitle={listContactDetails(customer).join("\n") || "No contact details"}
            subtitleLineCount={6}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
          <RowDivider />
        </Fragment>
      ))}
      <View className="flex-row py-0.5">
        <View className="flex-1">
          <TextButton label="Not the same" color="textSecondary" onPress={onDismiss} />
        </View>
        <View className="my-2.5 w-px bg-border" />
        <View className="flex-1">
          <TextButton label="Merge" onPress={() => router.push({ pathname: "/customers/merge", params })} />
        </View>
      </View>
    </>
  );
}
