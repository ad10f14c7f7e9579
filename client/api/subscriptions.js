import { getResponseObject } from "./responses";

/** @typedef {import("./schema").components["schemas"]["BusinessResponse"]} Business */

/** @returns {Promise<Business>} */
export async function startTrial(apiClient) {
  return (await apiClient.post("/subscription/trial")).data;
}

/** @returns {Promise<Business>} */
export async function postReceipt(apiClient, receipt) {
  return getResponseObject(await apiClient.post("/subscription/receipts", { receipt }), "id");
}
