import { Pressable, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { KeyValueRow } from "@/components/KeyValueRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Sheet } from "@/components/overlays/Sheet";
import { useSheet } from "@/components/overlays/useSheet";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { listScoreParts } from "@/domain/staffScore";
import { formatCount } from "@/utils/text";

const formatPoints = ({ points, maxPoints }) => `${points} of ${maxPoints} points`;

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
export function ScoreCard({ member }) {
  const { openSheet, sheetProps } = useSheet();
  const parts = listScoreParts(member);
  const hasDoneJobs = member.doneJobCount > 0;
  const caption = hasDoneJobs ? `Score from ${formatCount(member.doneJobCount, "finished job")}` : "Starting score";

  return (
    <>
      <Card isInverse>
        <View className="gap-3 p-4">
          <View>
            <Text variant="caption" color="onInverseMuted">
              {caption}
            </Text>
            <View className="flex-row items-baseline gap-1.5">
              <Text variant="hero" color="onInverse">
                {member.score}
              </Text>
              <Text color="onInverseMuted">of 100</Text>
            </View>
          </View>
          {hasDoneJobs ? (
            parts.map((part) => <ScoreBar key={part.field} part={part} />)
          ) : (
            <Text variant="caption" color="onInverseMuted">
              Changes after their first finished job.
            </Text>
          )}
        </View>
        <Pressable
          role="button"
          onPress={() => openSheet()}
          className="min-h-11 flex-row items-center gap-1.5 border-t border-inverse-control px-4 active:opacity-60"
        >
          <Text variant="caption" weight="semibold" color="onInverse" className="flex-1">
            How the score works
          </Text>
          <Icon name="chevron-forward" size={16} color="onInverseMuted" />
        </Pressable>
      </Card>
      <ScoreSheet {...sheetProps} score={member.score} parts={parts} />
    </>
  );
}

function ScoreBar({ part }) {
  return (
    <View accessible role="group" aria-label={`${part.label}: ${formatPoints(part)}`} className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="caption" weight="medium" color="onInverse" className="flex-1">
          {part.label}
        </Text>
        <Text variant="caption" color="onInverseMuted">
          {formatPoints(part)}
        </Text>
      </View>
      <ProgressBar share={part.points / part.maxPoints} trackColor="inverseControl" height={6} />
    </View>
  );
}

function ScoreSheet({ score, parts, ...sheetProps }) {
  return (
    <Sheet {...sheetProps} title="How the score works">
      <Text color="textSecondary">
        Everyone starts at 50. Only finished jobs count. A part with no data gets half its points. Staff can't see their
        score.
      </Text>
      <RowGroup>
        {parts.map((part) => (
          <View key={part.field} className="gap-0.5 px-3.5 py-3">
            <View className="flex-row items-center gap-3">
              <Text variant="heading" className="flex-1">
                {part.label}
              </Text>
              <Text weight="medium">{formatPoints(part)}</Text>
            </View>
            <Text variant="caption" color="textMuted">
              {part.explanation}
            </Text>
          </View>
        ))}
        <View className="px-3.5 py-3">
          <KeyValueRow label="Score" value={score} isTotal />
        </View>
      </RowGroup>
    </Sheet>
  );
}
