import { useRecord } from "@/store/records";
import { joinDetails } from "@/utils/text";

import { PickerField } from "../forms/PickerField";
import { useFormField } from "../forms/useFormField";
import { useSheet } from "../overlays/useSheet";
import { JobPickerSheet } from "./JobPickerSheet";

/**
 * A picker for the form value `jobId`.
 *
 * @param {{ onSelect?: (job: import("@/domain/jobs/jobs").Job) => void }} props If given, `onSelect` must set `jobId`.
 */
export function JobPickerField({ addAction, onSelect }) {
  const { value: jobId, error, setValue } = useFormField("jobId");
  const job = useRecord("jobs", jobId);
  const customer = useRecord("customers", job?.customerId);
  const { openSheet, sheetProps } = useSheet();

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
      <JobPickerSheet {...sheetProps} addAction={addAction} onSelect={onSelect ?? (({ id }) => setValue(id))} />
    </>
  );
}
