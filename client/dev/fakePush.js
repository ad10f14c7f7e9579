import { isPast } from "date-fns";

/**
 * The push adapter, in memory. It records its calls and shows nothing.
 *
 * @param {{ permission?: "granted" | "denied" | "undetermined" }} [options]
 */
export function createFakePush({ permission: initialPermission = "undetermined" } = {}) {
  const calls = [];
  const notificationsById = new Map();
  const openListeners = new Set();
  let permission = initialPermission;
  let promptResult = "granted";

  return {
    getPermission: async () => permission,

    async requestPermission() {
      calls.push({ method: "requestPermission" });
      if (permission === "undetermined") {
        permission = promptResult;
      }
      return permission;
    },

    async scheduleLocal(at, text, { id = `notification-${calls.length}`, title, url } = {}) {
      if (isPast(at)) {
        return null;
      }
      const notification = { id, at: new Date(at).toISOString(), text, title, url };
      calls.push({ method: "scheduleLocal", ...notification });
      notificationsById.set(id, notification);
      return id;
    },

    async cancel(id) {
      calls.push({ method: "cancel", id });
      notificationsById.delete(id);
    },

    listScheduledIds: async () => [...notificationsById.keys()],

    async dismissDelivered() {
      calls.push({ method: "dismissDelivered" });
    },

    onOpen(listener) {
      openListeners.add(listener);
      return () => {
        openListeners.delete(listener);
      };
    },

    // The members below are not part of the adapter interface.
    calls,

    listScheduled: () => [...notificationsById.values()],

    setPermission(status) {
      permission = status;
    },

    /** Sets what the user answers to `requestPermission` while the permission is "undetermined". */
    setPromptResult(status) {
      promptResult = status;
    },

    simulateTap(url) {
      openListeners.forEach((listener) => listener(url));
    },
  };
}
