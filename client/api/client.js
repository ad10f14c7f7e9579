import { create as createAxios, isAxiosError } from "axios";

import { refreshSession } from "./auth";
import { ApiError, convertAxiosError, isJsonResponse } from "./errors";

export const DEFAULT_TIMEOUT_MS = 15_000;

/** @typedef {import("axios").AxiosInstance} ApiClient */

/**
 * Requests carry the access token unless their config has `isAnonymous`, and reject with an `ApiError`.
 *
 * @returns {ApiClient}
 */
export function createApiClient({ baseUrl, tokenStorage, onSessionExpired }) {
  const apiClient = createAxios({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let pendingRefresh = null;

  async function addAccessToken(config) {
    const tokens = config.isAnonymous ? null : await tokenStorage.readTokens();
    if (tokens) {
      config.headers.Authorization = `Bearer ${tokens.accessToken}`;
    }
    return config;
  }

  async function refreshTokens() {
    const readRefreshToken = async () => (await tokenStorage.readTokens())?.refreshToken ?? "";
    const sentRefreshToken = await readRefreshToken();
    // The user may sign out, and another may sign in, before the response arrives.
    const isSameSession = async () => (await readRefreshToken()) === sentRefreshToken;
    try {
      const { accessToken, refreshToken } = await refreshSession(apiClient, sentRefreshToken);
      if (await isSameSession()) {
        await tokenStorage.writeTokens({ accessToken, refreshToken });
      }
    } catch (error) {
      if (error.status === 401 && (await isSameSession())) {
        onSessionExpired();
      }
      throw error;
    }
  }

  async function handleFailure(error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    if (apiError.status !== 401 || error.config.isAnonymous || error.config.isRetry) {
      throw apiError;
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return apiClient.request({ ...error.config, isRetry: true });
  }

  apiClient.interceptors.request.use(addAccessToken);
  apiClient.interceptors.response.use(rejectForeignResponse, handleFailure);
  return apiClient;
}

/** A Wi-Fi login page answers any request with status 200 and HTML. */
function rejectForeignResponse(response) {
  const isDownload = response.config.responseType === "arraybuffer";
  const isHtml = response.headers["content-type"]?.startsWith("text/html");
  if (response.status === 204 || (isDownload ? !isHtml : isJsonResponse(response))) {
    return response;
  }
  throw new ApiError({ code: "unexpected_response", message: `response to ${response.config.url} is not the API's` });
}
