import { useLocalSearchParams } from "expo-router";

import { useRetainedRecord } from "@/components/forms/openFormSheets";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { useRecord } from "@/store/records";
import { useIsOwner } from "@/store/sessionStore";

import { OwnerJobDetail } from "./OwnerJobDetail";
import { StaffJobDetail } from "./StaffJobDetail";

export function JobDetailScreen() {
  const { id: jobId } = useLocalSearchParams();
  const job = useRetainedRecord(useRecord("jobs", jobId));
  const isOwner = useIsOwner();

  if (isOwner) {
    return job ? <OwnerJobDetail job={job} /> : <RecordNotFound title="This job was deleted" />;
  }
  return job ? (
    <StaffJobDetail job={job} />
  ) : (
    <RecordNotFound
      icon="construct-outline"
      title="This job is no longer assigned to you"
      message="It was given to someone else, or deleted."
    />
  );
}
