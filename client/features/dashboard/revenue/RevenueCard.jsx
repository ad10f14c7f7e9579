import maxBy from "lodash/maxBy";
import sumBy from "lodash/sumBy";
import { memo, useState } from "react";
import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { useSheet } from "@/components/overlays/useSheet";
import { Text } from "@/components/Text";
import { ColorSchemeContext } from "@/components/theme/useColors";
import { getRevenueChangePct } from "@/domain/dashboard";
import { formatCount } from "@/utils/text";

import { RevenueSheet } from "./RevenueSheet";
import { TrendChart } from "./TrendChart";

/** @param {{ dashboard: import("@/domain/dashboard").Dashboard }} props */
export const RevenueCard = memo(function RevenueCard({ dashboard }) {
  const { trend, currency, today } = dashboard;
  const { formatDate, formatWholeMoney } = useFormatter();
  const { openSheet, sheetProps } = useSheet();
  const [selectedIndex, setSelectedIndex] = useState(trend.length - 1);
  const selectedEntry = trend[selectedIndex];
  const isCurrentYear = selectedEntry.month.startsWith(today.slice(0, 4));
  const title = `Revenue in ${formatDate(selectedEntry.month, isCurrentYear ? "month" : "monthYear")}`;
  const amount = formatWholeMoney(selectedEntry.revenue, currency);
  const totalRevenue = sumBy(trend, "revenue");
  const bestMonthName = formatDate(maxBy(trend, "revenue").month, "month");

  return (
    <Card isInverse>
      <Pressable role="button" onPress={() => openSheet()} className="px-4 pt-4 active:opacity-60">
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="onInverseMuted" className="shrink">
            {title}
          </Text>
          <Icon name="information-circle-outline" size={15} color="onInverseMuted" />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="display" color="onInverse" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          {/* The card is dark in both themes. */}
          <ColorSchemeContext value="dark">
            <MonthBadge dashboard={dashboard} entry={selectedEntry} />
          </ColorSchemeContext>
        </View>
      </Pressable>
      {totalRevenue > 0 && (
        <TrendChart
          trend={trend}
          selectedIndex={selectedIndex}
          selectionText={`${title}: ${amount}`}
          onSelect={setSelectedIndex}
        />
      )}
      <Text variant="caption" color="onInverseMuted" className="px-4 pb-3.5 pt-2.5">
        {totalRevenue > 0
          ? `${formatWholeMoney(totalRevenue, currency)} in 12 months, most in ${bestMonthName}`
          : "No revenue in the last 12 months. Your next sent invoice starts the trend."}
      </Text>
      <RevenueSheet {...sheetProps} title={title} dashboard={dashboard} entry={selectedEntry} />
    </Card>
  );
});

/** The current month's comparison where there is one, and otherwise the number of invoices. */
function MonthBadge({ dashboard, entry }) {
  const { formatDate, formatNumber } = useFormatter();
  const changePct = entry === dashboard.trend.at(-1) ? getRevenueChangePct(dashboard) : null;
  const previousMonthName = formatDate(dashboard.trend.at(-2).month, "month");

  if (changePct === null) {
    return <Badge label={formatCount(entry.invoiceCount, "invoice")} />;
  }
  if (changePct === 0) {
    return <Badge label={`Level with ${previousMonthName}`} />;
  }
  const label = `${formatNumber(changePct)}% on ${previousMonthName}`;
  return changePct > 0 ? (
    <Badge tone="success" icon="trending-up" label={`+${label}`} />
  ) : (
    <Badge tone="danger" icon="trending-down" label={label} />
  );
}

export function RevenueSkeleton() {
  return (
    <Card isInverse accessible role="progressbar" aria-label="Loading revenue" className="h-[232px] gap-2.5 p-4">
      <View className="h-3 w-1/3 rounded-full bg-inverse-control" />
      <View className="h-7 w-1/2 rounded-full bg-inverse-control" />
      <View className="mt-2 flex-1 rounded-input bg-inverse-control opacity-40" />
    </Card>
  );
}
