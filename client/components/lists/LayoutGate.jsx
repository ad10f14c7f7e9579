import { useIsFocused } from "expo-router";
import { Activity, useState } from "react";
import { View } from "react-native";

import { useValueWhileFocused } from "@/store/navigatorState";

/**
 * Pauses `children`, with their state, while a covered screen has no size. FlashList would otherwise measure each row
 * as 0 high and render ever more rows to fill its window. Refs to `children` are null meanwhile.
 */
export function LayoutGate({ children }) {
  const isFocused = useIsFocused();
  const [hasSize, setHasSize] = useState(isFocused);
  // The render that covers the screen comes before the layout event.
  const displayedChildren = useValueWhileFocused(children);

  return (
    <>
      {/* It precedes `children`, so that its layout event does too. */}
      <View className="absolute inset-x-0" onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)} />
      <Activity mode={isFocused || hasSize ? "visible" : "hidden"}>{displayedChildren}</Activity>
    </>
  );
}
