/** @returns {Promise<import("./schema").components["schemas"]["MarketRateResponse"][]>} */
export async function fetchMarketRates(apiClient) {
  return (await apiClient.get("/market-rates")).data;
}
