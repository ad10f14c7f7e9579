import { IconTile } from "@/components/IconTile";
import { AddRow } from "@/components/lists/AddRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useIsOwner } from "@/store/sessionStore";

export function EmptyDay({ title, isFiltered, onAddAppointment }) {
  const isOwner = useIsOwner();
  const roleHint = isOwner ? "Choose a job, a time and who goes." : "Appointments for you will show up here.";

  return (
    <RowGroup title={title}>
      <ListRow
        leading={<IconTile icon="calendar-clear-outline" />}
        title="Nothing planned"
        subtitle={isFiltered ? "Other projects are hidden." : roleHint}
        subtitleLineCount={2}
      />
      {isOwner && <AddRow label="Add appointment" onPress={onAddAppointment} />}
    </RowGroup>
  );
}
