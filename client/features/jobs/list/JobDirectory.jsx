import { memo, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { SearchField } from "@/components/forms/SearchField";
import { GroupedList } from "@/components/lists/GroupedList";
import { useDateTimeLabel, useDayLabel } from "@/components/records/dateLabels";
import { JobRow } from "@/components/records/JobRow";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { partitionAppointments } from "@/domain/jobs/jobProgress";
import { isJobOpen, JOB_STATUSES } from "@/domain/jobs/jobs";
import { useClockValue } from "@/store/clock";
import { useJobSearch } from "@/store/jobSearch";
import { useValueWhileFocused } from "@/store/navigatorState";
import { useRecord, useRecordsWhere } from "@/store/records";
import { joinDetails } from "@/utils/text";

const STATUS_ORDER = ["active", "planned", "done", "cancelled"];

/** All jobs in sections by status, under the search field and the status filter. */
export function JobDirectory() {
  const listRef = useRef(null);
  const [query, setQuery] = useState("");
  const [statusFilter, setStatusFilter] = useState("all");
  const searchJobs = useValueWhileFocused(useJobSearch());
  const allSections = useMemo(() => groupJobsByStatus(searchJobs(query)), [searchJobs, query]);
  const sections = useMemo(
    () => allSections.filter(({ status }) => statusFilter === "all" || status === statusFilter),
    [allSections, statusFilter],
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
        renderRow={(job) => <DirectoryRow job={job} />}
        emptyState={emptyState}
      />
    </>
  );
}

function groupJobsByStatus(jobs) {
  return STATUS_ORDER.map((status) => ({
    status,
    title: JOB_STATUSES[status].label,
    items: jobs.filter((job) => job.status === status),
  }));
}

/** @param {{ job: import("@/domain/jobs/jobs").Job }} props */
const DirectoryRow = memo(function DirectoryRow({ job }) {
  const customer = useRecord("customers", job.customerId);
  const completionLabel = useDayLabel(job.completedAt);
  const subtitle = joinDetails(useScheduleLabel(job), customer?.name, completionLabel);
  return <JobRow job={job} subtitle={subtitle} hasStatusBadge={false} />;
});

/** The start of an open job's next appointment, or "Not scheduled" for a planned job without any. */
function useScheduleLabel(job) {
  const appointments = useRecordsWhere("appointments", "jobId", job.id);
  const nextStart = useClockValue((now) =>
    isJobOpen(job) ? partitionAppointments(appointments, now).upcomingAppointments[0]?.start : undefined,
  );
  const startLabel = useDateTimeLabel(nextStart);
  return job.status === "planned" && appointments.length === 0 ? "Not scheduled" : startLabel;
}
