import { useFormatter } from "@/adapters/useFormatter";
import { KeyValueRow } from "@/components/KeyValueRow";

/** @typedef {import("@/domain/documentStatus").Document} Document */

/** @param {{ document: Document }} props */
export function SubtotalRows({ document: { subtotal, total, marginPct, currency } }) {
  const { formatMoney, formatNumber } = useFormatter();

  return (
    <>
      <KeyValueRow label="Subtotal" value={formatMoney(subtotal, currency)} />
      <KeyValueRow label={`Margin ${formatNumber(marginPct)}%`} value={formatMoney(total - subtotal, currency)} />
    </>
  );
}

/** @param {{ document: Document }} props */
export function TotalRows({ document: { total, grossTotal, vatPct, currency } }) {
  const { formatMoney, formatNumber } = useFormatter();

  return (
    <>
      <KeyValueRow label="Total" value={formatMoney(total, currency)} isTotal />
      {vatPct > 0 && (
        <KeyValueRow label={`With ${formatNumber(vatPct)}% VAT`} value={formatMoney(grossTotal, currency)} />
      )}
    </>
  );
}
