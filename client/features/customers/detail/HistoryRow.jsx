import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { IconTile } from "@/components/IconTile";
import { AppointmentRow } from "@/components/records/AppointmentRow";
import { DocumentRow } from "@/components/records/DocumentRow";
import { JobRow } from "@/components/records/JobRow";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { Text } from "@/components/Text";
import { PROJECT_TYPES } from "@/domain/jobs/jobs";
import { joinDetails } from "@/utils/text";

/** @param {{ entry: import("./customerHistory").HistoryEntry }} props */
export function HistoryRow({ entry: { type, record, time }, onOpenNote }) {
  const dayText = useFormatter().formatDate(time, "day");

  switch (type) {
    case "job":
      return <JobRow job={record} subtitle={joinDetails(dayText, PROJECT_TYPES[record.projectType].label)} />;
    case "appointment":
      return <AppointmentRow appointment={record} />;
    case "document":
      return <DocumentRow document={record} />;
    default:
      return <NoteRow note={record} dayText={dayText} onPress={() => onOpenNote(record)} />;
  }
}

/** @param {{ note: import("@/api/schema").components["schemas"]["CustomerNoteResponse"] }} props */
function NoteRow({ note, dayText, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} className="flex-row gap-3 px-3.5 py-3 active:bg-surface-variant">
      <IconTile icon="chatbox-ellipses-outline" />
      <View className="flex-1 justify-center">
        <Text numberOfLines={5}>{note.text}</Text>
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" color="textMuted">
            {joinDetails(dayText, "Note")}
          </Text>
          <UnsyncedMark recordId={note.id} />
        </View>
      </View>
    </Pressable>
  );
}
