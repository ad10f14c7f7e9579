import { getResponseObject } from "./responses";

/** @returns {Promise<import("./schema").components["schemas"]["Dashboard"]>} */
export async function fetchDashboard(apiClient) {
  return getResponseObject(await apiClient.get("/dashboard"), "trend");
}
