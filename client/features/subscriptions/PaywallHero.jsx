import { View } from "react-native";

import { BrandMark } from "@/components/BrandMark";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { describeLimit, PRO_FEATURES } from "@/domain/subscriptions/paywall";
import { useAppConfig } from "@/store/appConfig";
import { useRecordCounts } from "@/store/plan";

const MIN_LAST_LINE_WORD_COUNT = 3;

/** Joins the last words with no-break spaces, so that a wrapped line never holds a single word. */
function preventOrphan(text) {
  const words = text.split(" ");
  const lastWords = words.splice(-MIN_LAST_LINE_WORD_COUNT);
  return [...words, lastWords.join("\u00a0")].join(" ");
}

/** `isCompact` leaves room for the offers on a short screen. */
export function PaywallHero({ limit, isCompact }) {
  const { title, message } = describeLimit(limit, useAppConfig()?.freeLimits, useRecordCounts());

  return (
    <Card isInverse className={isCompact ? "gap-3 p-4" : "gap-4 p-5"}>
      {!isCompact && <BrandMark size={48} />}
      <View className="gap-1.5">
        <Text variant={isCompact ? "title" : "display"} color="onInverse" role="heading">
          {title}
        </Text>
        <Text color="onInverseMuted">{preventOrphan(message)}</Text>
      </View>
      <View className={isCompact ? "gap-1" : "gap-2.5"}>
        {PRO_FEATURES.map((feature) => (
          <View key={feature} className="flex-row items-center gap-2.5">
            <Icon name="checkmark-circle" size={isCompact ? 16 : 20} color="accent" />
            <Text variant={isCompact ? "caption" : "body"} color="onInverse" className="flex-1">
              {feature}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
