import { Pressable, View } from "react-native";

import { Badge } from "@/components/Badge";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { UnsyncedBadge } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { JOB_STATUSES, PROJECT_TYPES } from "@/domain/jobs/jobs";

const STATUS_OPTIONS = [
  { value: "planned", icon: "calendar-outline", subtitle: "Not started yet" },
  { value: "active", icon: "play-outline", subtitle: "Work is under way" },
  { value: "done", icon: "checkmark", subtitle: "Finished and ready to invoice" },
  { value: "cancelled", icon: "close", subtitle: "Called off, but kept in the history" },
].map((option) => ({ ...JOB_STATUSES[option.value], ...option }));

/**
 * The title and badges. With `onChangeStatus`, the status badge opens a menu.
 *
 * @param {{ job: import("@/domain/jobs/jobs").Job }} props
 */
export function JobHeading({ job, onChangeStatus }) {
  return (
    <View className="-mb-2">
      <Text variant="title" role="heading">
        {job.title}
      </Text>
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5">
        {onChangeStatus ? (
          <StatusMenu status={job.status} onChange={onChangeStatus} />
        ) : (
          <Badge {...JOB_STATUSES[job.status]} />
        )}
        <Badge {...PROJECT_TYPES[job.projectType]} />
        <UnsyncedBadge recordId={job.id} />
      </View>
    </View>
  );
}

function StatusMenu({ status, onChange }) {
  const { openSheet, sheetProps } = useSheet();

  function selectStatus(nextStatus) {
    if (nextStatus !== status) {
      onChange(nextStatus);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Status: ${JOB_STATUSES[status].label}`}
        onPress={() => openSheet()}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Badge {...JOB_STATUSES[status]} trailingIcon="chevron-down" />
      </Pressable>
      <OptionSheet {...sheetProps} title="Job status" options={STATUS_OPTIONS} value={status} onChange={selectStatus} />
    </>
  );
}
