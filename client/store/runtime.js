import { createContext, useContext } from "react";

import { requestAccountDeletion, requestPasswordChange, revokeSession } from "@/api/auth";
import { createApiClient } from "@/api/client";
import { buildStorageKey } from "@/sync/storageKeys";
import { createMutex } from "@/utils/mutex";

import { deleteDeviceEvents } from "./deviceEvents";
import { useSessionStore } from "./sessionStore";
import { deviceValues, userValues } from "./storedValues";
import { startSyncSession } from "./syncSession";
import { useSyncStore } from "./syncStore";

export const USER_STORAGE_KEY = buildStorageKey("user");

/** Owns the API client and the signed-in user's sync session for the life of the app. */
export function createRuntime({ adapters, apiUrl }) {
  const { storage, tokenStorage } = adapters;
  const apiClient = createApiClient({ baseUrl: apiUrl, tokenStorage, onSessionExpired: expireSession });
  const runExclusive = createMutex();
  let syncSession = null;
  let passwordChangeCount = 0;

  async function restoreSession() {
    await deviceValues.loadValues(storage, buildStorageKey("values"));
    const user = JSON.parse(await storage.getItem(USER_STORAGE_KEY));
    if (user) {
      await openSession(user);
    } else {
      // The iOS keychain outlasts a reinstall. Tokens without a user are never sent, so a failure can wait.
      await tokenStorage.clearTokens().catch(() => {});
    }
    useSessionStore.setState({ isRestored: true });
  }

  /** @param {import("@/api/schema").components["schemas"]["SessionResponse"]} session */
  async function startSession({ accessToken, refreshToken, user }) {
    await tokenStorage.writeTokens({ accessToken, refreshToken });
    await storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    await openSession(user);
  }

  async function openSession(user) {
    await userValues.loadValues(storage, buildStorageKey(user.id, "values"));
    syncSession = startSyncSession({ apiClient, adapters, userId: user.id });
    useSessionStore.setState({ user, hasExpired: false });
  }

  /** An expired session keeps its mutation queue and device calendar events for that user's next sign-in. */
  async function closeSession({ hasExpired }) {
    if (!syncSession) {
      return;
    }
    const { engine, stopSession } = syncSession;
    const { user } = useSessionStore.getState();
    syncSession = null;
    useSessionStore.setState({ user: null, hasExpired });
    await stopSession();
    try {
      await engine.eraseCache();
      await userValues.eraseValues();
      if (!hasExpired) {
        await engine.eraseQueue();
        // A revoked calendar permission must not prevent the sign-out.
        await deleteDeviceEvents(adapters.deviceCalendar, user.id).catch(() => {});
      }
    } finally {
      useSyncStore.setState(useSyncStore.getInitialState());
      await Promise.all([storage.removeItem(USER_STORAGE_KEY), tokenStorage.clearTokens()]);
    }
  }

  function expireSession() {
    const changeCountAtExpiry = passwordChangeCount;
    // A request that overlaps a password change is refused for tokens that the change replaces.
    runExclusive(() => passwordChangeCount === changeCountAtExpiry && closeSession({ hasExpired: true }));
  }

  /** The server ends the old session before it responds with the new one. */
  async function changePassword(passwords) {
    await syncSession.runWithSyncPaused(async () => {
      const { accessToken, refreshToken } = await requestPasswordChange(apiClient, passwords);
      await tokenStorage.writeTokens({ accessToken, refreshToken });
      passwordChangeCount += 1;
    });
    syncSession.resumeSync();
  }

  async function deleteAccount(password) {
    await syncSession.runWithSyncPaused(() => requestAccountDeletion(apiClient, password));
    await closeSession({ hasExpired: false });
  }

  async function endSession() {
    const tokens = await tokenStorage.readTokens();
    await closeSession({ hasExpired: false });
    // Offline, the session is left to expire on the server. Its tokens no longer exist on the device.
    revokeSession(apiClient, tokens?.refreshToken).catch(() => {});
  }

  function bindRecordAction(name) {
    return async (...parameters) => {
      const { engine, requestSync } = syncSession;
      const result = await engine[name](...parameters);
      requestSync();
      return result;
    };
  }

  return {
    apiClient,
    restoreSession: () => runExclusive(restoreSession),
    startSession: (session) => runExclusive(() => startSession(session)),
    endSession: () => runExclusive(endSession),
    changePassword: (passwords) => runExclusive(() => changePassword(passwords)),
    deleteAccount: (password) => runExclusive(() => deleteAccount(password)),
    stopSync: () => runExclusive(() => syncSession?.stopSession()),
    /** Resolves to whether it succeeded. Await it after a direct API write, whose result arrives by the change feed. */
    requestSync: async () => (await syncSession?.requestSync()) ?? false,
    // See `sync/recordActions.js`.
    createRecord: bindRecordAction("createRecord"),
    updateRecord: bindRecordAction("updateRecord"),
    deleteRecord: bindRecordAction("deleteRecord"),
    runAction: bindRecordAction("runAction"),
    runActions: bindRecordAction("runActions"),
    retryMutation: bindRecordAction("retryMutation"),
    discardMutation: bindRecordAction("discardMutation"),
  };
}

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<typeof createRuntime>} */
export function useRuntime() {
  return useContext(RuntimeContext);
}
