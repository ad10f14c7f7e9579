import { createUnexpectedResponseError } from "./errors";
import { getResponseObject } from "./responses";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const getSession = (response) => getResponseObject(response, "refreshToken");

/**
 * @param {Schemas["RegisterRequest"]} registration
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function registerOwner(apiClient, registration) {
  return getSession(await apiClient.post("/auth/register", registration, { isAnonymous: true }));
}

/**
 * @param {Schemas["LoginRequest"]} credentials
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function logInUser(apiClient, credentials) {
  return getSession(await apiClient.post("/auth/login", credentials, { isAnonymous: true }));
}

/** @returns {Promise<Schemas["SessionResponse"]>} */
export async function refreshSession(apiClient, refreshToken) {
  return getSession(await apiClient.post("/auth/refresh", { refreshToken }, { isAnonymous: true }));
}

/** Takes `refreshToken` as an argument, because the device erases its tokens without waiting for this request. */
export async function revokeSession(apiClient, refreshToken) {
  const { accessToken } = await refreshSession(apiClient, refreshToken);
  const headers = { Authorization: `Bearer ${accessToken}` };
  await apiClient.post("/auth/logout", undefined, { isAnonymous: true, headers });
}

/** Succeeds whether or not an owner has `email`. */
export async function requestResetCode(apiClient, email) {
  await apiClient.post("/auth/password-reset", { email }, { isAnonymous: true });
}

/**
 * @param {Schemas["PasswordResetConfirmation"]} confirmation Holds a reset code or an invitation code.
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function redeemCode(apiClient, confirmation) {
  return getSession(await apiClient.post("/auth/password-reset/confirm", confirmation, { isAnonymous: true }));
}

/**
 * @param {Schemas["PasswordChangeRequest"]} passwords
 * @returns {Promise<Schemas["SessionResponse"]>} The user's only remaining session.
 */
export async function requestPasswordChange(apiClient, passwords) {
  return getSession(await apiClient.post("/auth/password", passwords));
}

export async function requestAccountDeletion(apiClient, password) {
  const response = await apiClient.post("/auth/account-deletion", { password });
  // The caller erases the device's mutation queue on success.
  if (response.status !== 204) {
    throw createUnexpectedResponseError(response);
  }
}
