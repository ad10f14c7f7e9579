import kebabCase from "lodash/kebabCase";

const METHODS = { create: "POST", update: "PATCH", delete: "DELETE", action: "POST" };

/** @returns {Promise<import("./schema").components["schemas"]["ChangesResponse"]>} */
export async function fetchChanges(apiClient, cursor, requestOptions) {
  return (await apiClient.get("/changes", { ...requestOptions, params: { cursor } })).data;
}

/** Resolves to the server's version of the record, or to null if the mutation deleted it. */
export async function sendMutation(apiClient, { id, type, collection, recordId, action, payload }, requestOptions) {
  const pathSegments = [kebabCase(collection), type !== "create" && recordId, action].filter(Boolean);
  const response = await apiClient.request({
    ...requestOptions,
    method: METHODS[type],
    url: `/${pathSegments.join("/")}`,
    data: payload,
    headers: { "Idempotency-Key": id },
  });
  return response.status === 204 ? null : response.data;
}

export function getChangeSocketUrl(apiClient) {
  return apiClient.getUri({ url: "/changes/websocket" }).replace(/^http/, "ws");
}
