import { router } from "expo-router";

import { isJobOpen } from "@/domain/jobs/jobs";
import { useRecords } from "@/store/records";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";

const countOpenJobs = memoizeByIdentity((jobs) => jobs.filter(isJobOpen).length);

/** Opens the owner's list of all jobs. */
export function AllJobsRow() {
  return (
    <ListRow
      leading={<IconTile icon="construct-outline" tone="accent" />}
      title="Jobs"
      value={`${countOpenJobs(useRecords("jobs"))} open`}
      onPress={() => router.push("/jobs")}
    />
  );
}
