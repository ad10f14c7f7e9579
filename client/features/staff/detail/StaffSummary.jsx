import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { StatCard } from "@/components/StatCard";
import { UnsyncedBadge } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { PROJECT_TYPES } from "@/domain/jobs/jobs";
import { useBusiness } from "@/store/records";

// In the title size, a longer name takes more than three lines on a small phone.
const MAX_TITLE_LENGTH = 30;

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
export function StaffSummary({ member }) {
  const { formatMoney } = useFormatter();
  const { currency } = useBusiness();

  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={member.name} size={60} tone={member.active ? undefined : "neutral"} />
        <View className="flex-1 gap-1">
          <Text variant={member.name.length > MAX_TITLE_LENGTH ? "heading" : "title"} role="heading">
            {member.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {member.skills.length === 0 && <Text color="textSecondary">No skills chosen</Text>}
            {member.skills.map((skill) => (
              <Badge key={skill} {...PROJECT_TYPES[skill]} />
            ))}
            <UnsyncedBadge recordId={member.id} />
          </View>
        </View>
      </View>
      {!member.active && (
        <Banner
          tone="neutral"
          icon="person-remove-outline"
          message="Deactivated. They can't sign in and aren't suggested for jobs."
        />
      )}
      <StatCard
        stats={[
          { label: "Hourly cost", value: formatMoney(member.hourlyCost, currency) },
          { label: "Hourly rate", value: formatMoney(member.hourlyRate, currency) },
        ]}
      />
    </>
  );
}
