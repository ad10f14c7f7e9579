import { useFormatter } from "@/adapters/useFormatter";
import { KeyValueRow } from "@/components/KeyValueRow";
import { createBarScale } from "@/domain/dashboard";
import { joinDetails } from "@/utils/text";

import { FigureSheet } from "../FigureSheet";
import { describeCalculation, ProfitCalculation } from "./ProfitCalculation";
import { RankingRow } from "./RankingRow";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {{ dashboard: Schemas["Dashboard"], entry: Schemas["JobRankingEntry"] }} JobEntryProps */

const HOURS_NOTES = {
  logged: "Labour is the logged hours at each person's hourly cost.",
  invoiced: "No hours were logged, so labour is the invoiced hours at each person's hourly cost.",
};
const MATERIAL_NOTES = {
  logged: "Materials are those listed on the job.",
  invoiced: "Materials are those on the invoices, before your margin.",
};

/** @param {JobEntryProps} props */
export function JobRankingRow({ dashboard: { jobRanking, currency }, entry, isDetailed = false, onSelect }) {
  const formatter = useFormatter();
  const getShare = createBarScale(jobRanking.map(({ marginPct }) => marginPct ?? 0));
  const marginText = entry.marginPct !== null && `${Math.round(entry.marginPct)}%`;

  return (
    <RankingRow
      title={entry.title}
      subtitle={
        isDetailed && joinDetails(`Rank ${entry.rank}`, entry.isJobDeleted && "Deleted job", entry.customerName)
      }
      value={joinDetails(marginText, formatter.formatWholeMoney(entry.profit, currency))}
      share={getShare(entry.marginPct ?? 0)}
      isLoss={entry.profit < 0}
      calculation={isDetailed && describeCalculation(entry, currency, formatter)}
      onPress={() => onSelect(entry)}
    />
  );
}

/** @param {JobEntryProps} props */
export function JobProfitSheet({ dashboard, entry, ...sheetProps }) {
  const { formatNumber, formatHours } = useFormatter();
  const revenueNote = `Revenue is this job's sent and paid invoices to ${entry.customerName}, before VAT.`;
  const link = entry.isJobDeleted
    ? { label: "See invoices", url: "/documents?filter=revenue" }
    : { label: "Open job", url: `/jobs/${entry.jobId}` };
  const costs = [
    { label: `Labour, ${formatHours(entry.hours)}`, amount: entry.labourCost },
    { label: "Materials", amount: entry.materialCost },
  ];

  return (
    <FigureSheet
      {...sheetProps}
      title={entry.title}
      explanation={`${revenueNote} ${HOURS_NOTES[entry.hoursSource]} ${MATERIAL_NOTES[entry.materialSource]}`}
      link={link}
    >
      <ProfitCalculation entry={entry} revenueLabel="Revenue" costs={costs} currency={dashboard.currency}>
        <KeyValueRow
          label="Profit margin"
          value={entry.marginPct === null ? "No revenue" : `${formatNumber(entry.marginPct)}%`}
        />
      </ProfitCalculation>
    </FigureSheet>
  );
}
