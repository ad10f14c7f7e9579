import { Children, Fragment } from "react";
import { View } from "react-native";

import { Card } from "../Card";
import { SectionHeader } from "./SectionHeader";

/** A card of a few rows under an optional `title`. A list that grows with the data is a `GroupedList`. */
export function RowGroup({ title, children }) {
  return (
    <View>
      {title && <SectionHeader title={title} />}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

export function RowDivider() {
  return <View className="ml-3.5 h-px bg-border" />;
}
