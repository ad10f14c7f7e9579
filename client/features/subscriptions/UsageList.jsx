import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { IconTile } from "@/components/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { isSubscribed } from "@/domain/subscriptions/plans";
import { useAppConfig } from "@/store/appConfig";
import { useNow } from "@/store/clock";
import { usePlan, useRecordCounts } from "@/store/plan";
import { useBusiness } from "@/store/records";

const USAGE_ROWS = [
  { collection: "customers", label: "Customers", icon: "people-outline" },
  { collection: "jobs", label: "Jobs", icon: "construct-outline" },
  { collection: "staff", label: "Staff", icon: "id-card-outline" },
];

export function UsageList() {
  const freeLimits = useAppConfig()?.freeLimits;
  const recordCounts = useRecordCounts();
  const isLimited = usePlan() === "free";
  const hasSubscription = isSubscribed(useBusiness(), useNow());
  if (!freeLimits) {
    return null;
  }

  return (
    <RowGroup title="What you use">
      {USAGE_ROWS.map(({ collection, ...rowProps }) => (
        <UsageRow
          key={collection}
          {...rowProps}
          count={recordCounts[collection]}
          freeLimit={freeLimits[collection]}
          isLimited={isLimited}
          hasSubscription={hasSubscription}
        />
      ))}
    </RowGroup>
  );
}

function UsageRow({ label, icon, count, freeLimit, isLimited, hasSubscription }) {
  const countText = useFormatter().formatNumber(count);
  const value = isLimited ? `${countText} of ${freeLimit}` : countText;
  const valueText = (
    <Text weight="semibold" color={isLimited && count >= freeLimit ? "accentText" : "textSecondary"}>
      {value}
    </Text>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile icon={icon} tone="accent" />
      {isLimited ? (
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{label}</Text>
            {valueText}
          </View>
          <ProgressBar share={count / freeLimit} trackColor="border" height={6} className="mt-1.5" />
        </View>
      ) : (
        <>
          <View className="flex-1">
            <Text variant="heading">{label}</Text>
            <Text variant="caption" color="textMuted">
              {hasSubscription ? "Unlimited" : `Free plan limit: ${freeLimit}`}
            </Text>
          </View>
          {valueText}
        </>
      )}
    </View>
  );
}
