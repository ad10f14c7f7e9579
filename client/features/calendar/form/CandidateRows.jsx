import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { formatTimeRange } from "@/domain/appointments/appointmentInterval";
import { PROJECT_TYPES } from "@/domain/jobs/jobs";
import { useRecord } from "@/store/records";
import { joinDetails } from "@/utils/text";

// Below this width, in points at normal font size, the badge would squeeze the name.
const MIN_WIDTH_FOR_BADGE = 360;
const BEST_MATCH_LABEL = "Best match";

/** @param {{ candidate: import("@/domain/appointments/teamRanking").Candidate }} props Further props go to `SelectableRow`. */
export function FreeCandidateRow({ candidate: { member, hasSkill }, projectType, isBestMatch, ...rowProps }) {
  const { width } = useScaledWindowSize();
  const hasBadge = isBestMatch && width >= MIN_WIDTH_FOR_BADGE;
  const skillText = hasSkill && `${PROJECT_TYPES[projectType].label} skill`;

  return (
    <SelectableRow
      {...rowProps}
      leading={<Avatar name={member.name} />}
      title={member.name}
      titleAccessory={hasBadge && <Badge tone="success" label={BEST_MATCH_LABEL} />}
      subtitle={joinDetails(isBestMatch && !hasBadge && BEST_MATCH_LABEL, "Free", skillText, `Score ${member.score}`)}
      subtitleLineCount={3}
    />
  );
}

/** @param {{ candidate: import("@/domain/appointments/teamRanking").Candidate }} props Further props go to `SelectableRow`. */
export function BusyCandidateRow({ candidate: { member, conflicts }, ...rowProps }) {
  const { formatDate } = useFormatter();
  const [firstConflict, ...laterConflicts] = conflicts;
  const job = useRecord("jobs", firstConflict.jobId);
  const moreText = laterConflicts.length > 0 && `and ${laterConflicts.length} more`;

  return (
    <SelectableRow
      {...rowProps}
      leading={<Avatar name={member.name} tone="neutral" />}
      title={member.name}
      subtitle={joinDetails(formatTimeRange(firstConflict, formatDate), job?.title, moreText)}
      subtitleLineCount={3}
    />
  );
}
