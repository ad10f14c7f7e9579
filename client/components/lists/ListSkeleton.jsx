import range from "lodash/range";
import { View } from "react-native";

import { MotionView } from "../MotionView";
import { RowGroup } from "./RowGroup";

export function ListSkeleton({ rowCount = 6 }) {
  return (
    <MotionView animation="pulse" accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {range(rowCount).map((index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-3.5">
            <View className="h-10 w-10 rounded-full bg-surface-variant" />
            <View className="flex-1 gap-2">
              <View className={`h-3.5 rounded-full bg-surface-variant ${index % 2 ? "w-1/2" : "w-2/3"}`} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-variant" />
            </View>
          </View>
        ))}
      </RowGroup>
    </MotionView>
  );
}
