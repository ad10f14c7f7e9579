import { AxiosError } from "axios";

import { buildErrorResponse, createFakeServer, UNAUTHENTICATED_RESPONSE } from "@/test/fakeServer";

import { getChangeSocketUrl } from "./changes";
import { createApiClient } from "./client";

const FRESH_TOKENS = { accessToken: "fresh", refreshToken: "refresh-2" };
const OTHER_USER_TOKENS = { accessToken: "other-user", refreshToken: "other-refresh" };
const HTML_HEADERS = { "content-type": "text/html" };

function createClientWithExpiredToken() {
  let tokens = { accessToken: "expired", refreshToken: "refresh-1" };
  const tokenStorage = {
    readTokens: async () => tokens,
    async writeTokens(nextTokens) {
      tokens = nextTokens;
    },
  };
  const server = createFakeServer();
  server.setHandler("POST /auth/refresh", () => ({ data: FRESH_TOKENS }));
  server.setHandler("GET /tips", ({ headers }) =>
    headers.Authorization === "Bearer fresh" ? { data: ["tip"] } : UNAUTHENTICATED_RESPONSE,
  );
  const onSessionExpired = jest.fn();
  const apiClient = createApiClient({ baseUrl: "https://localhost/api", tokenStorage, onSessionExpired });
  apiClient.defaults.adapter = server.handleAxiosRequest;
  return { apiClient, server, tokenStorage, onSessionExpired };
}

describe("an expired access token", () => {
  test("is refreshed, stored and used to repeat the request", async () => {
    const { apiClient, tokenStorage } = createClientWithExpiredToken();

    expect((await apiClient.get("/tips")).data).toEqual(["tip"]);
    expect(await tokenStorage.readTokens()).toEqual({ accessToken: "fresh", refreshToken: "refresh-2" });
  });

  test("is refreshed once for concurrent requests", async () => {
    const { apiClient, server } = createClientWithExpiredToken();

    await Promise.all([apiClient.get("/tips"), apiClient.get("/tips"), apiClient.get("/tips")]);

    expect(server.listRequestBodies("POST /auth/refresh")).toEqual([{ refreshToken: "refresh-1" }]);
  });

  test("is not refreshed again for a 401 that arrives after the refresh", async () => {
    const { apiClient, server } = createClientWithExpiredToken();
    server.setHandler("GET /dashboard", async () => {
      server.setHandler("GET /dashboard", () => ({ data: { revenue: 0 } }));
      await apiClient.get("/tips");
      return UNAUTHENTICATED_RESPONSE;
    });

    expect((await apiClient.get("/dashboard")).data).toEqual({ revenue: 0 });
    expect(server.listRequestBodies("POST /auth/refresh")).toHaveLength(1);
  });

  test("repeats the request only once", async () => {
    const { apiClient, server } = createClientWithExpiredToken();
    server.setHandler("GET /tips", () => UNAUTHENTICATED_RESPONSE);

    await expect(apiClient.get("/tips")).rejects.toMatchObject({ status: 401 });
    expect(server.listRequestBodies("GET /tips")).toHaveLength(2);
  });

  test("is neither sent nor refreshed for an anonymous request", async () => {
    const { apiClient, server } = createClientWithExpiredToken();

    await expect(apiClient.get("/tips", { isAnonymous: true })).rejects.toMatchObject({ status: 401 });
    expect(server.requests.map(({ headers }) => headers.has("Authorization"))).toEqual([false]);
  });
});

describe("a failed refresh", () => {
  test("with status 401 ends the session", async () => {
    const { apiClient, server, onSessionExpired } = createClientWithExpiredToken();
    server.setHandler("POST /auth/refresh", () => UNAUTHENTICATED_RESPONSE);

    await expect(apiClient.get("/tips")).rejects.toMatchObject({ status: 401 });
    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  test("with a captive portal's JSON keeps the stored tokens", async () => {
    const { apiClient, server, tokenStorage } = createClientWithExpiredToken();
    server.setHandler("POST /auth/refresh", () => ({ data: { captive: true } }));

    await expect(apiClient.get("/tips")).rejects.toMatchObject({ code: "unexpected_response" });
    expect(await tokenStorage.readTokens()).toEqual({ accessToken: "expired", refreshToken: "refresh-1" });
  });

  test.each([
    ["a network error", () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)), null],
    ["a captive portal's 401", () => ({ status: 401, data: "<html>", headers: HTML_HEADERS }), null],
    ["status 422", () => buildErrorResponse(422, "invalid_input"), 401],
    ["status 500", () => buildErrorResponse(500, "internal_error"), 401],
  ])("with %s keeps the session and leaves the request retryable", async (description, handleRefresh, status) => {
    const { apiClient, server, onSessionExpired } = createClientWithExpiredToken();
    server.setHandler("POST /auth/refresh", handleRefresh);

    await expect(apiClient.get("/tips")).rejects.toMatchObject({ status });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

test.each([
  ["GET /tips", UNAUTHENTICATED_RESPONSE],
  ["POST /auth/refresh", { data: FRESH_TOKENS }],
  ["POST /auth/refresh", UNAUTHENTICATED_RESPONSE],
])("does not touch the session of a user who signs in during %s (case %#)", async (route, response) => {
  const { apiClient, server, tokenStorage, onSessionExpired } = createClientWithExpiredToken();
  server.setHandler(route, () => tokenStorage.writeTokens(OTHER_USER_TOKENS).then(() => response));

  await expect(apiClient.get("/tips")).rejects.toMatchObject({ status: 401 });

  expect(server.listRequestBodies("GET /tips")).toHaveLength(1);
  expect(await tokenStorage.readTokens()).toEqual(OTHER_USER_TOKENS);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test.each([
  [
    "the API's error",
    buildErrorResponse(422, "invalid_input", { name: "empty" }),
    { status: 422, fields: { name: "empty" } },
  ],
  ["a proxy's 413", { status: 413, data: "<html>", headers: HTML_HEADERS }, { status: 413, code: "payload_too_large" }],
  ["a captive portal's page", { data: "<html>", headers: HTML_HEADERS }, { status: null, code: "unexpected_response" }],
])("converts %s to an ApiError", async (description, response, expectedError) => {
  const { apiClient, server } = createClientWithExpiredToken();
  server.setHandler("GET /tips", () => response);

  await expect(apiClient.get("/tips")).rejects.toMatchObject({ name: "ApiError", ...expectedError });
});

describe("a download", () => {
  function downloadText(text, contentType, status = 200) {
    const { apiClient, server } = createClientWithExpiredToken();
    const data = Uint8Array.from(Buffer.from(text)).buffer;
    server.setHandler("GET /file", () => ({ status, data, headers: { "content-type": contentType } }));
    return apiClient.get("/file", { responseType: "arraybuffer" });
  }

  test("resolves to its bytes", async () => {
    expect((await downloadText("Name", "text/csv")).data.byteLength).toBe(4);
  });

  test("rejects a captive portal's page", async () => {
    await expect(downloadText("<html>", "text/html")).rejects.toMatchObject({ code: "unexpected_response" });
  });

  test("decodes the API's error", async () => {
    await expect(downloadText('{"code":"forbidden"}', "application/json", 403)).rejects.toMatchObject({
      code: "forbidden",
    });
  });
});

test("derives the WebSocket URL from the base URL", () => {
  expect(getChangeSocketUrl(createClientWithExpiredToken().apiClient)).toBe("wss://localhost/api/changes/websocket");
});
