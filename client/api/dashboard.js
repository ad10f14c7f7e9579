/** @returns {Promise<import("./schema").components["schemas"]["Dashboard"]>} */
export async function fetchDashboard(apiClient) {
  return (await apiClient.get("/dashboard")).data;
}
