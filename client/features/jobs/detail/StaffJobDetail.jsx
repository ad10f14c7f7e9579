import { useFormatter } from "@/adapters/useFormatter";
import { Button } from "@/components/Button";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useScrolledTitle } from "@/components/layout/useScrolledTitle";
import { useSheet } from "@/components/overlays/useSheet";
import { StatCard } from "@/components/StatCard";
import { sumHours } from "@/domain/jobs/hours";
import { useViewerId } from "@/store/sessionStore";

import { NewTimeEntrySheet } from "../hours/NewTimeEntrySheet";
import { PlannedHoursLines } from "../hours/PlannedHoursLines";
import { JobContactCard } from "./JobContactCard";
import { JobDescription } from "./JobDescription";
import { JobHeading } from "./JobHeading";
import { JobRecordList } from "./JobRecordList";
import { useJobRecords } from "./useJobRecords";

/** @param {{ job: import("@/api/schema").components["schemas"]["JobStaffView"] }} props */
export function StaffJobDetail({ job }) {
  const { formatHours } = useFormatter();
  const viewerId = useViewerId();
  const records = useJobRecords(job.id);
  const { headerTitle, handleScroll } = useScrolledTitle(job.title);
  const { openSheet, sheetProps } = useSheet();

  const plannedHours = sumHours(job.plannedHours.filter(({ staffId }) => staffId === viewerId));
  const stats = [
    { label: "Logged by you", value: formatHours(sumHours(records.timeEntries)) },
    plannedHours > 0 && { label: "Planned for you", value: formatHours(plannedHours) },
  ];
  const listHeader = (
    <>
      <JobHeading job={job} />
      <JobContactCard job={job} />
      <StatCard stats={stats.filter(Boolean)} />
      <JobDescription job={job} />
    </>
  );
  const listFooter = job.plannedHours.length > 0 && <PlannedHoursLines lines={job.plannedHours} />;

  return (
    <Screen
      header={<StackHeader title={headerTitle ?? "Job"} />}
      footer={<Button label="Log hours" icon="time-outline" onPress={openSheet} />}
    >
      <JobRecordList records={records} header={listHeader} footer={listFooter} onScroll={handleScroll} />
      <NewTimeEntrySheet {...sheetProps} jobId={job.id} />
    </Screen>
  );
}
