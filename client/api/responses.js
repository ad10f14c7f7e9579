/**
 * A Wi-Fi login page or a proxy can answer with status 200 and JSON of its own. These checks keep it from being stored
 * on the device, and from passing for the success after which the device erases something.
 */

import { createUnexpectedResponseError } from "./errors";

/** @param {import("axios").AxiosResponse} response */
export function getResponseObject(response, requiredField) {
  if (!response.data?.[requiredField]) {
    throw createUnexpectedResponseError(response);
  }
  return response.data;
}

/** @param {import("axios").AxiosResponse} response */
export function getResponseArray(response) {
  if (!Array.isArray(response.data)) {
    throw createUnexpectedResponseError(response);
  }
  return response.data;
}
