import { memo } from "react";
import { View } from "react-native";

import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { useSheet } from "@/components/overlays/useSheet";

import { PREVIEW_ROW_COUNT, SectionCard } from "../SectionCard";
import { JobProfitSheet, JobRankingRow } from "./jobRanking";
import { StaffProfitSheet, StaffRankingRow } from "./staffRanking";

/** @param {{ dashboard: import("@/domain/dashboard").Dashboard }} props */
export const RankingCards = memo(function RankingCards({ dashboard }) {
  const { staffRanking, jobRanking } = dashboard;
  const staffSheet = useSheet();
  const jobSheet = useSheet();

  return (
    <>
      {staffRanking.length > 0 && (
        <SectionCard title="Most profitable staff" url="/reports/staff">
          {staffRanking.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
            <StaffRankingRow
              key={entry.staffId ?? "owner"}
              dashboard={dashboard}
              entry={entry}
              onSelect={staffSheet.openSheet}
            />
          ))}
        </SectionCard>
      )}
      {jobRanking.length > 0 && (
        <SectionCard title="Best jobs by margin" url="/reports/jobs">
          {jobRanking.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
            <JobRankingRow key={entry.jobId} dashboard={dashboard} entry={entry} onSelect={jobSheet.openSheet} />
          ))}
        </SectionCard>
      )}
      {staffSheet.value && (
        <StaffProfitSheet {...staffSheet.sheetProps} dashboard={dashboard} entry={staffSheet.value} />
      )}
      {jobSheet.value && <JobProfitSheet {...jobSheet.sheetProps} dashboard={dashboard} entry={jobSheet.value} />}
    </>
  );
});

/** Reserves the height of both cards, so that the rows below them do not move when the figures arrive. */
export function RankingSkeleton() {
  return (
    <View aria-hidden className="gap-3">
      <ListSkeleton rowCount={PREVIEW_ROW_COUNT} />
      <ListSkeleton rowCount={PREVIEW_ROW_COUNT} />
    </View>
  );
}
