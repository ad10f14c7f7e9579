import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Button } from "@/components/Button";
import { runWithFeedback } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { sumHours } from "@/domain/jobs/hours";
import { findMarketRate, NEUTRAL_SCORE, suggestPrice } from "@/domain/jobs/pricing";
import { MAX_CENTS } from "@/domain/validation";
import { useBusiness } from "@/store/records";
import { useJobUpdate } from "@/store/useJobUpdate";

import { useMarketRates } from "../MarketRatesRefresh";
import { PriceReasoning } from "./PriceReasoning";

/**
 * Shows the suggested price of `job` with its reasoning, and stores it as the job's `recommendedPrice`.
 *
 * @param {{ job: import("@/domain/jobs/jobs").Job }} props
 */
export function PriceSuggestion({ job, assignedStaff, onClose }) {
  const { formatMoney, formatHourlyRate, formatNumber } = useFormatter();
  const { currency, defaultHourlyRate, defaultMarginPct: marginPct } = useBusiness();
  const marketRate = findMarketRate(useMarketRates(), { projectType: job.projectType, currency });
  const hours = sumHours(job.plannedHours);
  const hasStaff = assignedStaff.length > 0;
  const team = hasStaff ? assignedStaff : [{ hourlyRate: defaultHourlyRate, score: NEUTRAL_SCORE }];
  const suggestion = suggestPrice({ hours, team, marketRate: marketRate?.medianHourly, marginPct });
  useStoredPrice(job, suggestion.price);

  function createQuote() {
    onClose();
    router.navigate(`/documents/new?jobId=${job.id}&kind=quote&rate=${suggestion.blendedRate}`);
  }

  return (
    <>
      <View className="items-center pt-1">
        <Text variant="caption" color="textMuted">
          Suggested price, before VAT
        </Text>
        <Text variant="hero" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(suggestion.price, currency)}
        </Text>
        <Text color="textSecondary" className="text-center">
          {`for ${formatNumber(hours)} ${hours === 1 ? "hour" : "hours"} of work. Materials\u00A0come\u00A0on\u00A0top.`}
        </Text>
      </View>
      <PriceReasoning suggestion={suggestion} hours={hours} marketRate={marketRate} hasStaff={hasStaff} />
      <Button
        label={`Create quote at this rate (${formatHourlyRate(suggestion.blendedRate, currency)})`}
        onPress={createQuote}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </>
  );
}

function useStoredPrice(job, price) {
  const updateJob = useJobUpdate(job.id);
  const storePrice = useEffectEvent((recommendedPrice) => {
    if (recommendedPrice !== job.recommendedPrice) {
      runWithFeedback(() => updateJob({ recommendedPrice }));
    }
  });

  // The server would refuse a larger amount.
  useEffect(() => storePrice(price <= MAX_CENTS ? price : null), [price]);
}
