/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PushAllocation"]>} */
export async function fetchPushAllocation(apiClient) {
  return (await apiClient.get("/pushes")).data;
}

/** @returns {Promise<Schemas["Tip"][]>} */
export async function fetchTips(apiClient) {
  return (await apiClient.get("/tips")).data;
}
