import sumBy from "lodash/sumBy";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Card } from "@/components/Card";
import { FilterChips } from "@/components/FilterChips";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SUM_FILTERS } from "@/domain/documents/documentList";
import { DOCUMENT_STATUSES } from "@/domain/documents/documentStatus";
import { useBusiness } from "@/store/records";
import { formatCount, joinDetails } from "@/utils/text";

const STATUS_OPTIONS = [
  { value: "all", label: "All" },
  ...Object.entries(DOCUMENT_STATUSES).map(([value, { label }]) => ({ value, label })),
];

/**
 * The status chips, or in their place the sum whose documents are listed.
 *
 * @param {{ listedDocuments: import("@/domain/documents/documentStatus").Document[] }} props
 */
export function DocumentFilter({ filter, month, listedDocuments, onChange }) {
  const { formatMoney, formatDate } = useFormatter();
  const { currency } = useBusiness();
  if (!Object.hasOwn(SUM_FILTERS, filter)) {
    return <FilterChips label="Status" options={STATUS_OPTIONS} value={filter} onChange={onChange} />;
  }
  const { label, kind, amountField } = SUM_FILTERS[filter];
  const countedDocuments = listedDocuments.filter((document) => document.currency === currency);
  const uncountedCount = listedDocuments.length - countedDocuments.length;

  return (
    <Card isInverse className="flex-row items-start py-1 pl-4 pr-1">
      <View accessible className="flex-1 py-2.5">
        <Text variant="caption" color="onInverseMuted">
          {month ? `${label} in ${formatDate(month, "monthYear")}` : label}
        </Text>
        <Text variant="title" color="onInverse">
          {formatMoney(sumBy(countedDocuments, amountField), currency)}
        </Text>
        <Text variant="caption" color="onInverseMuted">
          {joinDetails(
            formatCount(countedDocuments.length, kind),
            amountField === "total" && "before VAT",
            uncountedCount > 0 && `${uncountedCount} more in another currency`,
          )}
        </Text>
      </View>
      <IconButton variant="plain" color="onInverse" icon="close" label="Clear filter" onPress={() => onChange("all")} />
    </Card>
  );
}
