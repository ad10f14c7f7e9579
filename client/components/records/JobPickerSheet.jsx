import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import { useCallback } from "react";

import { isJobOpen } from "@/domain/jobs";
import { filterByQuery } from "@/domain/search";
import { useRecords, useRecordsById } from "@/store/records";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { joinDetails } from "@/utils/text";

import { SearchSheet } from "../overlays/SearchSheet";
import { JobRow } from "./JobRow";

const sortNewestFirst = memoizeByIdentity((jobs) => orderBy(jobs, "createdAt", "desc"));

/** Calls `onSelect` with the chosen job. `header` goes above the list; further props go to `SearchSheet`. */
export function JobPickerSheet({ title = "Choose a job", onSelect, ...sheetProps }) {
  const jobs = useRecords("jobs");
  const customersById = useRecordsById("customers");

  const getSearchText = useCallback(
    (job) => joinDetails(job.title, customersById[job.customerId]?.name, customersById[job.customerId]?.company),
    [customersById],
  );
  const findSections = useCallback(
    (query) => {
      const [openJobs, closedJobs] = partition(filterByQuery(sortNewestFirst(jobs), query, getSearchText), isJobOpen);
      return [
        { title: "Open", items: openJobs },
        { title: "Finished", items: closedJobs },
      ];
    },
    [jobs, getSearchText],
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
      emptyTitle="No jobs yet"
      findSections={findSections}
      renderRow={(job) => (
        <JobRow job={job} subtitle={customersById[job.customerId]?.name} onPress={() => selectJob(job)} />
      )}
    />
  );
}
