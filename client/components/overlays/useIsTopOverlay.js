import without from "lodash/without";
import { useEffect, useId } from "react";
import { create } from "zustand";

const useOverlayStore = create(() => ({ overlayIds: [] }));

/** True for the visible sheet or dialog that opened last. */
export function useIsTopOverlay(isVisible) {
  const overlayId = useId();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () => useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: without(overlayIds, overlayId) }));
  }, [isVisible, overlayId]);

  return useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === overlayId);
}

export function useHasOverlay() {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
