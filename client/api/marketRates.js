import { getResponseArray } from "./responses";

/** @returns {Promise<import("./schema").components["schemas"]["MarketRateResponse"][]>} */
export async function fetchMarketRates(apiClient) {
  return getResponseArray(await apiClient.get("/market-rates"));
}
