import { create as createAxios, isAxiosError } from "axios";
import isEqual from "lodash/isEqual";

import { refreshSession } from "./auth";
import { convertAxiosError, createUnexpectedResponseError, isJsonResponse } from "./errors";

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
  let lastRefresh = null;

  const readAccessToken = async () => (await tokenStorage.readTokens())?.accessToken;

  async function addAccessToken(config) {
    config.accessToken = config.isAnonymous ? undefined : await readAccessToken();
    if (config.accessToken) {
      config.headers.Authorization = `Bearer ${config.accessToken}`;
    }
    return config;
  }

  async function refreshTokens(expiredToken) {
    // The user may sign out, and another may sign in, before a response arrives.
    const isSameSession = async () => (await readAccessToken()) === expiredToken;
    const tokens = await tokenStorage.readTokens();
    if (tokens?.accessToken !== expiredToken) {
      return;
    }
    try {
      const { accessToken, refreshToken } = await refreshSession(apiClient, tokens?.refreshToken ?? "");
      if (await isSameSession()) {
        await tokenStorage.writeTokens({ accessToken, refreshToken });
        lastRefresh = { expiredToken, accessToken };
      }
    } catch (error) {
      // The caller would take the status of a refused refresh for the answer to its own request.
      if (!error.status) {
        throw error;
      }
      if (error.status === 401 && (await isSameSession())) {
        onSessionExpired();
      }
    }
  }

  /** Resolves to whether the stored access token is now the successor of `expiredToken`, and not another user's. */
  async function renewAccessToken(expiredToken) {
    pendingRefresh ??= refreshTokens(expiredToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return isEqual(lastRefresh, { expiredToken, accessToken: await readAccessToken() });
  }

  async function handleFailure(error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    const isTokenRefused = apiError.status === 401 && !error.config.isAnonymous && !error.config.isRetry;
    if (isTokenRefused && (await renewAccessToken(error.config.accessToken))) {
      return apiClient.request({ ...error.config, isRetry: true });
    }
    throw apiError;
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
  throw createUnexpectedResponseError(response);
}
