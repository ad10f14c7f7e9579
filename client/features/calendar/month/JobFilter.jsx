import { Chip } from "@/components/Chip";
import { IconTile } from "@/components/IconTile";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { RowGroup } from "@/components/lists/RowGroup";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { useSheet } from "@/components/overlays/useSheet";
import { JobPickerSheet } from "@/components/records/JobPickerSheet";

// Below this width, in points at normal font size, the header has room for one short word.
const MIN_WIDTH_FOR_FULL_LABEL = 360;

/**
 * Calls `onChange` with the chosen job, or with null for all jobs.
 *
 * @param {{ job?: import("@/domain/jobs/jobs").Job }} props
 */
export function JobFilter({ job, onChange }) {
  const { width } = useScaledWindowSize();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const label = job?.title ?? "All projects";

  function clearFilter() {
    closeSheet();
    onChange(null);
  }

  const allJobsRow = (
    <RowGroup>
      <SelectableRow
        role="radio"
        leading={<IconTile icon="albums-outline" />}
        title="All projects"
        isSelected={!job}
        onPress={clearFilter}
      />
    </RowGroup>
  );

  return (
    <>
      <Chip
        icon="funnel-outline"
        label={!job && width >= MIN_WIDTH_FOR_FULL_LABEL ? label : "Filter"}
        accessibilityLabel={`Project filter: ${label}`}
        isSelected={Boolean(job)}
        onPress={openSheet}
      />
      <JobPickerSheet {...sheetProps} title="Filter by project" header={allJobsRow} onSelect={onChange} />
    </>
  );
}
