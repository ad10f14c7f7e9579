import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

/** Drives Modalize's imperative `open` and `close` from `isVisible`. `onHidden` follows the closing animation. */
export function useModalizeVisibility({ isVisible, onClose, onHidden }) {
  const modalRef = useRef(null);
  const isClosingRef = useRef(false);

  // Modalize keeps the callbacks of the render in which it opened or started to close.
  const latestPropsRef = useRef(null);
  useEffect(() => {
    latestPropsRef.current = { isVisible, onClose };
  });

  useEffect(() => {
    // Modalize treats an interrupted closing animation as finished, so `handleClosed` applies `isVisible` afterwards.
    if (isClosingRef.current) {
      return;
    }
    Keyboard.dismiss();
    if (isVisible) {
      modalRef.current.open();
    } else {
      modalRef.current.close();
    }
  }, [isVisible]);

  /** Returns true, which tells Android that the back key has been handled. */
  function requestClose() {
    if (latestPropsRef.current.isVisible) {
      latestPropsRef.current.onClose();
    }
    return true;
  }

  function handleCloseStart() {
    isClosingRef.current = true;
    requestClose();
  }

  function handleClosed() {
    isClosingRef.current = false;
    if (latestPropsRef.current.isVisible) {
      requestAnimationFrame(() => modalRef.current?.open());
    } else {
      onHidden();
    }
  }

  return { modalRef, requestClose, handleCloseStart, handleClosed };
}
