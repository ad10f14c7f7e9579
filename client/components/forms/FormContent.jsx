import { useRef } from "react";

import { ScrollContent } from "../layout/ScrollContent";
import { measureFocusedInput } from "./measureFocusedInput";

// Leaves room for the field's error message.
const INPUT_MARGIN = 32;

/** Scrolling content that brings the focused input back into view once the keyboard has shortened it. */
export function FormContent({ children }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    measureFocusedInput(scrollViewRef.current, ({ bottom }) => {
      const minScrollOffset = bottom + INPUT_MARGIN - viewportHeight;
      if (minScrollOffset > scrollOffsetRef.current) {
        scrollViewRef.current.scrollTo({ y: minScrollOffset });
      }
    });
  }

  function recordScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollContent ref={scrollViewRef} onLayout={revealFocusedInput} onScroll={recordScrollOffset}>
      {children}
    </ScrollContent>
  );
}
