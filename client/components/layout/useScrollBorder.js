import { useState } from "react";

import { useColors } from "../theme/useColors";

/** Returns scroll view props that draw a top border while the content is scrolled. They also call `onScroll`. */
export function useScrollBorder(onScroll) {
  const [isScrolled, setIsScrolled] = useState(false);
  const colors = useColors();

  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : "transparent" },
    scrollEventThrottle: 16,
    onScroll(event) {
      setIsScrolled(event.nativeEvent.contentOffset.y > 0);
      onScroll?.(event);
    },
  };
}
