import { createFakeServer } from "@/test/fakeServer";

import { logInUser, redeemCode, registerOwner, requestAccountDeletion, requestPasswordChange } from "./auth";
import { createApiClient } from "./client";
import { fetchConfig } from "./config";
import { fetchDashboard } from "./dashboard";
import { fetchNumbering } from "./documents";
import { fetchMarketRates } from "./marketRates";
import { fetchPushAllocation, fetchTips } from "./pushes";
import { postReceipt } from "./subscriptions";

test.each([
  ["POST /auth/register", registerOwner],
  ["POST /auth/login", logInUser],
  ["POST /auth/password-reset/confirm", redeemCode],
  ["POST /auth/password", requestPasswordChange],
  ["POST /auth/account-deletion", requestAccountDeletion],
  ["POST /subscription/receipts", postReceipt],
  ["GET /config", fetchConfig],
  ["GET /dashboard", fetchDashboard],
  ["GET /documents/numbering", fetchNumbering],
  ["GET /market-rates", fetchMarketRates],
  ["GET /pushes", fetchPushAllocation],
  ["GET /tips", fetchTips],
])("%s rejects a captive portal's JSON", async (route, sendRequest) => {
  const server = createFakeServer();
  server.setHandler(route, () => ({ data: { captive: true } }));
  const apiClient = createApiClient({ baseUrl: "http://localhost", tokenStorage: { readTokens: async () => null } });
  apiClient.defaults.adapter = server.handleAxiosRequest;

  await expect(sendRequest(apiClient)).rejects.toMatchObject({ code: "unexpected_response", status: null });
});
