import { router } from "expo-router";

import { JOB_STATUSES, PROJECT_TYPES } from "@/domain/jobs/jobs";

import { Badge } from "../Badge";
import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { UnsyncedMark } from "../sync/UnsyncedMark";

/** @param {{ job: import("@/domain/jobs/jobs").Job, subtitle: string }} props */
export function JobRow({ job, subtitle, hasStatusBadge = true, onPress = () => router.push(`/jobs/${job.id}`) }) {
  const { icon, tone } = PROJECT_TYPES[job.projectType];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={job.title}
      titleAccessory={<UnsyncedMark recordId={job.id} />}
      subtitle={subtitle}
      summary={hasStatusBadge && <Badge {...JOB_STATUSES[job.status]} />}
      onPress={onPress}
    />
  );
}
