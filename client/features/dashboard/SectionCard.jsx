import { router } from "expo-router";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";

export const PREVIEW_ROW_COUNT = 3;

/** The first rows of the list at `url`. */
export function SectionCard({ title, url, children }) {
  return (
    <Card className="pb-2">
      <View className="flex-row items-center gap-3 px-3.5 pt-1.5">
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
        <TextButton
          label="See all"
          accessibilityLabel={`See all: ${title}`}
          variant="caption"
          onPress={() => router.navigate(url)}
        />
      </View>
      {children}
    </Card>
  );
}
