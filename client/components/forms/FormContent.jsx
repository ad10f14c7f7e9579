import { useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

import { ScrollContent } from "../layout/ScrollContent";

// Leaves room for the field's error message.
const INPUT_MARGIN = 32;

/** Scrolling content that brings the focused input back into view once the keyboard has shortened it. */
export function FormContent({ children }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current.getNativeScrollRef();
      if (!input || !viewport.contains(input)) {
        return;
      }
      const hiddenHeight =
        input.getBoundingClientRect().bottom + INPUT_MARGIN - viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollViewRef.current.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
      }
    });
    return () => subscription.remove();
  }, []);

  function recordScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollContent ref={scrollViewRef} onScroll={recordScrollOffset} scrollEventThrottle={16}>
      {children}
    </ScrollContent>
  );
}
