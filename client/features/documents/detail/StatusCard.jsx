import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { getDocumentStatusBadge, isUnpaid } from "@/domain/documents/documentStatus";
import { LABELS_BY_KIND } from "@/domain/pdf/wording";
import { useToday } from "@/store/clock";

/** @typedef {import("@/domain/documents/documentStatus").Document} Document */

/** @param {Document} document */
function describeStatus({ kind, status, issuedAt, dueAt, paidAt }, formatDate) {
  if (status === "void") {
    return "No longer counts in any sum";
  }
  if (paidAt) {
    return `Paid on ${formatDate(paidAt)}`;
  }
  if (status === "sent" && dueAt) {
    return `${kind === "quote" ? "Valid until" : "Due on"} ${formatDate(dueAt)}`;
  }
  return `Dated ${formatDate(issuedAt)}`;
}

/** @param {Document} document */
function getAmountLabel(document) {
  const labels = LABELS_BY_KIND[document.kind];
  if (isUnpaid(document)) {
    return labels.grossTotal;
  }
  return document.vatPct > 0 ? `${labels.kind} total with VAT` : `${labels.kind} total`;
}

/** @param {{ document: Document }} props */
export function StatusCard({ document }) {
  const { formatMoney, formatDate } = useFormatter();

  return (
    <Card isInverse accessible className="gap-0.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="onInverseMuted">
          {getAmountLabel(document)}
        </Text>
        <Badge {...getDocumentStatusBadge(document, useToday())} />
      </View>
      <Text
        variant="display"
        color="onInverse"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={document.status === "void" ? "line-through" : ""}
      >
        {formatMoney(document.grossTotal, document.currency)}
      </Text>
      <Text variant="caption" color="onInverseMuted">
        {describeStatus(document, formatDate)}
      </Text>
    </Card>
  );
}
