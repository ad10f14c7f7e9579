import { View } from "react-native";

import { fetchTips } from "@/api/pushes";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useNow } from "@/store/clock";
import { useServerResource } from "@/store/useServerResource";

export function TipCard() {
  const dayOfMonth = useNow().getDate();
  const tip = useServerResource("tips", fetchTips).data?.find(({ day }) => day === dayOfMonth);
  if (!tip) {
    return null;
  }

  return (
    <Card isInverse className="gap-2 p-5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="bulb" size={16} color="accent" />
        <Text variant="caption" weight="semibold" color="accent" role="heading">
          Today's tip
        </Text>
      </View>
      <Text variant="heading" weight="medium" color="onInverse">
        {tip.text}
      </Text>
    </Card>
  );
}
