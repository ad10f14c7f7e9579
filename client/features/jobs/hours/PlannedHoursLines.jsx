import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { AddRow } from "@/components/lists/AddRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { MAX_LINE_COUNT } from "@/domain/validation";
import { useWorker, useWorkerOptions } from "@/store/workers";

import { PlannedHoursSheet } from "./PlannedHoursSheet";

/** @typedef {import("@/api/schema").components["schemas"]["PlannedHoursLine"]} PlannedHoursLine */

/**
 * A job's planned hours, one line per worker. Read-only without `onChange`, which receives all lines.
 *
 * @param {{ lines: PlannedHoursLine[], onChange?: (lines: PlannedHoursLine[]) => unknown }} props
 */
export function PlannedHoursLines({ lines, onChange }) {
  const { value: editedLine, openSheet, closeSheet, sheetProps } = useSheet();
  // Matched by worker, because another device can add or remove lines while the sheet is open.
  const isEditedLine = ({ staffId }) => staffId === editedLine?.staffId;
  const workerOptions = useWorkerOptions(editedLine?.staffId);
  const isUnplanned = (option) => lines.every(({ staffId }) => staffId !== option.value);
  const firstUnplannedOption = workerOptions.find(isUnplanned);

  function saveLine(savedLine) {
    const index = lines.findIndex(isEditedLine);
    return onChange(index === -1 ? [...lines, savedLine] : lines.with(index, savedLine));
  }

  function removeLine() {
    closeSheet();
    runWithFeedback(() => onChange(lines.filter((line) => !isEditedLine(line))), "Planned hours removed");
  }

  return (
    <>
      <RowGroup title="Planned hours">
        {lines.map((line, index) => (
          <PlannedHoursRow key={index} line={line} onPress={onChange && (() => openSheet(line))} />
        ))}
        {onChange && firstUnplannedOption && lines.length < MAX_LINE_COUNT && (
          <AddRow label="Plan hours" onPress={openSheet} />
        )}
      </RowGroup>
      <PlannedHoursSheet
        {...sheetProps}
        title="Plan hours"
        line={editedLine ?? { staffId: firstUnplannedOption?.value }}
        workerOptions={workerOptions.filter((option) => isUnplanned(option) || option.value === editedLine?.staffId)}
        submitLabel="Save planned hours"
        onSubmit={saveLine}
        secondaryAction={editedLine && <TextButton label="Remove planned hours" color="danger" onPress={removeLine} />}
      />
    </>
  );
}

function PlannedHoursRow({ line, onPress }) {
  const { formatHours } = useFormatter();
  const { label, avatarName } = useWorker(line.staffId);

  return (
    <ListRow
      leading={<Avatar name={avatarName} size={40} />}
      title={label}
      trailing={<Text weight="semibold">{formatHours(line.hours)}</Text>}
      onPress={onPress}
    />
  );
}
