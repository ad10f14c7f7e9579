import { getResponseObject } from "./responses";

/** @typedef {import("./client").ApiClient} ApiClient */
/** @typedef {import("./schema").components["schemas"]} Schemas */

const NUMBERING_PATH = "/documents/numbering";

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schemas["DocumentNumbering"]>}
 */
export async function fetchNumbering(apiClient) {
  return getResponseObject(await apiClient.get(NUMBERING_PATH), "nextInvoiceNumber");
}

/**
 * @param {ApiClient} apiClient
 * @param {Schemas["DocumentNumberingUpdate"]} update
 */
export async function raiseNextNumber(apiClient, update) {
  await apiClient.put(NUMBERING_PATH, update);
}
