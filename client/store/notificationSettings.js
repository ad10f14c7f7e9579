import { useCallback, useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { useAdapters } from "@/adapters/AdaptersContext";

import { useIsOwner, useUser } from "./sessionStore";
import { userValues, useUserValue } from "./storedValues";

const VALUE_NAMES_BY_KIND = { reminder: "areRemindersEnabled", tip: "areTipsEnabled" };
const PROMPT_VALUE_NAME = "isPermissionPromptAnswered";

const usePermissionStore = create(() => ({ permission: null }));

const dismissPrompt = () => userValues.setValue(PROMPT_VALUE_NAME, true);

async function requestPermission(push) {
  // After a first refusal, Android still reports "undetermined".
  await dismissPrompt();
  usePermissionStore.setState({ permission: await push.requestPermission() });
}

/** Follows the system's permission, which the user can change while the app is in the background. Mounted once. */
export function usePushPermissionRefresh() {
  const { push } = useAdapters();

  useEffect(() => {
    const refreshPermission = async () => usePermissionStore.setState({ permission: await push.getPermission() });
    const subscription = AppState.addEventListener("change", refreshPermission);
    refreshPermission();
    return () => subscription.remove();
  }, [push]);
}

/** A kind of push is on if the system allows notifications and the user has not switched it off. */
export function useNotificationSettings() {
  const { push } = useAdapters();
  const permission = usePermissionStore((state) => state.permission);
  const areRemindersEnabled = useUserValue(VALUE_NAMES_BY_KIND.reminder) ?? true;
  const areTipsEnabled = useUserValue(VALUE_NAMES_BY_KIND.tip) ?? true;
  const isOwner = useIsOwner();

  /**
   * Enabling also asks for the system's permission, unless the user has already answered.
   *
   * @param {"reminder" | "tip"} kind
   */
  async function setPushEnabled(kind, isEnabled) {
    await userValues.setValue(VALUE_NAMES_BY_KIND[kind], isEnabled);
    if (isEnabled && permission === "undetermined") {
      await requestPermission(push);
    }
  }

  return {
    /** @type {"granted" | "denied" | "undetermined" | null} Null until it has been read. */
    permission,
    areRemindersOn: permission === "granted" && areRemindersEnabled,
    areTipsOn: permission === "granted" && areTipsEnabled && isOwner,
    setPushEnabled,
  };
}

/** The app offers notifications of its own accord only once per sign-in. */
export function usePermissionPrompt() {
  const { push } = useAdapters();
  const isUndetermined = usePermissionStore((state) => state.permission === "undetermined");
  const isAnswered = useUserValue(PROMPT_VALUE_NAME);
  const isSignedIn = useUser() !== null;
  const acceptPrompt = useCallback(() => requestPermission(push), [push]);

  return { isPromptDue: isSignedIn && isUndetermined && !isAnswered, acceptPrompt, dismissPrompt };
}

export function useNotificationSummary() {
  const { areRemindersOn, areTipsOn } = useNotificationSettings();
  return areRemindersOn || areTipsOn ? "On" : "Off";
}
