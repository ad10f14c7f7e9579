import { useState } from "react";

const HEADING_HIDDEN_OFFSET = 40;

/** Returns `title` as `headerTitle` once the heading at the top of the content has scrolled out of view. */
export function useScrolledTitle(title) {
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  return {
    headerTitle: isHeadingHidden ? title : undefined,
    handleScroll: ({ nativeEvent }) => setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_HIDDEN_OFFSET),
  };
}
