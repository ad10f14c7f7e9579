import { useFormatter } from "@/adapters/useFormatter";
import { KeyValueRow } from "@/components/KeyValueRow";

/** @typedef {import("@/domain/documents/documentStatus").Document} Document */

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

/**
 * The rows of the PDF, which end in the amount that the customer pays.
 *
 * @param {{ document: Document }} props
 */
export function GrossTotalRows({ document: { total, vatAmount, grossTotal, vatPct, currency } }) {
  const { formatMoney, formatNumber } = useFormatter();

  return (
    <>
      {vatPct > 0 && (
        <>
          <KeyValueRow label="Total before VAT" value={formatMoney(total, currency)} />
          <KeyValueRow label={`VAT ${formatNumber(vatPct)}%`} value={formatMoney(vatAmount, currency)} />
        </>
      )}
      <KeyValueRow label={vatPct > 0 ? "Total with VAT" : "Total"} value={formatMoney(grossTotal, currency)} isTotal />
    </>
  );
}
