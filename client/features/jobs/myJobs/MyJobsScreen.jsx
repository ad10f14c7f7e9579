import { useMemo } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useFormatter } from "@/adapters/useFormatter";
import { AccountButton } from "@/components/account/AccountButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { useSheet } from "@/components/overlays/useSheet";
import { JobRow } from "@/components/records/JobRow";
import { ReminderPrompt } from "@/components/records/ReminderPrompt";
import { StatCard } from "@/components/StatCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { sortTimeEntries } from "@/domain/jobs/hours";
import { buildAgenda, sumRecentHours } from "@/domain/jobs/jobAgenda";
import { useNow } from "@/store/clock";
import { useRecord, useRecords, useRecordsById } from "@/store/records";
import { useViewerId } from "@/store/sessionStore";
import { joinDetails } from "@/utils/text";

import { CollapsibleList } from "../CollapsibleList";
import { EditTimeEntrySheet } from "../hours/EditTimeEntrySheet";
import { NewTimeEntrySheet } from "../hours/NewTimeEntrySheet";
import { JobTimeEntryRow } from "../hours/TimeEntryRow";
import { useProgressLabel } from "../useProgressLabel";
import { NextAppointmentCard } from "./NextAppointmentCard";

/** A staff member's home. Their device holds only their own jobs, appointments and time entries. */
export function MyJobsScreen() {
  const timeEntries = useRecords("timeEntries");
  const { nextAppointment, isArrivalDue, nextAppointmentsByJobId, openJobs, closedJobs, suggestedJobId } = useAgenda();
  const newEntrySheet = useSheet();
  const editEntrySheet = useSheet();

  const renderJob = (job) => <AssignedJobRow job={job} nextAppointment={nextAppointmentsByJobId[job.id]} />;
  const renderEntry = (entry) => <JobTimeEntryRow entry={entry} onPress={() => editEntrySheet.openSheet(entry)} />;
  const sections = [
    { title: "Assigned to you", records: openJobs, renderRecord: renderJob, collapsedRowCount: 8 },
    { title: "Your hours", records: sortTimeEntries(timeEntries), renderRecord: renderEntry, collapsedRowCount: 5 },
    { title: "Finished jobs", records: closedJobs, renderRecord: renderJob },
  ];

  const header = (
    <TabHeader title="My Jobs">
      <AccountButton />
    </TabHeader>
  );
  const footer = openJobs.length + closedJobs.length > 0 && (
    <Button
      label="Log hours"
      icon="time-outline"
      variant={isArrivalDue ? "secondary" : "primary"}
      onPress={newEntrySheet.openSheet}
    />
  );
  const listHeader = (
    <>
      <SyncNotice />
      {nextAppointment && <NextAppointmentCard appointment={nextAppointment} isArrivalDue={isArrivalDue} />}
      <ReminderPrompt />
      <WorkStats timeEntries={timeEntries} openJobCount={openJobs.length} />
      {openJobs.length === 0 && !nextAppointment && (
        <EmptyState
          icon="construct-outline"
          title="No open jobs"
          message="Jobs show up here as soon as they are assigned to you."
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <CollapsibleList header={listHeader} sections={sections} />
      <NewTimeEntrySheet {...newEntrySheet.sheetProps} jobId={suggestedJobId} canChangeJob />
      {editEntrySheet.value && <EditTimeEntrySheet {...editEntrySheet.sheetProps} entry={editEntrySheet.value} />}
    </Screen>
  );
}

function useAgenda() {
  const jobsById = useRecordsById("jobs");
  const appointments = useRecords("appointments");
  const timeEntries = useRecords("timeEntries");
  const staffId = useViewerId();
  const now = useNow();

  return useMemo(
    () => buildAgenda({ jobsById, appointments, timeEntries }, { staffId, now }),
    [jobsById, appointments, timeEntries, staffId, now],
  );
}

function WorkStats({ timeEntries, openJobCount }) {
  const { formatNumber, formatHours } = useFormatter();
  const { firstWeekday } = useAdapters().locale;
  const { todayHours, weekHours } = sumRecentHours(timeEntries, { now: useNow(), firstWeekday });

  return (
    <StatCard
      stats={[
        { label: "Today", value: formatHours(todayHours) },
        { label: "This week", value: formatHours(weekHours) },
        { label: openJobCount === 1 ? "Open job" : "Open jobs", value: formatNumber(openJobCount) },
      ]}
    />
  );
}

/** @param {{ job: import("@/api/schema").components["schemas"]["JobStaffView"] }} props */
function AssignedJobRow({ job, nextAppointment }) {
  const customer = useRecord("customers", job.customerId);
  const progressLabel = useProgressLabel(job.id, nextAppointment?.start);

  return <JobRow job={job} subtitle={joinDetails(progressLabel, customer?.name)} />;
}
