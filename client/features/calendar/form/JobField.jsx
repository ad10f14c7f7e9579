import { useLocalSearchParams, usePathname } from "expo-router";
import { useFormikContext } from "formik";
import xor from "lodash/xor";
import { useEffect, useEffectEvent } from "react";

import { JobPickerField } from "@/components/records/JobPickerField";
import { usePlanLimit } from "@/store/plan";
import { getRecords, useRecord } from "@/store/records";

import { buildDurationValues, getDefaultDurationMin, getDurationMin, listPlannedStaffIds } from "./appointmentSchema";

/** Chooses a job, or opens the job form, which comes back with the `jobId` parameter. */
export function JobField() {
  const { jobId: returnedJobId } = useLocalSearchParams();
  const pathname = usePathname();
  const { values, setValues } = useFormikContext();
  const job = useRecord("jobs", values.jobId);
  const { openCreateForm } = usePlanLimit("jobs");

  /** The team and the duration each follow the job's planned hours, unless the owner has chosen another value. */
  function selectJob(nextJob) {
    const { staff } = getRecords();
    const isPlannedTeam = xor(values.staffIds, listPlannedStaffIds(job, staff)).length === 0;
    const staffIds = isPlannedTeam ? listPlannedStaffIds(nextJob, staff) : values.staffIds;
    const isPlannedDuration = getDurationMin(values) === getDefaultDurationMin(job);
    const durationValues = isPlannedDuration ? buildDurationValues(getDefaultDurationMin(nextJob)) : {};
    setValues({ ...values, ...durationValues, jobId: nextJob.id, staffIds });
  }

  const selectReturnedJob = useEffectEvent(() => {
    const returnedJob = getRecords().jobs.get(returnedJobId);
    if (returnedJob && returnedJob !== job) {
      selectJob(returnedJob);
    }
  });
  useEffect(() => selectReturnedJob(), [returnedJobId]);

  const addAction = {
    label: "New job",
    onPress: (query) => openCreateForm(`/jobs/new?returnTo=${pathname}&query=${encodeURIComponent(query)}`),
  };

  return <JobPickerField addAction={addAction} onSelect={selectJob} />;
}
