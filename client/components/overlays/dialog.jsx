import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from "@gluestack-ui/themed";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { Button } from "../Button";
import { DoubleTapGuard } from "../DoubleTapGuard";
import { MotionView } from "../MotionView";
import { Text } from "../Text";
import { useIsTopOverlay } from "./useIsTopOverlay";

const MAX_LARGE_TITLE_LENGTH = 48;
const CONTENT_BOUNDS = { width: "100%", maxWidth: 380, maxHeight: "90%" };

const useDialogStore = create(() => ({ request: null }));

/**
 * Shows a dialog and resolves to whether the user confirmed.
 *
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} options
 */
export function confirmAction(options) {
  settleRequest(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}

function settleRequest(isConfirmed) {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

export function DialogHost() {
  const request = useDialogStore((state) => state.request);
  useIsTopOverlay(request !== null);
  useEffect(() => () => settleRequest(false), []);
  if (!request) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = request;

  return (
    <AlertDialog isOpen onClose={() => settleRequest(false)}>
      <MotionView animation="fadeIn" style={StyleSheet.absoluteFill}>
        <AlertDialogBackdrop accessible={false} importantForAccessibility="no" />
      </MotionView>
      <MotionView animation="slideIn" style={CONTENT_BOUNDS}>
        <AlertDialogContent role="alertdialog" aria-label={title}>
          <ScrollView alwaysBounceVertical={false}>
            <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? "figure" : "title"} weight="bold" role="heading">
              {title}
            </Text>
            {message && (
              <Text color="textSecondary" className="mt-2">
                {message}
              </Text>
            )}
          </ScrollView>
          <View className="mt-5 gap-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => settleRequest(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => settleRequest(false)} />
          </View>
        </AlertDialogContent>
      </MotionView>
      <DoubleTapGuard key={title} />
    </AlertDialog>
  );
}
