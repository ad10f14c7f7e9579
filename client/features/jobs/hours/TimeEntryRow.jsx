import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useDayLabel } from "@/components/records/dateLabels";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { useRecord } from "@/store/records";
import { useWorker } from "@/store/workers";
import { joinDetails } from "@/utils/text";

/** A staff member keeps their time entries after the job has left their device. */
export function useEntryJobTitle(entry) {
  return useRecord("jobs", entry.jobId)?.title ?? "Job no longer assigned";
}

/** A time entry among those of one job, named after its worker. */
export function WorkerTimeEntryRow({ entry, onPress }) {
  const { label, avatarName } = useWorker(entry.staffId);
  return (
    <TimeEntryRow entry={entry} leading={<Avatar name={avatarName} size={40} />} title={label} onPress={onPress} />
  );
}

/** A time entry among those of one staff member, named after its job. */
export function JobTimeEntryRow({ entry, onPress }) {
  const title = useEntryJobTitle(entry);
  return <TimeEntryRow entry={entry} leading={<IconTile icon="time-outline" />} title={title} onPress={onPress} />;
}

/** @param {{ entry: import("@/domain/jobs/hours").TimeEntry }} props */
function TimeEntryRow({ entry, ...rowProps }) {
  const { formatHours } = useFormatter();
  const dayLabel = useDayLabel(entry.date);

  return (
    <ListRow
      {...rowProps}
      titleAccessory={<UnsyncedMark recordId={entry.id} />}
      subtitle={joinDetails(dayLabel, entry.note)}
      trailing={<Text weight="semibold">{formatHours(entry.hours)}</Text>}
    />
  );
}
