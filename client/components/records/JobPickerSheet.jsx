import partition from "lodash/partition";
import { useCallback } from "react";

import { isJobOpen } from "@/domain/jobs/jobs";
import { useJobSearch } from "@/store/jobSearch";
import { useRecordsById } from "@/store/records";

import { SearchSheet } from "../overlays/SearchSheet";
import { JobRow } from "./JobRow";

/**
 * Calls `onSelect` with the chosen job. `header` goes above the list; further props go to `SearchSheet`.
 *
 * @param {{ onSelect: (job: import("@/domain/jobs/jobs").Job) => void }} props
 */
export function JobPickerSheet({ title = "Choose a job", onSelect, ...sheetProps }) {
  const searchJobs = useJobSearch();
  const customersById = useRecordsById("customers");

  const findSections = useCallback(
    (query) => {
      const [openJobs, closedJobs] = partition(searchJobs(query), isJobOpen);
      return [
        { title: "Open", items: openJobs },
        { title: "Finished", items: closedJobs },
      ];
    },
    [searchJobs],
  );

  function selectJob(job) {
    sheetProps.onClose();
    onSelect(job);
  }

  return (
    <SearchSheet
      {...sheetProps}
      title={title}
      searchLabel="Search jobs"
      emptyIcon="construct-outline"
      emptyTitle="No jobs yet"
      emptyMessage="Appointments, quotes and invoices start from a job."
      findSections={findSections}
      renderRow={(job) => (
        <JobRow job={job} subtitle={customersById.get(job.customerId)?.name} onPress={() => selectJob(job)} />
      )}
    />
  );
}
