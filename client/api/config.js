/** @returns {Promise<import("./schema").components["schemas"]["AppConfig"]>} */
export async function fetchConfig(apiClient) {
  return (await apiClient.get("/config", { isAnonymous: true })).data;
}
