import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

const MIN_COLUMN_WIDTH = 120;

/** Short fields or buttons side by side. They wrap when large text leaves them too little room. */
export function Columns({ children }) {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children).map((child) => (
        <View key={child.key} className="flex-1" style={{ minWidth }}>
          {child}
        </View>
      ))}
    </View>
  );
}
