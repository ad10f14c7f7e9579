import { useIsFocused } from "expo-router";
import { Activity, useEffect, useState } from "react";
import { View } from "react-native";

import { useFrozenValue } from "@/store/useFrozenValue";

/**
 * Pauses `children`, with their state, while a covered screen has no size. FlashList would otherwise measure each row
 * as 0 high and render ever more rows to fill its window. Refs to `children` are null meanwhile.
 */
export function LayoutGate({ children }) {
  const isFocused = useIsFocused();
  const [hasSize, setHasSize] = useState(isFocused);
  const [isPaused, setIsPaused] = useState(false);
  // The render that covers the screen comes before the layout event. A paused FlashList throws on shorter data.
  const displayedChildren = useFrozenValue(children, !isFocused || isPaused);

  return (
    <>
      {/* It precedes `children`, so that its layout event does too. */}
      <View className="absolute inset-x-0" onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)} />
      <Activity mode={isFocused || hasSize ? "visible" : "hidden"}>
        {displayedChildren}
        <PauseObserver onPauseChange={setIsPaused} />
      </Activity>
    </>
  );
}

/** A hidden `Activity` cleans up its effects. This one runs again after those of the siblings before it. */
function PauseObserver({ onPauseChange }) {
  useEffect(() => {
    onPauseChange(false);
    return () => onPauseChange(true);
  }, [onPauseChange]);
  return null;
}
