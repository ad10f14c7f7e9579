import { useMemo, useState } from "react";

import { EmptyRow } from "@/components/lists/EmptyRow";
import { GroupedList } from "@/components/lists/GroupedList";
import { useSheet } from "@/components/overlays/useSheet";
import { SegmentedControl } from "@/components/SegmentedControl";
import { listRankedJobs } from "@/domain/dashboard";

import { useDashboard } from "../useDashboard";
import { JobProfitSheet, JobRankingRow } from "./jobRanking";
import { EmptyReport, ReportFrame, ReportIntro } from "./report";

const ORDER_OPTIONS = [
  { value: "highest", label: "Highest margin" },
  { value: "lowest", label: "Lowest margin" },
];

export function JobReportScreen() {
  const resource = useDashboard();

  return (
    <ReportFrame title="Jobs by margin" resource={resource}>
      <JobReport resource={resource} />
    </ReportFrame>
  );
}

function JobReport({ resource }) {
  const dashboard = resource.data;
  const { jobCount } = dashboard;
  const { value: openedEntry, openSheet, sheetProps } = useSheet();
  const [order, setOrder] = useState("highest");
  const sections = useMemo(
    () => [{ items: listRankedJobs(dashboard, order).map((entry) => ({ ...entry, id: entry.jobId })) }],
    [dashboard, order],
  );
  const listedCount = sections[0].items.length;
  const header = (
    <>
      <ReportIntro resource={resource} />
      {jobCount > 1 && <SegmentedControl options={ORDER_OPTIONS} value={order} onChange={setOrder} />}
    </>
  );

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={(entry) => <JobRankingRow isDetailed dashboard={dashboard} entry={entry} onSelect={openSheet} />}
        header={header}
        footer={listedCount < jobCount && <EmptyRow message={`The ${listedCount} ${order} of ${jobCount} jobs`} />}
        emptyState={<EmptyReport message="A job appears here once you send its invoice." />}
      />
      {openedEntry && <JobProfitSheet {...sheetProps} dashboard={dashboard} entry={openedEntry} />}
    </>
  );
}
