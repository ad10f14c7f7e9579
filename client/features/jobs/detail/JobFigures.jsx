import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Card } from "@/components/Card";
import { KeyValueRow } from "@/components/KeyValueRow";
import { Sheet } from "@/components/overlays/Sheet";
import { useSheet } from "@/components/overlays/useSheet";
import { StatCard } from "@/components/StatCard";
import { Text } from "@/components/Text";
import { sumHours } from "@/domain/jobs/hours";
import { calculateJobCosts } from "@/domain/jobs/jobCosts";
import { useBusiness } from "@/store/records";

/** @param {{ job: import("@/domain/jobs/jobs").Job, timeEntries: import("@/domain/jobs/hours").TimeEntry[] }} props */
export function JobFigures({ job, timeEntries }) {
  const { formatMoney, formatNumber, formatHours, formatWholeMoney } = useFormatter();
  const { currency } = useBusiness();
  const { openSheet, sheetProps } = useSheet();
  const { labourCost, materialCost, totalCost } = calculateJobCosts(job, timeEntries);
  const loggedHours = sumHours(timeEntries);
  const plannedHours = sumHours(job.plannedHours);

  const stats = [
    {
      label: "Hours",
      value: formatNumber(loggedHours) + (plannedHours > 0 ? ` of ${formatNumber(plannedHours)}` : ""),
      color: plannedHours > 0 && loggedHours > plannedHours ? "danger" : "text",
    },
    { label: "Materials", value: formatWholeMoney(materialCost, currency) },
    { label: "Cost so far", value: formatWholeMoney(totalCost, currency) },
  ];

  return (
    <>
      <StatCard stats={stats.map((stat) => ({ ...stat, onPress: openSheet }))} />
      {job.recommendedPrice !== null && (
        <Card className="px-3.5 py-3">
          <KeyValueRow label="Last suggested price" value={formatMoney(job.recommendedPrice, currency)} />
        </Card>
      )}
      <Sheet {...sheetProps} title="Cost so far">
        <View className="gap-3 rounded-card bg-background p-4">
          <KeyValueRow label={`${formatHours(loggedHours)} of work`} value={formatMoney(labourCost, currency)} />
          <KeyValueRow label="Materials" value={formatMoney(materialCost, currency)} />
          <KeyValueRow label="Total" value={formatMoney(totalCost, currency)} isTotal />
        </View>
        <Text variant="caption" color="textMuted">
          Staff hours use their hourly cost at the time. Yours use your hourly rate. Before margin and VAT.
        </Text>
      </Sheet>
    </>
  );
}
