import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { KeyValueRow } from "@/components/KeyValueRow";

/**
 * `isCompact` leaves out the subtotal and the margin.
 *
 * @param {{ document: import("@/domain/documentStatus").Document, isCompact?: boolean }} props
 */
export function DocumentTotals({ document, isCompact = false }) {
  const { formatMoney, formatNumber } = useFormatter();
  const { subtotal, total, grossTotal, marginPct, vatPct, currency } = document;

  return (
    <View className="gap-1" aria-live="polite">
      {!isCompact && (
        <>
          <KeyValueRow label="Subtotal" value={formatMoney(subtotal, currency)} />
          <KeyValueRow label={`Margin ${formatNumber(marginPct)}%`} value={formatMoney(total - subtotal, currency)} />
        </>
      )}
      <KeyValueRow label="Total" value={formatMoney(total, currency)} isTotal />
      {vatPct > 0 && (
        <KeyValueRow label={`With ${formatNumber(vatPct)}% VAT`} value={formatMoney(grossTotal, currency)} />
      )}
    </View>
  );
}
