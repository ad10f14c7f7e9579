import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";

/** @param {{ job: import("@/domain/jobs/jobs").Job }} props */
export function JobDescription({ job: { description } }) {
  return (
    Boolean(description) && (
      <RowGroup title="Description">
        <Text selectable className="px-3.5 py-3">
          {description}
        </Text>
      </RowGroup>
    )
  );
}
