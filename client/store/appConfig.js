import { fetchConfig } from "@/api/config";

import { useToday } from "./clock";
import { useSessionStore } from "./sessionStore";
import { deviceValues } from "./storedValues";
import { useCachedResource, useServerResource } from "./useServerResource";

const RESOURCE_NAME = "config";

/** Keeps the cached config current, also while signed out. Mounted once. */
export function useAppConfigRefresh() {
  const { isRestored, user } = useSessionStore();
  // A sign-in repeats a request that failed while signed out, when no reconnect is reported.
  const refreshKey = [useToday(), user?.id].join();
  useServerResource(RESOURCE_NAME, fetchConfig, { refreshKey, isEnabled: isRestored, valueStore: deviceValues });
}

/** @returns {import("@/api/schema").components["schemas"]["AppConfig"] | undefined} */
export function useAppConfig() {
  return useCachedResource(RESOURCE_NAME, deviceValues);
}
