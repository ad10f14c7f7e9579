import kebabCase from "lodash/kebabCase";

import { getResponseObject } from "./responses";

const METHODS = { create: "POST", update: "PATCH", delete: "DELETE", action: "POST" };

/** @returns {Promise<import("./schema").components["schemas"]["ChangesResponse"]>} */
export async function fetchChanges(apiClient, cursor, requestOptions) {
  const response = await apiClient.get("/changes", { ...requestOptions, params: { cursor } });
  return getResponseObject(response, "collections");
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
  if (type === "delete" && response.status === 204) {
    return null;
  }
  // The caller drops the mutation on success, so other JSON must not pass for the record.
  return getResponseObject(response, "id");
}

export function getChangeSocketUrl(apiClient) {
  return apiClient.getUri({ url: "/changes/websocket" }).replace(/^http/, "ws");
}
