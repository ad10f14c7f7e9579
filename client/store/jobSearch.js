import { useCallback } from "react";

import { sortJobs } from "@/domain/jobs/jobs";
import { filterByQuery } from "@/domain/search";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { joinDetails } from "@/utils/text";

import { useRecords, useRecordsById } from "./records";

const getTextReader = memoizeByIdentity((customersById) => (job) => {
  const customer = customersById.get(job.customerId);
  return joinDetails(job.title, customer?.name, customer?.company, job.site.address);
});

/** Returns a function that lists the jobs whose title, customer or site matches a query, latest first. */
export function useJobSearch() {
  const jobs = useRecords("jobs");
  const customersById = useRecordsById("customers");

  return useCallback(
    (query) => filterByQuery(sortJobs(jobs), query, getTextReader(customersById)),
    [jobs, customersById],
  );
}
