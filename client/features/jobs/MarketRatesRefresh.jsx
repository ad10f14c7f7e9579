import { fetchMarketRates } from "@/api/marketRates";
import { useToday } from "@/store/clock";
import { useIsOwner } from "@/store/sessionStore";
import { useCachedResource, useServerResource } from "@/store/useServerResource";

const RESOURCE_NAME = "marketRates";

/** Keeps the market rates cached for a signed-in owner, so that a price can be suggested offline. Mounted once. */
export function MarketRatesRefresh() {
  useServerResource(RESOURCE_NAME, fetchMarketRates, { refreshKey: useToday(), isEnabled: useIsOwner() });
  return null;
}

/** @returns {import("@/api/schema").components["schemas"]["MarketRateResponse"][] | undefined} */
export function useMarketRates() {
  return useCachedResource(RESOURCE_NAME);
}
