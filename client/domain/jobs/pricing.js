import sumBy from "lodash/sumBy";

import { divideHalfUp, HOURS_SCALE, PERCENT_SCALE, toScaledInteger } from "@/utils/decimal";

/** The score of the owner, who has none of their own. Its factor is 1. */
export const NEUTRAL_SCORE = 50;

// The score factor 0.9 + 0.2 × score / 100, in thousandths.
const FACTOR_SCALE = 1000n;
const BASE_FACTOR = 900n;
const FACTOR_PER_SCORE_POINT = 2n;
const HUNDRED_PERCENT = 100n * PERCENT_SCALE;

/**
 * The price of labour before VAT: hours × max(average rate, market rate) × score factor × (1 + margin).
 * Amounts are cents. Each is rounded once from the exact fraction, so `price` does not derive from `blendedRate`.
 *
 * @param {object} input
 * @param {number} input.hours
 * @param {{ hourlyRate: number, score: number }[]} input.team At least one member.
 * @param {number} [input.marketRate] Absent without market data.
 * @param {number} input.marginPct
 */
export function suggestPrice({ hours, team, marketRate = 0, marginPct }) {
  const memberCount = BigInt(team.length);
  const teamRateSum = BigInt(sumBy(team, "hourlyRate"));
  const marketRateSum = BigInt(marketRate) * memberCount;
  const isMarketRateUsed = marketRateSum > teamRateSum;
  const scoreSum = sumBy(team, "score");
  const factorSum = BASE_FACTOR * memberCount + FACTOR_PER_SCORE_POINT * BigInt(scoreSum);

  const rateNumerator = (isMarketRateUsed ? marketRateSum : teamRateSum) * factorSum;
  const rateDenominator = memberCount * memberCount * FACTOR_SCALE;
  const marginFactor = HUNDRED_PERCENT + toScaledInteger(marginPct, PERCENT_SCALE);
  const priceNumerator = rateNumerator * toScaledInteger(hours, HOURS_SCALE) * marginFactor;

  return {
    price: Number(divideHalfUp(priceNumerator, rateDenominator * HOURS_SCALE * HUNDRED_PERCENT)),
    blendedRate: Number(divideHalfUp(rateNumerator, rateDenominator)),
    averageRate: Number(divideHalfUp(teamRateSum, memberCount)),
    isMarketRateUsed,
    averageScore: scoreSum / team.length,
    scoreFactor: Number(factorSum) / Number(memberCount * FACTOR_SCALE),
  };
}

/** @param {import("@/api/schema").components["schemas"]["MarketRateResponse"][] | undefined} marketRates */
export function findMarketRate(marketRates, { projectType, currency }) {
  return marketRates?.find((rate) => rate.projectType === projectType && rate.currency === currency);
}
