import chunk from "lodash/chunk";

/** @typedef {import("./client").ApiClient} ApiClient */

const LOGO_PATH = "/businesses/me/logo";
// A logo can be a megabyte, which takes longer than the default timeout on a weak signal.
const LOGO_TIMEOUT_MS = 60_000;
// Far below the engine's limit on the number of function arguments.
const BYTES_PER_CHUNK = 8192;

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<string>} A base64 data URI.
 */
export async function fetchLogoDataUri(apiClient) {
  const { data, headers } = await apiClient.get(LOGO_PATH, { responseType: "arraybuffer", timeout: LOGO_TIMEOUT_MS });
  const binaryChunks = chunk(new Uint8Array(data), BYTES_PER_CHUNK).map((bytes) => String.fromCharCode(...bytes));
  return `data:${headers["content-type"]};base64,${btoa(binaryChunks.join(""))}`;
}

/**
 * @param {ApiClient} apiClient
 * @param {object} filePart A FormData value.
 */
export async function uploadLogo(apiClient, filePart) {
  const formData = new FormData();
  formData.append("file", filePart);
  await apiClient.put(LOGO_PATH, formData, { timeout: LOGO_TIMEOUT_MS });
}

/** @param {ApiClient} apiClient */
export async function deleteLogo(apiClient) {
  await apiClient.delete(LOGO_PATH);
}
