import { parseISO, subMonths } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { Card } from "@/components/Card";
import { KeyValueRow } from "@/components/KeyValueRow";

import { FigureSheet } from "../FigureSheet";

const DEFINITION = "Sent and paid invoices dated in this month, before VAT. Drafts and void invoices don't count.";
const COMPARISON_NOTE = "The month isn't over, so it's compared with the same days of last month.";

/** @param {{ dashboard: import("@/domain/dashboard").Dashboard }} props `entry` is one month of `dashboard.trend`. */
export function RevenueSheet({ dashboard, entry, ...sheetProps }) {
  const { formatDate, formatMoney } = useFormatter();
  const { currency, today, trend, previousMonthRevenue } = dashboard;
  const isCurrentMonth = entry === trend.at(-1);

  return (
    <FigureSheet
      {...sheetProps}
      explanation={isCurrentMonth ? `${DEFINITION} ${COMPARISON_NOTE}` : DEFINITION}
      link={{ label: "See invoices", url: `/documents?filter=revenue&month=${entry.month}` }}
    >
      <Card className="gap-2 p-3.5">
        <KeyValueRow isTotal label="Revenue" value={formatMoney(entry.revenue, currency)} />
        <KeyValueRow label="Invoices" value={String(entry.invoiceCount)} />
        {isCurrentMonth && (
          <KeyValueRow
            label={`Last month, to ${formatDate(subMonths(parseISO(today), 1), "day")}`}
            value={formatMoney(previousMonthRevenue, currency)}
          />
        )}
      </Card>
    </FigureSheet>
  );
}
