import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { confirmAction } from "../overlays/dialog";

export function confirmDiscard() {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/** Asks before the back button, the back swipe or the hardware back key removes the screen. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
