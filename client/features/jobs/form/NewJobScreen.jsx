import { router, useLocalSearchParams } from "expo-router";
import upperFirst from "lodash/upperFirst";
import { useState } from "react";

import { showToast } from "@/components/overlays/toast";
import { getDefaultSite } from "@/domain/jobs/jobSites";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRecord } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { userValues, useUserValue } from "@/store/storedValues";

import { JobForm } from "./JobForm";

const PROJECT_TYPE_VALUE_NAME = "lastProjectType";

/**
 * Starts from the `customerId` parameter, with a search `query` as the title, or as a copy of `sourceJobId`.
 * With `returnTo`, it goes back to that path with the new `jobId` instead of opening the job.
 */
export function NewJobScreen() {
  // Fixed at mount, because the return from a new customer replaces the parameters.
  const [{ customerId, query, sourceJobId, returnTo }] = useState(useLocalSearchParams());
  const customer = useRecord("customers", customerId);
  const sourceJob = useRecord("jobs", sourceJobId);
  const projectType = useUserValue(PROJECT_TYPE_VALUE_NAME) ?? "repair";
  const { createRecord } = useRuntime();
  const { remainingCapacity } = usePlanLimit("jobs");

  async function createJob(values) {
    if (remainingCapacity === 0) {
      openPaywall("jobs");
      return false;
    }
    const jobId = await createRecord("jobs", values);
    await userValues.setValue(PROJECT_TYPE_VALUE_NAME, values.projectType);
    showToast("Job saved");
    if (returnTo) {
      router.dismissTo({ pathname: returnTo, params: { jobId } });
    } else {
      router.replace(`/jobs/${jobId}`);
    }
    return true;
  }

  const job = sourceJob
    ? { ...sourceJob, status: "planned" }
    : {
        status: "planned",
        title: upperFirst(query),
        customerId: customer?.id,
        projectType,
        site: getDefaultSite(customer),
      };
  return <JobForm title="New job" job={job} isNew onSave={createJob} />;
}
