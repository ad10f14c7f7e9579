import round from "lodash/round";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { KeyValueRow } from "@/components/KeyValueRow";
import { Text } from "@/components/Text";
import { useBusiness } from "@/store/records";

import { useMarketRates } from "../MarketRatesRefresh";

/** @param {{ suggestion: ReturnType<typeof import("@/domain/jobs/pricing").suggestPrice> }} props */
export function PriceReasoning({ suggestion, hours, marketRate, hasStaff }) {
  const { averageRate, averageScore, scoreFactor, isMarketRateUsed } = suggestion;
  const { formatDate, formatHourlyRate, formatNumber } = useFormatter();
  const { currency, defaultMarginPct } = useBusiness();
  const marketRates = useMarketRates();
  const formatRate = (cents) => formatHourlyRate(cents, currency);
  const usedRateBadge = <Badge tone="accent" label="Higher, so used" />;

  return (
    <View className="gap-2.5 rounded-card bg-background p-4">
      <KeyValueRow
        label={hasStaff ? "Team's average rate" : "Your hourly rate"}
        value={formatRate(averageRate)}
        badge={marketRate && averageRate > marketRate.medianHourly && usedRateBadge}
      />
      <KeyValueRow
        label="Market rate"
        value={marketRate ? formatRate(marketRate.medianHourly) : "No data"}
        badge={isMarketRateUsed && usedRateBadge}
      />
      {hasStaff && (
        <KeyValueRow
          label={`Team score ${formatNumber(round(averageScore, 1))}`}
          value={`× ${formatNumber(scoreFactor)}`}
        />
      )}
      <KeyValueRow label="Planned hours" value={`× ${formatNumber(hours)}`} />
      <KeyValueRow label="Your margin" value={`+ ${formatNumber(defaultMarginPct)}%`} />
      <Text variant="caption" color="textMuted">
        {marketRate
          ? `The market rate is an indicative estimate from ${formatDate(marketRate.updatedAt, "monthYear")}.`
          : `${describeMissingMarketRate(marketRates, currency)}, so only your own rates are used.`}
      </Text>
    </View>
  );
}

function describeMissingMarketRate(marketRates, currency) {
  if (!marketRates) {
    return "No market data has been downloaded yet";
  }
  const hasCurrency = marketRates.some((rate) => rate.currency === currency);
  return `No market data ${hasCurrency ? "for this project type" : `in ${currency}`}`;
}
