import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { StatCard } from "@/components/StatCard";
import { UnsyncedBadge } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { getDistinctCompany } from "@/domain/customers/customers";
import { sumDocuments } from "@/domain/documents/documentStatus";
import { useToday } from "@/store/clock";
import { useBusiness } from "@/store/records";
import { useIsUnsynced } from "@/store/syncStore";
import { joinDetails } from "@/utils/text";

import { ContactActions } from "./ContactActions";
import { CustomerDetails } from "./CustomerDetails";

/** @param {{ customer: import("@/api/schema").components["schemas"]["CustomerResponse"] }} props */
export function CustomerSummary({ customer, jobs, documents, onSelectView }) {
  const { formatWholeMoney, formatNumber } = useFormatter();
  const { currency } = useBusiness();
  const { invoiced, unpaid, overdue } = sumDocuments(documents, { currency, today: useToday() });
  const isUnsynced = useIsUnsynced(customer.id);
  const company = getDistinctCompany(customer);
  const sinceText = `${company ? "since" : "Customer since"} ${new Date(customer.createdAt).getFullYear()}`;
  const showDocuments = () => onSelectView("documents");

  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={customer.name} size={60} />
        <View className="flex-1">
          <Text variant="title" role="heading">
            {customer.name}
          </Text>
          <Text color="textSecondary">{joinDetails(company, sinceText)}</Text>
        </View>
      </View>
      {(isUnsynced || overdue > 0 || customer.tags.length > 0) && (
        <View className="flex-row flex-wrap gap-1.5">
          <UnsyncedBadge recordId={customer.id} />
          {overdue > 0 && <Badge tone="danger" label={`${formatWholeMoney(overdue, currency)} overdue`} />}
          {customer.tags.map((tag) => (
            <Badge key={tag} label={tag} icon="pricetag-outline" />
          ))}
        </View>
      )}
      <ContactActions customer={customer} />
      <CustomerDetails customer={customer} />
      <StatCard
        stats={[
          { label: "Jobs", value: formatNumber(jobs.length), onPress: () => onSelectView("jobs") },
          { label: "Invoiced", value: formatWholeMoney(invoiced, currency), onPress: showDocuments },
          {
            label: "Unpaid",
            value: formatWholeMoney(unpaid, currency),
            color: unpaid > 0 ? "accentText" : "text",
            onPress: showDocuments,
          },
        ]}
      />
    </>
  );
}
