import { router } from "expo-router";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useIsNavigatorReady } from "@/store/navigatorState";
import { usePermissionPrompt } from "@/store/notificationSettings";
import { usePushAllocationRefresh } from "@/store/pushAllocation";
import { useUser } from "@/store/sessionStore";
import { useSyncStore } from "@/store/syncStore";

import { createPushReconciler } from "./pushReconciler";
import { usePlannedPushes } from "./usePlannedPushes";

/** Schedules the signed-in user's reminders and tips, and opens the one that is tapped. Mounted once. */
export function PushScheduler() {
  usePushAllocationRefresh();
  usePushReconciliation();
  usePushNavigation();
  usePromptAfterBooking();
  return null;
}

function usePushReconciliation() {
  const { push } = useAdapters();
  const [{ reconcilePushes, clearPushes }] = useState(() => createPushReconciler(push));
  const isSignedIn = useUser() !== null;
  const plannedPushes = usePlannedPushes();

  useEffect(() => {
    if (isSignedIn && plannedPushes) {
      // The next sync repeats a failed run.
      reconcilePushes(plannedPushes).catch(() => {});
    }
  }, [isSignedIn, plannedPushes, reconcilePushes]);

  useEffect(() => {
    if (!isSignedIn) {
      // The next start repeats a failed run.
      clearPushes().catch(() => {});
    }
  }, [clearPushes, isSignedIn]);
}

function usePushNavigation() {
  const { push } = useAdapters();
  const isNavigatorReady = useIsNavigatorReady();

  useEffect(() => (isNavigatorReady ? push.onOpen((url) => router.push(url)) : undefined), [isNavigatorReady, push]);
}

/** The appointment form has just named the reminder, so the system's prompt needs no introduction. */
function usePromptAfterBooking() {
  const { isPromptDue, acceptPrompt } = usePermissionPrompt();

  useEffect(() => {
    if (!isPromptDue) {
      return undefined;
    }
    // A subscription, because the mutation can leave the queue before the next render.
    const unsubscribe = useSyncStore.subscribe(({ mutations }) => {
      if (mutations.some(({ type, collection }) => type === "create" && collection === "appointments")) {
        unsubscribe();
        acceptPrompt();
      }
    });
    return unsubscribe;
  }, [acceptPrompt, isPromptDue]);
}
