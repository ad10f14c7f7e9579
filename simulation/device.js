import { createApiClient } from "@/api/client";
import { createSyncEngine } from "@/sync/engine";

import { createFaultyNetwork } from "./network";
import { createFaultyStorage } from "./storage";

/** A phone that runs the app's real API client and sync engine on faulty storage, network and clock. */
export function createDevice({ name, session, baseUrl, random, log, onExchange }) {
  const writeLog = (message) => log.push(`${name}: ${message}`);
  const device = {
    name,
    user: session.user,
    tokens: session,
    storage: createFaultyStorage(),
    network: createFaultyNetwork({ random, writeLog, onExchange }),
    clockErrorMs: 0,
    hasSessionExpired: false,
    /** The mutations that the app reported as saved, in order. */
    savedMutations: [],
    /** The rejected mutations that the user has seen and then discarded or replaced, by id. */
    resolvedMutations: new Map(),
    apiClient: null,
    engine: null,
    /** What the screens show. */
    state: null,
    writeLog,
    startApp,
  };

  /** Replaces the running app. Only storage and tokens survive. */
  function startApp() {
    device.storage.crashAfterWrites(Infinity);
    device.network.dropDelayedResponses();
    device.apiClient = createApiClient({
      baseUrl,
      tokenStorage: {
        readTokens: async () => device.tokens,
        writeTokens: async (tokens) => Object.assign(device, { tokens }),
      },
      onSessionExpired: () => Object.assign(device, { hasSessionExpired: true }),
    });
    device.apiClient.defaults.adapter = device.network.handleAxiosRequest;
    device.engine = createSyncEngine({
      apiClient: device.apiClient,
      storage: device.storage,
      userId: device.user.id,
      createId: random.createId,
      getDeviceTime: () => Date.now() + device.clockErrorMs,
      onChange: (state) => Object.assign(device, { state }),
    });
    return device.engine.loadStoredState();
  }

  return device;
}
