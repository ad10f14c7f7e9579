import { useMemo } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { StatCard } from "@/components/StatCard";
import { Text } from "@/components/Text";
import { SUM_FILTERS } from "@/domain/documents/documentList";
import { sumDocuments } from "@/domain/documents/documentStatus";
import { useToday } from "@/store/clock";
import { useBusiness } from "@/store/records";

/** @param {{ documents: import("@/domain/documents/documentStatus").Document[] }} props */
export function DocumentSums({ documents, onSelectFilter }) {
  const { formatWholeMoney } = useFormatter();
  const { currency } = useBusiness();
  const today = useToday();
  const sums = useMemo(() => sumDocuments(documents, { currency, today }), [documents, currency, today]);
  const hasUncountedDocuments = useMemo(
    () => documents.some((document) => document.status === "sent" && document.currency !== currency),
    [documents, currency],
  );
  const stats = ["openQuotes", "unpaid", "overdue"].map((filter) => ({
    label: SUM_FILTERS[filter].label,
    value: formatWholeMoney(sums[filter], currency),
    color: filter === "overdue" && sums.overdue > 0 ? "danger" : "text",
    onPress: () => onSelectFilter(filter),
  }));

  return (
    <>
      <StatCard stats={stats} />
      {hasUncountedDocuments && (
        <Text variant="caption" color="textMuted" className="px-1">
          These sums count only documents in {currency}.
        </Text>
      )}
    </>
  );
}
