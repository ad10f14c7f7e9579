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
