/** The customer operations that need a connection. Their results reach the device through the change feed. */

/** @typedef {import("./schema").components["schemas"]} Schemas */

// Long enough for 20 MB at 600 kbit/s.
const TRANSFER_TIMEOUT_MS = 300_000;
const MAX_PAGE_SIZE = 500;

/**
 * @param {Schemas["ImportColumn"]["field"][]} [mapping] The field of each column. Without it, the server detects them.
 * @returns {Promise<Schemas["ImportPreview"]>}
 */
export async function previewFileImport(apiClient, filePart, mapping) {
  const body = new FormData();
  body.append("file", filePart);
  if (mapping) {
    body.append("mapping", JSON.stringify(mapping));
  }
  return (await apiClient.post("/customers/import/preview", body, { timeout: TRANSFER_TIMEOUT_MS })).data;
}

/**
 * @param {Schemas["PhoneContact"][]} contacts
 * @returns {Promise<Schemas["ImportPreview"]>}
 */
export async function previewContactsImport(apiClient, contacts) {
  const config = { timeout: TRANSFER_TIMEOUT_MS };
  return (await apiClient.post("/customers/import/contacts/preview", { contacts }, config)).data;
}

/**
 * @param {Schemas["ImportCustomer"][]} customers As the preview returned them: their ids make a retry add nothing.
 * @returns {Promise<Schemas["ImportResult"]>}
 */
export async function importCustomers(apiClient, customers, onUploadProgress) {
  const config = { timeout: TRANSFER_TIMEOUT_MS, onUploadProgress };
  return (await apiClient.post("/customers/import", { customers }, config)).data;
}

/**
 * Returns bytes, because decoding them as text would drop the byte order mark that spreadsheets need.
 *
 * @param {"csv" | "vcard"} format
 */
export async function exportCustomers(apiClient, format) {
  const config = { params: { format }, responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS };
  return new Uint8Array((await apiClient.get("/customers/export", config)).data);
}

/** @returns {Promise<Schemas["MergePreview"]>} */
export async function previewMerge(apiClient, keptId, otherId) {
  return (await apiClient.post(`/customers/${keptId}/merge/preview`, { otherId })).data;
}

export async function mergeCustomers(apiClient, keptId, otherId) {
  await apiClient.post(`/customers/${keptId}/merge`, { otherId });
}

/** @returns {Promise<Schemas["DeletedCustomer"][]>} */
export async function fetchDeletedCustomers(apiClient) {
  const customers = [];
  let pageToken;
  do {
    const { data: page } = await apiClient.get("/customers/deleted", {
      params: { pageToken, pageSize: MAX_PAGE_SIZE },
    });
    customers.push(...page.items);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return customers;
}

export async function restoreCustomer(apiClient, customerId) {
  await apiClient.post(`/customers/${customerId}/restore`);
}
