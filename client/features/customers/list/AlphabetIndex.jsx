import clamp from "lodash/clamp";
import { useRef, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";

export const INDEX_LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ#"];
export const INDEX_WIDTH = 28;

/** One draggable control along the list's edge. Screen readers step through it as an adjustable value. */
export function AlphabetIndex({ onSelect }) {
  const heightRef = useRef(1);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  function selectIndex(index) {
    const nextIndex = clamp(index, 0, INDEX_LETTERS.length - 1);
    if (nextIndex !== selectedIndex || !isDragging) {
      setSelectedIndex(nextIndex);
      onSelect(INDEX_LETTERS[nextIndex]);
    }
  }

  function handleTouch({ nativeEvent }) {
    selectIndex(Math.floor((nativeEvent.locationY / heightRef.current) * INDEX_LETTERS.length));
    setIsDragging(true);
  }

  return (
    <View className="absolute inset-y-2 right-0 justify-center" style={{ width: INDEX_WIDTH }}>
      <View
        accessible
        // iOS derives the adjustable trait from this value, but not from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={INDEX_LETTERS.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={INDEX_LETTERS[selectedIndex]}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        className="max-h-[486px] flex-1 select-none"
      >
        {INDEX_LETTERS.map((letter) => (
          // Letters take no touches, so that `locationY` is relative to the whole control.
          <View key={letter} className="flex-1 items-center justify-center" style={{ pointerEvents: "none" }}>
            <Text variant="micro" weight="semibold" color="accentText" allowFontScaling={false}>
              {letter}
            </Text>
          </View>
        ))}
      </View>
      {isDragging && (
        <View aria-hidden className="absolute right-14 h-16 w-16 items-center justify-center rounded-card bg-accent">
          <Text variant="display" color="onAccent" allowFontScaling={false}>
            {INDEX_LETTERS[selectedIndex]}
          </Text>
        </View>
      )}
    </View>
  );
}
