import { getResponseObject } from "./responses";

/** @returns {Promise<import("./schema").components["schemas"]["AppConfig"]>} */
export async function fetchConfig(apiClient) {
  return getResponseObject(await apiClient.get("/config", { isAnonymous: true }), "minVersion");
}
