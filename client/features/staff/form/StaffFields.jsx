import { ChipField } from "@/components/forms/ChipField";
import { TextField } from "@/components/forms/TextField";
import { Columns } from "@/components/layout/Columns";
import { PROJECT_TYPES } from "@/domain/jobs/jobs";
import { useBusiness } from "@/store/records";
import { listOptions } from "@/utils/objects";

const SKILL_OPTIONS = listOptions(PROJECT_TYPES);

export function NameField(fieldProps) {
  return (
    <TextField
      name="name"
      label="Name"
      icon="person-outline"
      keyboard="name"
      placeholder="First and last name"
      isRequired
      {...fieldProps}
    />
  );
}

export function PersonalEmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Personal e-mail"
      icon="mail-outline"
      keyboard="email"
      placeholder="name@example.com"
      {...fieldProps}
    />
  );
}

/** The fields below the name and the login. */
export function EmploymentFields() {
  const { currency } = useBusiness();
  const amountProps = { keyboard: "decimal", suffix: currency, isRequired: true };

  return (
    <>
      <Columns>
        <TextField name="hourlyCost" label="Hourly cost" hint="What you pay" {...amountProps} />
        <TextField name="hourlyRate" label="Hourly rate" hint="What you charge" {...amountProps} />
      </Columns>
      <ChipField
        name="skills"
        label="Skills"
        options={SKILL_OPTIONS}
        isMultiple
        hint="They're suggested first for these kinds of job."
      />
      <PersonalEmailField hint="Optional. Only used to send an invitation." />
    </>
  );
}
