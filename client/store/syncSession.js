import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";

import { getChangeSocketUrl } from "@/api/changes";
import { createChangeSocket } from "@/sync/changeSocket";
import { createSyncEngine } from "@/sync/engine";
import { createSyncScheduler } from "@/sync/scheduler";

import { useSyncStore } from "./syncStore";

/** Connects one user's sync engine to the store, the network state and the app's foreground state. */
export function startSyncSession({ apiClient, adapters, userId }) {
  const { storage, tokenStorage, connectivity } = adapters;
  const updateStore = (state) => useSyncStore.setState(state);
  const engine = createSyncEngine({ apiClient, storage, userId, createId: randomUUID, onChange: updateStore });
  let syncBarrier = Promise.resolve();
  const { requestSync, stopScheduler } = createSyncScheduler({
    syncRecords: () => syncBarrier.then(engine.syncRecords),
    onStatusChange: updateStore,
  });
  const { openSocket, closeSocket } = createChangeSocket({
    url: getChangeSocketUrl(apiClient),
    // The keychain is unreadable while the phone is locked. The server then closes the socket, which reconnects.
    readAccessToken: async () => (await tokenStorage.readTokens().catch(() => null))?.accessToken,
    onChange: requestSync,
  });

  function resumeSync() {
    requestSync();
    openSocket();
  }

  const unsubscribeFromConnectivity = connectivity.subscribe((isConnected) => {
    const hasReconnected = isConnected && !useSyncStore.getState().isConnected;
    updateStore({ isConnected });
    if (hasReconnected) {
      resumeSync();
    }
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      resumeSync();
    } else if (appState === "background") {
      closeSocket();
    }
  });
  resumeSync();

  /** No sync starts until `task` has settled. Mutations are still queued meanwhile. */
  function runWithSyncPaused(task) {
    const result = task();
    syncBarrier = Promise.allSettled([result]);
    return result;
  }

  async function stopSession() {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    closeSocket();
    stopScheduler();
    // A run that still waits at the barrier would otherwise write to storage after this function has returned.
    await syncBarrier;
    await engine.stopRequests();
  }

  return { engine, requestSync, resumeSync, runWithSyncPaused, stopSession };
}
