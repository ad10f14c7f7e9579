import orderBy from "lodash/orderBy";
import { useCallback } from "react";

import { filterByQuery } from "@/domain/search";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { joinDetails } from "@/utils/text";

import { useRecords, useRecordsById } from "./records";

const sortNewestFirst = memoizeByIdentity((jobs) => orderBy(jobs, "createdAt", "desc"));
const getTextReader = memoizeByIdentity((customersById) => (job) => {
  const customer = customersById[job.customerId];
  return joinDetails(job.title, customer?.name, customer?.company, job.site.address);
});

/** Returns a function that lists the jobs whose title, customer or site matches a query, newest first. */
export function useJobSearch() {
  const jobs = useRecords("jobs");
  const customersById = useRecordsById("customers");

  return useCallback(
    (query) => filterByQuery(sortNewestFirst(jobs), query, getTextReader(customersById)),
    [jobs, customersById],
  );
}
