import { getFirstName } from "@/utils/text";

import { useRecordsById } from "./records";

/** "Anna, Marek" */
export function useTeamNames(staffIds) {
  const staffById = useRecordsById("staff");
  return staffIds
    .flatMap((staffId) => (staffById.get(staffId) ? getFirstName(staffById.get(staffId).name) : []))
    .join(", ");
}
