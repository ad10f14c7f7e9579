import omit from "lodash/omit";
import { array, object, string } from "yup";

import { MaterialLines } from "@/components/fields/MaterialLines";
import { ChipField } from "@/components/forms/ChipField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { JOB_STATUSES, PROJECT_TYPES } from "@/domain/jobs/jobs";
import { addressSchema, lineSchema, noteSchema } from "@/domain/validation";
import { buildRecordIdSchema } from "@/store/recordIdSchema";
import { useBusiness } from "@/store/records";
import { listOptions } from "@/utils/objects";

import { PlannedHoursLines } from "../hours/PlannedHoursLines";
import { CustomerField } from "./CustomerField";
import { SiteFields } from "./SiteFields";

const jobSchema = object({
  title: lineSchema.required("Give the job a title."),
  customerId: buildRecordIdSchema("customers", "Choose a customer."),
  projectType: string(),
  status: string(),
  site: object({ address: addressSchema, accessNote: addressSchema }),
  description: noteSchema,
  plannedHours: array(),
  materialLines: array(),
});

function buildFormValues({ title, customerId, projectType, status, site, description, plannedHours, materialLines }) {
  return {
    title: title ?? "",
    customerId: customerId ?? "",
    projectType,
    status,
    site: { address: site.address ?? "", accessNote: site.accessNote ?? "" },
    description: description ?? "",
    plannedHours: plannedHours ?? [],
    materialLines: materialLines ?? [],
  };
}

/** @param {{ job: Partial<import("@/domain/jobs/jobs").Job> }} props */
export function JobForm({ title, job, isNew = false, leadingContent, onSave }) {
  const { currency } = useBusiness();
  const form = useForm({ initialValues: buildFormValues(job), schema: jobSchema, onSubmit: onSave });
  const statusOptions = listOptions(isNew ? omit(JOB_STATUSES, "cancelled") : JOB_STATUSES);

  return (
    <FormScreen form={form} title={title} submitLabel="Save job">
      {leadingContent}
      <TextField name="title" label="Title" icon="construct-outline" placeholder="What needs doing?" isRequired />
      <CustomerField />
      <SiteFields />
      <ChipField name="projectType" label="Project type" options={listOptions(PROJECT_TYPES)} />
      <TextField
        name="description"
        label="Description"
        icon="reader-outline"
        lineCount={3}
        placeholder="What your team needs to know"
      />
      <PlannedHoursLines
        lines={form.values.plannedHours}
        onChange={(lines) => form.setFieldValue("plannedHours", lines)}
      />
      <MaterialLines
        lines={form.values.materialLines}
        currency={currency}
        onChange={(lines) => form.setFieldValue("materialLines", lines)}
      />
      <ChipField name="status" label="Status" options={statusOptions} />
    </FormScreen>
  );
}
