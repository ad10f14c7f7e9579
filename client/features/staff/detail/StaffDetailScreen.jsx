import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useScrolledTitle } from "@/components/layout/useScrolledTitle";
import { EmptyRow } from "@/components/lists/EmptyRow";
import { GroupedList } from "@/components/lists/GroupedList";
import { RowGroup } from "@/components/lists/RowGroup";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { AppointmentRow } from "@/components/records/AppointmentRow";
import { listUpcomingAppointments } from "@/domain/appointments/appointmentIndex";
import { isAppointmentCancelled } from "@/domain/jobs/jobs";
import { useAppointmentIndex } from "@/store/appointmentIndex";
import { useNow } from "@/store/clock";
import { useRecord, useRecordsById } from "@/store/records";

import { StaffNotFound } from "../StaffNotFound";
import { LoginSection } from "./LoginSection";
import { ScoreCard } from "./ScoreCard";
import { StaffSummary } from "./StaffSummary";
import { useStaffActivation } from "./useStaffActivation";

const APPOINTMENTS_TITLE = "Coming up";

export function StaffDetailScreen() {
  const { id: staffId } = useLocalSearchParams();
  const member = useRecord("staff", staffId);
  return member ? <StaffDetail member={member} /> : <StaffNotFound />;
}

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
function StaffDetail({ member }) {
  const index = useAppointmentIndex();
  const now = useNow();
  const jobsById = useRecordsById("jobs");
  const appointments = useMemo(
    () =>
      listUpcomingAppointments(index, now).filter(
        (appointment) => appointment.staffIds.includes(member.id) && !isAppointmentCancelled(appointment, jobsById),
      ),
    [index, member.id, now, jobsById],
  );
  const sections = useMemo(() => [{ title: APPOINTMENTS_TITLE, items: appointments }], [appointments]);
  const { deactivateMember, reactivateMember } = useStaffActivation(member, appointments.length);
  const { headerTitle, handleScroll } = useScrolledTitle(member.name);
  const menuSheet = useSheet();

  const header = (
    <StackHeader title={headerTitle}>
      <IconButton
        icon="create-outline"
        label="Edit staff member"
        onPress={() => router.push(`/staff/${member.id}/edit`)}
      />
      {member.active && <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menuSheet.openSheet} />}
    </StackHeader>
  );
  const footer = !member.active && <Button label="Reactivate" icon="person-add-outline" onPress={reactivateMember} />;
  const listHeader = (
    <>
      <StaffSummary member={member} />
      <ScoreCard member={member} />
      {member.active && <LoginSection member={member} />}
    </>
  );
  const emptyState = (
    <RowGroup title={APPOINTMENTS_TITLE}>
      <EmptyRow message="No appointments planned." />
    </RowGroup>
  );
  const deactivateItem = {
    label: "Deactivate",
    subtitle: "Ends their access and keeps their history",
    icon: "person-remove-outline",
    tone: "danger",
    onPress: deactivateMember,
  };

  return (
    <Screen header={header} footer={footer}>
      <GroupedList
        header={listHeader}
        sections={sections}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
        emptyState={emptyState}
        onScroll={handleScroll}
      />
      <MenuSheet {...menuSheet.sheetProps} title={member.name} items={[deactivateItem]} />
    </Screen>
  );
}
