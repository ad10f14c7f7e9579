import { useLocalSearchParams, usePathname } from "expo-router";
import { useFormikContext } from "formik";
import xor from "lodash/xor";
import { useEffect, useEffectEvent } from "react";

import { PickerField } from "@/components/forms/PickerField";
import { useFormField } from "@/components/forms/useFormField";
import { AddRow } from "@/components/lists/AddRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useSheet } from "@/components/overlays/useSheet";
import { JobPickerSheet } from "@/components/records/JobPickerSheet";
import { usePlanLimit } from "@/store/plan";
import { getRecords, useRecord } from "@/store/records";
import { joinDetails } from "@/utils/text";

import { listPlannedStaffIds } from "./appointmentSchema";

/** Chooses a job, or opens the job form, which comes back with the `jobId` parameter. */
export function JobField() {
  const { jobId: returnedJobId } = useLocalSearchParams();
  const pathname = usePathname();
  const { values, setValues } = useFormikContext();
  const { error } = useFormField("jobId");
  const job = useRecord("jobs", values.jobId);
  const customer = useRecord("customers", job?.customerId);
  const { openCreateForm } = usePlanLimit("jobs");
  const { openSheet, closeSheet, sheetProps } = useSheet();

  /** The team follows the job's planned staff, unless the owner has chosen a different one. */
  function selectJob(nextJob) {
    const { staff } = getRecords();
    const isPlannedTeam = xor(values.staffIds, listPlannedStaffIds(job, staff)).length === 0;
    const staffIds = isPlannedTeam ? listPlannedStaffIds(nextJob, staff) : values.staffIds;
    setValues({ ...values, jobId: nextJob.id, staffIds });
  }

  const selectReturnedJob = useEffectEvent(() => {
    const returnedJob = getRecords().jobs[returnedJobId];
    if (returnedJob && returnedJob !== job) {
      selectJob(returnedJob);
    }
  });
  useEffect(() => selectReturnedJob(), [returnedJobId]);

  function openJobForm() {
    closeSheet();
    openCreateForm(`/jobs/new?returnTo=${pathname}`);
  }

  const newJobRow = (
    <RowGroup>
      <AddRow label="New job" onPress={openJobForm} />
    </RowGroup>
  );

  return (
    <>
      <PickerField
        label="Job"
        icon="construct-outline"
        placeholder="Choose a job"
        text={joinDetails(job?.title, customer?.name)}
        error={error}
        onPress={openSheet}
      />
      <JobPickerSheet {...sheetProps} header={newJobRow} onSelect={selectJob} />
    </>
  );
}
