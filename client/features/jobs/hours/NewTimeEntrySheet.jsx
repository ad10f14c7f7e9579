import { useFormikContext } from "formik";
import { useEffect, useEffectEvent, useRef } from "react";
import { string } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { OwnerRateField } from "@/components/fields/BusinessFields";
import { ChipField } from "@/components/forms/ChipField";
import { FormSheet } from "@/components/forms/FormSheet";
import { showToast } from "@/components/overlays/toast";
import { JobPickerField } from "@/components/records/JobPickerField";
import { centsSchema } from "@/domain/validation";
import { useToday } from "@/store/clock";
import { buildRecordIdSchema } from "@/store/recordIdSchema";
import { getRecords, useBusiness } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useIsOwner, useUser } from "@/store/sessionStore";
import { useBusinessUpdate } from "@/store/useBusinessUpdate";
import { useWorkerOptions } from "@/store/workers";

import { TimeEntryFields, timeEntrySchema } from "./TimeEntryFields";
import { useWorkday } from "./useWorkday";

// The server accepts hours on a job that was taken from the member while they typed.
const fixedJobSchema = timeEntrySchema.shape({
  jobId: string(),
  staffId: string().nullable(),
  defaultHourlyRate: centsSchema,
});
const chosenJobSchema = fixedJobSchema.shape({ jobId: buildRecordIdSchema("jobs", "Choose a job.") });

/** Logs hours on `jobId`. With `canChangeJob`, that job is only the initial choice. */
export function NewTimeEntrySheet({ jobId, canChangeJob = false, ...sheetProps }) {
  const { createRecord } = useRuntime();
  const updateBusiness = useBusinessUpdate();
  const { formatInputNumber, formatHours } = useFormatter();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const workday = { jobId, staffId: useUser()?.staffId, date: useToday() };
  const { suggestedHours } = useWorkday(workday);

  async function createEntry({ defaultHourlyRate, ...entry }) {
    // Queued first, because the server copies the rate into the owner's entry.
    if (defaultHourlyRate !== null) {
      await updateBusiness({ defaultHourlyRate });
    }
    const ownerRate = defaultHourlyRate ?? business.defaultHourlyRate ?? 0;
    const hourlyCost = entry.staffId ? getRecords().staff.get(entry.staffId)?.hourlyCost : ownerRate;
    await createRecord("timeEntries", entry, { optimisticFields: { hourlyCost } });
    showToast(`${formatHours(entry.hours)} logged`);
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Log hours"
      initialValues={{ ...workday, hours: formatInputNumber(suggestedHours), note: "", defaultHourlyRate: "" }}
      schema={canChangeJob ? chosenJobSchema : fixedJobSchema}
      submitLabel="Save hours"
      onSubmit={createEntry}
    >
      {canChangeJob && <JobPickerField />}
      {isOwner && <WorkerFields />}
      <WorkdayFields />
    </FormSheet>
  );
}

function WorkerFields() {
  const { values } = useFormikContext();
  const options = useWorkerOptions();
  const isRateMissing = useBusiness().defaultHourlyRate === null && values.staffId === null;

  return (
    <>
      {options.length > 1 && <ChipField name="staffId" label="Who worked?" options={options} />}
      {(isRateMissing || values.defaultHourlyRate !== "") && (
        <OwnerRateField placeholder="Optional" hint="Without it, your own hours add nothing to the job's cost." />
      )}
    </>
  );
}

/** Until the user sets the hours, they follow the chosen job, worker and date. */
function WorkdayFields() {
  const { initialValues, values, touched, isSubmitting, isSaved, setFieldValue } = useFormikContext();
  const { formatInputNumber, formatHours } = useFormatter();
  const { loggedHours, suggestedHours } = useWorkday(values);
  const suggestedTextRef = useRef(initialValues.hours);

  const applySuggestedHours = useEffectEvent(() => {
    // Typing sets `touched.hours` only on blur, and a tap on a chip does not blur a native input.
    if (!touched.hours && values.hours === suggestedTextRef.current) {
      suggestedTextRef.current = formatInputNumber(suggestedHours);
      setFieldValue("hours", suggestedTextRef.current, false);
    }
  });
  useEffect(() => applySuggestedHours(), [values.jobId, values.staffId, values.date]);

  // Once it is being saved, the new entry would count as already logged.
  const hasEarlierEntries = loggedHours > 0 && !isSubmitting && !isSaved;
  return (
    <TimeEntryFields
      hoursHint={hasEarlierEntries && `${formatHours(loggedHours)} already logged on this job that day.`}
    />
  );
}
