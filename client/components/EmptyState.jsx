import { View } from "react-native";

import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone = "accent", title, message, children }) {
  return (
    <Card className="gap-5 px-6 pb-6 pt-8">
      <View className="items-center gap-2">
        <IconTile icon={icon} tone={tone} size={84} isRound />
        <Text variant="title" role="heading" className="mt-2.5 text-center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children && <View className="gap-2">{children}</View>}
    </Card>
  );
}
