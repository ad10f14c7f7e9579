import { useFormatter } from "@/adapters/useFormatter";
import { createBarScale } from "@/domain/dashboard";
import { formatCount } from "@/utils/text";

import { FigureSheet } from "../FigureSheet";
import { describeCalculation, ProfitCalculation } from "./ProfitCalculation";
import { RankingRow } from "./RankingRow";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {{ dashboard: Schemas["Dashboard"], entry: Schemas["StaffRankingEntry"] }} StaffEntryProps */

const getDisplayName = ({ staffId, name }) => (staffId ? name : "You");

function describeWork({ hours, jobCount }, { formatHours }) {
  return `${formatHours(hours)} on ${formatCount(jobCount, "job")}`;
}

/** @param {StaffEntryProps} props */
export function StaffRankingRow({ dashboard: { staffRanking, currency }, entry, isDetailed = false, onSelect }) {
  const formatter = useFormatter();
  const getShare = createBarScale(staffRanking.map(({ profit }) => profit));

  return (
    <RankingRow
      title={getDisplayName(entry)}
      subtitle={isDetailed && describeWork(entry, formatter)}
      value={formatter.formatWholeMoney(entry.profit, currency)}
      share={getShare(entry.profit)}
      isLoss={entry.profit < 0}
      calculation={isDetailed && describeCalculation(entry, currency, formatter)}
      onPress={() => onSelect(entry)}
    />
  );
}

/** @param {StaffEntryProps} props */
export function StaffProfitSheet({ dashboard, entry, ...sheetProps }) {
  const formatter = useFormatter();
  const link = entry.staffId
    ? { label: "Open staff member", url: `/staff/${entry.staffId}` }
    : { label: "See jobs by margin", url: "/reports/jobs" };

  return (
    <FigureSheet
      {...sheetProps}
      title={getDisplayName(entry)}
      explanation={`From ${describeWork(entry, formatter)} invoiced in the last 12 months. Each job's revenue, labour and materials are split by the hours that each person worked on it.`}
      link={link}
    >
      <ProfitCalculation
        entry={entry}
        revenueLabel="Share of revenue"
        costs={[{ label: "Share of costs", amount: entry.revenue - entry.profit }]}
        currency={dashboard.currency}
      />
    </FigureSheet>
  );
}
