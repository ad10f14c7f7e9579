import { fetchConfig } from "@/api/config";

import { useToday } from "./clock";
import { useUser } from "./sessionStore";
import { useUserValue } from "./storedValues";
import { useServerResource } from "./useServerResource";

const RESOURCE_NAME = "config";

/** Keeps the cached config current. Mounted once. */
export function useAppConfigRefresh() {
  useServerResource(RESOURCE_NAME, fetchConfig, { refreshKey: useToday(), isEnabled: useUser() !== null });
}

/** @returns {import("@/api/schema").components["schemas"]["AppConfig"] | undefined} */
export function useAppConfig() {
  return useUserValue(RESOURCE_NAME)?.data;
}
