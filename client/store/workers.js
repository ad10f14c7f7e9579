/** A worker is a staff member, or the owner, whose `staffId` is null. */

import { sortStaffByName } from "@/domain/appointments/teamRanking";

import { useBusiness, useRecord, useRecords } from "./records";
import { useUser } from "./sessionStore";

const VIEWER_LABEL = "You";

/** The owner's choices: themselves, the active staff, and `selectedStaffId` even if that member is deactivated. */
export function useWorkerOptions(selectedStaffId) {
  const members = useRecords("staff").filter(({ id, active }) => active || id === selectedStaffId);
  return [
    { value: null, label: VIEWER_LABEL },
    ...sortStaffByName(members).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** The owner has no personal name in the app, so their avatar is that of the business. */
export function useWorker(staffId) {
  const isViewer = useUser()?.staffId === staffId;
  const memberName = useRecord("staff", staffId)?.name ?? "Staff member";
  const businessName = useBusiness().name;
  const name = staffId ? memberName : "Owner";
  return { label: isViewer ? VIEWER_LABEL : name, avatarName: staffId ? memberName : businessName };
}
