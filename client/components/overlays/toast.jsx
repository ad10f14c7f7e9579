import { Toast } from "@gluestack-ui/themed";
import { useFocusEffect } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { describeError } from "@/domain/errorMessages";

import { Icon } from "../Icon";
import { MotionView } from "../MotionView";
import { Text } from "../Text";
import { useHasOverlay } from "./useIsTopOverlay";

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 50;
// Clears either the tab bar or a footer with one button.
const BOTTOM_OFFSET = 88;
// Clears both.
const RAISED_BOTTOM_OFFSET = 156;

const useToastStore = create(() => ({ toast: null, bottomOffset: BOTTOM_OFFSET }));
const hideToast = () => useToastStore.setState({ toast: null });

/** Confirms that something has happened. */
export function showToast(message) {
  useToastStore.setState({ toast: { message, isError: false } });
}

/** Explains why something has not happened. */
export function showErrorToast(message) {
  useToastStore.setState({ toast: { message, isError: true } });
}

/** Runs an action outside a form, shows its outcome, and resolves to whether it succeeded. */
export async function runWithFeedback(action, successMessage) {
  try {
    await action();
  } catch (error) {
    showErrorToast(describeError(error));
    return false;
  }
  if (successMessage) {
    showToast(successMessage);
  }
  return true;
}

function raiseToasts() {
  useToastStore.setState({ bottomOffset: RAISED_BOTTOM_OFFSET });
  return () => useToastStore.setState({ bottomOffset: BOTTOM_OFFSET });
}

/** While its screen has the focus, keeps toasts clear of a footer above the tab bar. Renders nothing. */
export function ToastFooterOffset() {
  useFocusEffect(raiseToasts);
  return null;
}

export function ToastHost() {
  const { toast, bottomOffset } = useToastStore();
  const bottom = useSafeAreaInsets().bottom + bottomOffset + (Keyboard.isVisible() ? Keyboard.metrics().height : 0);
  const hasOverlay = useHasOverlay();

  useEffect(() => hideToast, []);
  // An earlier toast would cover the fields of a sheet that opens. An error stays, because nothing else reports it.
  useEffect(() => {
    if (hasOverlay && !useToastStore.getState().toast?.isError) {
      hideToast();
    }
  }, [hasOverlay]);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: "none" }}>
        <MotionView key={toast.message} animation="slideIn" style={{ maxWidth: "100%" }}>
          <Toast role="status">
            <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="accent" />
            <Text weight="medium" color="onInverse" className="shrink">
              {toast.message}
            </Text>
          </Toast>
        </MotionView>
      </View>
    )
  );
}
