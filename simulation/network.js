import { AxiosError, getAdapter } from "axios";
import { setImmediate } from "node:timers/promises";

const sendHttpRequest = getAdapter("http");
const CURSOR_OF_ANOTHER_EPOCH = `${"0".repeat(32)}.1`;
const FOREIGN_RESPONSES = [
  { status: 200, headers: { "content-type": "text/html" }, data: "<h1>Wi-Fi login</h1>" },
  { status: 200, headers: { "content-type": "application/json" }, data: '{"captive":true}' },
  { status: 403, headers: { "content-type": "text/html" }, data: "<h1>Blocked</h1>" },
  { status: 502, headers: { "content-type": "text/html" }, data: "<h1>Bad gateway</h1>" },
];

/** One device's unreliable connection, as an axios adapter. `onExchange` receives each request that the server answers. */
export function createFaultyNetwork({ random, writeLog, onExchange }) {
  const delayedRequests = [];
  const delayedResponses = [];
  const openRequests = new Set();

  const network = {
    isOnline: true,
    hasFaults: false,
    handleAxiosRequest,
    waitUntilIdle,
    deliverDelayedResponses: () => delayedResponses.splice(0).forEach((deliverResponse) => deliverResponse()),
    dropDelayedResponses: () => delayedResponses.splice(0),
    async deliverDelayedRequests() {
      for (const config of delayedRequests.splice(0)) {
        await deliverRequest(config);
      }
    },
  };

  async function deliverRequest(config) {
    const request = sendHttpRequest({ ...config, validateStatus: null, timeout: 0, proxy: false });
    openRequests.add(request);
    const response = await request.finally(() => openRequests.delete(request));
    const method = config.method.toUpperCase();
    writeLog(`  ${method} ${config.url} -> ${response.status}`);
    onExchange({
      method,
      url: config.url,
      mutationId: config.headers["Idempotency-Key"],
      payload: JSON.parse(config.data ?? "null"),
      status: response.status,
      body: JSON.parse(response.data || "null"),
    });
    return response;
  }

  function loseRequest(config) {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }

  async function loseResponse(config) {
    await deliverRequest(config);
    return loseRequest(config);
  }

  /** The device times out and sends the request again, so this copy arrives as a late duplicate. */
  function delayRequest(config) {
    delayedRequests.push(config);
    throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT, config);
  }

  async function delayResponse(config) {
    const response = await deliverRequest(config);
    await new Promise((resolve) => delayedResponses.push(resolve));
    return response;
  }

  const interceptRequest = () => random.pickItem(FOREIGN_RESPONSES);
  const overrideParams = (config, params) => deliverRequest({ ...config, params: { ...config.params, ...params } });
  const shortenPage = (config) => overrideParams(config, { pageSize: random.pickInteger(1, 4) });
  const invalidateCursor = (config) => overrideParams(config, { cursor: CURSOR_OF_ANOTHER_EPOCH, pageSize: 4 });

  const weightedBehaviors = [
    [deliverRequest, 32],
    [loseRequest, 1],
    [loseResponse, 5],
    [delayRequest, 3],
    [delayResponse, 4],
    [interceptRequest, 2],
  ];
  const weightedPullBehaviors = [...weightedBehaviors, [shortenPage, 12], [invalidateCursor, 1]];

  function pickBehavior({ url }) {
    if (!network.isOnline) {
      return loseRequest;
    }
    const behaviors = url === "/changes" ? weightedPullBehaviors : weightedBehaviors;
    return network.hasFaults ? random.pickWeightedItem(behaviors) : deliverRequest;
  }

  async function handleAxiosRequest(config) {
    const runBehavior = pickBehavior(config);
    if (runBehavior !== deliverRequest) {
      writeLog(`  ${runBehavior.name} ${config.url}`);
    }
    const response = { ...(await runBehavior(config)), config };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(`status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  /** Storage answers in microtasks, so a device without an open request has run as far as it can. */
  async function waitUntilIdle() {
    do {
      await Promise.all(openRequests);
      await setImmediate();
    } while (openRequests.size > 0);
  }

  return network;
}
