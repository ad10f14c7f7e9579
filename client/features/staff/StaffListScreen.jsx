import { router } from "expo-router";
import partition from "lodash/partition";
import { useMemo } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListRow } from "@/components/lists/ListRow";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { sortStaffByName } from "@/domain/appointments/teamRanking";
import { PROJECT_TYPES } from "@/domain/jobs/jobs";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useBusiness, useRecords } from "@/store/records";
import { joinDetails } from "@/utils/text";

const MIN_HIGHLIGHTED_SCORE = 60;

export function StaffListScreen() {
  const staff = useRecords("staff");
  const { remainingCapacity, openCreateForm } = usePlanLimit("staff");
  const sections = useMemo(() => {
    const [activeStaff, deactivatedStaff] = partition(sortStaffByName(staff), "active");
    return [{ items: activeStaff }, { title: "Deactivated", items: deactivatedStaff }];
  }, [staff]);

  const addMember = () => openCreateForm("/staff/new");
  const header = (
    <StackHeader title="Staff">
      <IconButton variant="primary" icon="add" label="New staff member" onPress={addMember} />
    </StackHeader>
  );
  const emptyState = (
    <EmptyState
      icon="id-card-outline"
      title="No staff yet"
      message="Everyone gets their own login to see where to go and log their hours. They never see your prices."
    >
      <Button label="Add staff member" icon="add" onPress={addMember} />
    </EmptyState>
  );
  const limitNotice = remainingCapacity === 0 && (
    <Banner
      icon="lock-closed-outline"
      message="The free plan has no room for more staff."
      actionLabel="Upgrade"
      onPress={() => openPaywall("staff")}
    />
  );

  return (
    <Screen header={header}>
      <GroupedList
        sections={sections}
        renderRow={(member) => <StaffRow member={member} />}
        emptyState={emptyState}
        footer={limitNotice}
      />
    </Screen>
  );
}

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
function StaffRow({ member }) {
  const { formatHourlyRate } = useFormatter();
  const { currency } = useBusiness();
  const skillsText = member.skills.map((skill) => PROJECT_TYPES[skill].label).join(", ");
  const scoreTone = member.score >= MIN_HIGHLIGHTED_SCORE ? "success" : "neutral";

  return (
    <ListRow
      leading={<Avatar name={member.name} tone={member.active ? undefined : "neutral"} />}
      title={member.name}
      titleAccessory={<UnsyncedMark recordId={member.id} />}
      subtitle={joinDetails(formatHourlyRate(member.hourlyRate, currency), skillsText)}
      summary={member.active && <Badge tone={scoreTone} label={`Score ${member.score}`} />}
      onPress={() => router.push(`/staff/${member.id}`)}
    />
  );
}
