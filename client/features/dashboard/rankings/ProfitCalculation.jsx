import round from "lodash/round";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Card } from "@/components/Card";
import { KeyValueRow } from "@/components/KeyValueRow";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["JobRankingEntry"] | Schemas["StaffRankingEntry"]} RankingEntry */

/**
 * "€3,000 revenue − €1,620 costs"
 *
 * @param {RankingEntry} entry
 */
export function describeCalculation({ revenue, profit }, currency, { formatWholeMoney }) {
  // The costs take the rounding difference, so that the displayed amounts add up.
  const costs = round(revenue, -2) - round(profit, -2);
  return `${formatWholeMoney(revenue, currency)} revenue − ${formatWholeMoney(costs, currency)} costs`;
}

/**
 * `children` are further rows under the profit.
 *
 * @param {{ entry: RankingEntry, costs: { label: string, amount: number }[] }} props
 */
export function ProfitCalculation({ entry: { revenue, profit }, revenueLabel, costs, currency, children }) {
  const { formatMoney } = useFormatter();

  return (
    <Card className="gap-2 p-3.5">
      <KeyValueRow label={revenueLabel} value={formatMoney(revenue, currency)} />
      {costs.map(({ label, amount }) => (
        <KeyValueRow key={label} label={label} value={`− ${formatMoney(amount, currency)}`} />
      ))}
      <View className="my-0.5 h-px bg-border" />
      <KeyValueRow
        isTotal
        label={profit < 0 ? "Loss" : "Profit"}
        value={formatMoney(profit, currency)}
        color={profit < 0 ? "danger" : "text"}
      />
      {children}
    </Card>
  );
}
