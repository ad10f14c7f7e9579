import { useFormikContext } from "formik";
import intersection from "lodash/intersection";
import union from "lodash/union";
import xor from "lodash/xor";

import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { useFormField } from "@/components/forms/useFormField";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { listOverlappingAppointments } from "@/domain/appointments/appointmentIndex";
import { rankTeam, sortStaffByName } from "@/domain/appointments/teamRanking";
import { isAppointmentCancelled } from "@/domain/jobs/jobs";
import { useAppointmentIndex } from "@/store/appointmentIndex";
import { useRecords, useRecordsById } from "@/store/records";
import { useFrozenValue } from "@/store/useFrozenValue";
import { formatList, getFirstName } from "@/utils/text";

import { BusyCandidateRow, FreeCandidateRow } from "./CandidateRows";

/** Edits the form value `staffIds`. Busy staff can still be chosen. */
export function TeamPanel({ jobId, appointmentId, slot }) {
  const { value: staffIds, setValue: setStaffIds } = useFormField("staffIds");
  const { initialValues } = useFormikContext();
  const staff = useRecords("staff");
  const jobsById = useRecordsById("jobs");
  const projectType = jobsById.get(jobId)?.projectType;
  const overlappingAppointments = listOverlappingAppointments(useIndexBeforeSave(), slot).filter(
    (appointment) => appointment.id !== appointmentId && !isAppointmentCancelled(appointment, jobsById),
  );
  const { freeCandidates, busyCandidates, bestCandidate } = rankTeam({ staff, projectType, overlappingAppointments });
  const deactivatedMembers = sortStaffByName(staff).filter(
    ({ id, active }) => !active && initialValues.staffIds.includes(id),
  );
  const doubleBookedMembers = busyCandidates.map(({ member }) => member).filter(({ id }) => staffIds.includes(id));

  /** The initial members keep their order, so that an undone toggle leaves `staffIds` unchanged. */
  function toggleMember(staffId) {
    const selectedIds = xor(staffIds, [staffId]);
    setStaffIds(union(intersection(initialValues.staffIds, selectedIds), selectedIds));
  }

  const getSelectionProps = ({ id }) => ({
    isSelected: staffIds.includes(id),
    onPress: () => toggleMember(id),
  });

  return (
    <>
      {doubleBookedMembers.length > 0 && <DoubleBookingBanner members={doubleBookedMembers} />}
      {!staff.some(({ active }) => active) && (
        <RowGroup title="Team">
          <ListRow
            leading={<IconTile icon="person-outline" tone="accent" isRound />}
            title="Just you"
            subtitle="Once you add staff, the best people for each job are suggested here."
            subtitleLineCount={3}
          />
        </RowGroup>
      )}
      {freeCandidates.length > 0 && (
        <RowGroup title={projectType ? "Best team for this job" : "Free at this time"}>
          {freeCandidates.map((candidate) => (
            <FreeCandidateRow
              key={candidate.member.id}
              candidate={candidate}
              projectType={projectType}
              isBestMatch={candidate === bestCandidate}
              {...getSelectionProps(candidate.member)}
            />
          ))}
        </RowGroup>
      )}
      {busyCandidates.length > 0 && (
        <RowGroup title="Busy at this time">
          {busyCandidates.map((candidate) => (
            <BusyCandidateRow
              key={candidate.member.id}
              candidate={candidate}
              {...getSelectionProps(candidate.member)}
            />
          ))}
        </RowGroup>
      )}
      {deactivatedMembers.length > 0 && (
        <RowGroup title="Deactivated">
          {deactivatedMembers.map((member) => (
            <SelectableRow
              key={member.id}
              leading={<Avatar name={member.name} tone="neutral" />}
              title={member.name}
              subtitle="Can't see this appointment"
              {...getSelectionProps(member)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** @param {{ members: import("@/domain/appointments/teamRanking").StaffMember[] }} props */
function DoubleBookingBanner({ members }) {
  const namesText = formatList(members.map(({ name }) => getFirstName(name)));
  const verb = members.length === 1 ? "is" : "are";
  return <Banner icon="alert-circle-outline" message={`${namesText} ${verb} already booked at this time.`} />;
}

/** Once it is being saved, a new appointment would be reported as a conflict with itself. */
function useIndexBeforeSave() {
  const { isSubmitting, isSaved } = useFormikContext();
  return useFrozenValue(useAppointmentIndex(), isSubmitting || isSaved);
}
