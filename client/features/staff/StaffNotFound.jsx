import { RecordNotFound } from "@/components/records/RecordNotFound";

/** Staff are deactivated, never deleted, so a missing one is a wrong link or has not been pulled yet. */
export function StaffNotFound() {
  return (
    <RecordNotFound
      icon="person-outline"
      title="Staff member not found"
      message="If they were just added, they'll appear after the next sync."
    />
  );
}
