import { memo, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { SearchField } from "@/components/forms/SearchField";
import { GroupedList } from "@/components/lists/GroupedList";
import { useDayLabel } from "@/components/records/dateLabels";
import { JobRow } from "@/components/records/JobRow";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { listUpcomingAppointments } from "@/domain/appointments/appointmentIndex";
import { isJobOpen, JOB_STATUSES } from "@/domain/jobs/jobs";
import { indexNextAppointments, sortByNextAppointment } from "@/domain/jobs/nextAppointments";
import { useAppointmentIndex } from "@/store/appointmentIndex";
import { useNow } from "@/store/clock";
import { useJobSearch } from "@/store/jobSearch";
import { useValueWhileFocused } from "@/store/navigatorState";
import { useRecord, useRecordsWhere } from "@/store/records";
import { joinDetails } from "@/utils/text";

import { useProgressLabel } from "../useProgressLabel";

const STATUS_ORDER = ["active", "planned", "done", "cancelled"];

/** All jobs in sections by status, under the search field and the status filter. */
export function JobDirectory() {
  const listRef = useRef(null);
  const [query, setQuery] = useState("");
  const [statusFilter, setStatusFilter] = useState("all");
  const searchJobs = useValueWhileFocused(useJobSearch());
  const nextAppointmentsByJobId = useNextAppointments();
  const allSections = useMemo(() => groupJobsByStatus(searchJobs(query)), [searchJobs, query]);
  const sections = useMemo(
    () =>
      allSections
        .filter(({ status }) => statusFilter === "all" || status === statusFilter)
        .map((section) => sortSection(section, nextAppointmentsByJobId)),
    [allSections, statusFilter, nextAppointmentsByJobId],
  );

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query, statusFilter]);

  const filterOptions = [
    { value: "all", label: "All" },
    ...allSections.map(({ status, title, items }) => ({ value: status, label: joinDetails(title, items.length) })),
  ];
  const emptyState = allSections.some(({ items }) => items.length > 0) ? (
    <EmptyState icon="funnel-outline" tone="neutral" title={`No ${statusFilter} jobs${query ? " match" : ""}`}>
      <Button label="Show all statuses" variant="secondary" onPress={() => setStatusFilter("all")} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message="Try part of a title, customer or street."
    />
  );

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <SearchField label="Search jobs" value={query} onChange={setQuery} />
        <FilterChips label="Filter by status" options={filterOptions} value={statusFilter} onChange={setStatusFilter} />
        <SyncNotice />
      </View>
      <GroupedList
        ref={listRef}
        sections={sections}
        renderRow={(job) => <DirectoryRow job={job} nextStart={nextAppointmentsByJobId[job.id]?.start} />}
        emptyState={emptyState}
      />
    </>
  );
}

/** Reads only the days from today on, so past appointments cost nothing. */
function useNextAppointments() {
  const index = useValueWhileFocused(useAppointmentIndex());
  const now = useValueWhileFocused(useNow());
  return useMemo(() => indexNextAppointments(listUpcomingAppointments(index, now)), [index, now]);
}

function groupJobsByStatus(jobs) {
  return STATUS_ORDER.map((status) => ({
    status,
    title: JOB_STATUSES[status].label,
    items: jobs.filter((job) => job.status === status),
  }));
}

/** A section of finished jobs stays latest first. */
function sortSection({ status, title, items }, nextAppointmentsByJobId) {
  return { title, items: isJobOpen({ status }) ? sortByNextAppointment(items, nextAppointmentsByJobId) : items };
}

/** @param {{ job: import("@/domain/jobs/jobs").Job, nextStart?: string }} props */
const DirectoryRow = memo(function DirectoryRow({ job, nextStart }) {
  const customer = useRecord("customers", job.customerId);
  const hasAppointments = useRecordsWhere("appointments", "jobId", job.id).length > 0;
  const isUnscheduled = job.status === "planned" && !hasAppointments;
  const progressLabel = useProgressLabel(job.id, nextStart) ?? (isUnscheduled && "Not scheduled");
  const completionLabel = useDayLabel(job.completedAt);
  const subtitle = joinDetails(isJobOpen(job) && progressLabel, customer?.name, completionLabel);
  return <JobRow job={job} subtitle={subtitle} hasStatusBadge={false} />;
});
