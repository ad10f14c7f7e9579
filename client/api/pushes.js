import { getResponseArray, getResponseObject } from "./responses";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PushAllocation"]>} */
export async function fetchPushAllocation(apiClient) {
  return getResponseObject(await apiClient.get("/pushes"), "pushes");
}

/** @returns {Promise<Schemas["Tip"][]>} */
export async function fetchTips(apiClient) {
  return getResponseArray(await apiClient.get("/tips"));
}
