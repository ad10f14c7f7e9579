import { useMemo } from "react";

import { GroupedList } from "@/components/lists/GroupedList";
import { useSheet } from "@/components/overlays/useSheet";

import { useDashboard } from "../useDashboard";
import { EmptyReport, ReportFrame, ReportIntro } from "./report";
import { StaffProfitSheet, StaffRankingRow } from "./staffRanking";

export function StaffReportScreen() {
  const resource = useDashboard();

  return (
    <ReportFrame title="Staff by profit" resource={resource}>
      <StaffReport resource={resource} />
    </ReportFrame>
  );
}

function StaffReport({ resource }) {
  const dashboard = resource.data;
  const { value: openedEntry, openSheet, sheetProps } = useSheet();
  const sections = useMemo(
    () => [{ items: dashboard.staffRanking.map((entry) => ({ ...entry, id: entry.staffId ?? "owner" })) }],
    [dashboard],
  );

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={(entry) => <StaffRankingRow isDetailed dashboard={dashboard} entry={entry} onSelect={openSheet} />}
        header={<ReportIntro resource={resource} />}
        emptyState={<EmptyReport message="People appear here once you invoice a job that they worked on." />}
      />
      {openedEntry && <StaffProfitSheet {...sheetProps} dashboard={dashboard} entry={openedEntry} />}
    </>
  );
}
