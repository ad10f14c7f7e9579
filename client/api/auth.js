/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["RegisterRequest"]} registration
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function registerOwner(apiClient, registration) {
  return (await apiClient.post("/auth/register", registration, { isAnonymous: true })).data;
}

/**
 * @param {Schemas["LoginRequest"]} credentials
 * @returns {Promise<Schemas["SessionResponse"]>}
 */
export async function logInUser(apiClient, credentials) {
  return (await apiClient.post("/auth/login", credentials, { isAnonymous: true })).data;
}

/** @returns {Promise<Schemas["SessionResponse"]>} */
export async function refreshSession(apiClient, refreshToken) {
  return (await apiClient.post("/auth/refresh", { refreshToken }, { isAnonymous: true })).data;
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
  return (await apiClient.post("/auth/password-reset/confirm", confirmation, { isAnonymous: true })).data;
}

/**
 * @param {Schemas["PasswordChangeRequest"]} passwords
 * @returns {Promise<Schemas["SessionResponse"]>} The user's only remaining session.
 */
export async function requestPasswordChange(apiClient, passwords) {
  return (await apiClient.post("/auth/password", passwords)).data;
}

export async function requestAccountDeletion(apiClient, password) {
  await apiClient.post("/auth/account-deletion", { password });
}
