import { OwnerRateField } from "@/components/fields/BusinessFields";
import { FormSheet } from "@/components/forms/FormSheet";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/Text";
import { listAssignedStaffIds } from "@/domain/jobs/jobs";
import { ownerRateSchema } from "@/domain/validation";
import { useBusiness, useRecordsWhere } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useWorkerOptions } from "@/store/workers";
import { BUSINESS_RECORD_ID } from "@/sync/collections";

import { PlannedHoursSheet } from "../hours/PlannedHoursSheet";
import { PriceSuggestion } from "./PriceSuggestion";

/**
 * Asks for the planned hours and the owner's rate where they are missing, then shows the suggested price.
 *
 * @param {{ job: import("@/domain/jobs/jobs").Job }} props
 */
export function PriceSuggestionSheets({ job, isOpen, onClose }) {
  const { updateRecord } = useRuntime();
  const { defaultHourlyRate } = useBusiness();
  const appointments = useRecordsWhere("appointments", "jobId", job.id);
  const assignedStaff = useRecordsWhere("staff", "id", listAssignedStaffIds(job, appointments));
  const firstStaffId = assignedStaff[0]?.id ?? null;
  const workerOptions = useWorkerOptions(firstStaffId);
  const hasHours = job.plannedHours.length > 0;
  const hasRate = assignedStaff.length > 0 || defaultHourlyRate !== null;

  /** Returns false, so that the form does not call `onClose` and the next sheet replaces it. */
  async function saveMissingInput(collection, recordId, fields) {
    await updateRecord(collection, recordId, fields);
    return false;
  }

  return (
    <>
      <PlannedHoursSheet
        title="How long will it take?"
        isOpen={isOpen && !hasHours}
        onClose={onClose}
        line={{ staffId: firstStaffId }}
        workerOptions={workerOptions}
        submitLabel="Continue"
        onSubmit={(line) => saveMissingInput("jobs", job.id, { plannedHours: [line] })}
      >
        <Text color="textSecondary">The price starts from the job's planned hours. A rough guess is fine.</Text>
      </PlannedHoursSheet>
      <FormSheet
        title="What do you charge?"
        isOpen={isOpen && hasHours && !hasRate}
        onClose={onClose}
        initialValues={{ defaultHourlyRate: "" }}
        schema={ownerRateSchema}
        submitLabel="Show price"
        onSubmit={(values) => saveMissingInput("businesses", BUSINESS_RECORD_ID, values)}
      >
        <Text color="textSecondary">No staff are on this job, so the price uses your own rate.</Text>
        <OwnerRateField hint="Before VAT. You can change it in your business profile." />
      </FormSheet>
      <Sheet label="Suggested price" isOpen={isOpen && hasHours && hasRate} onClose={onClose}>
        {hasHours && hasRate && <PriceSuggestion job={job} assignedStaff={assignedStaff} onClose={onClose} />}
      </Sheet>
    </>
  );
}
