import { useLocalSearchParams } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { FormScreen } from "@/components/forms/FormScreen";
import { useForm } from "@/components/forms/useForm";
import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { useRecord } from "@/store/records";
import { useRuntime } from "@/store/runtime";

import { StaffNotFound } from "../StaffNotFound";
import { EmploymentFields, NameField } from "./StaffFields";
import { staffSchema } from "./staffSchema";

export function EditStaffScreen() {
  const { id: staffId } = useLocalSearchParams();
  const member = useRecord("staff", staffId);
  return member ? <EditStaffForm member={member} /> : <StaffNotFound />;
}

/** @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props */
function EditStaffForm({ member }) {
  const { formatInputMoney } = useFormatter();
  const { updateRecord } = useRuntime();
  const form = useForm({
    initialValues: {
      name: member.name,
      email: member.email ?? "",
      hourlyCost: formatInputMoney(member.hourlyCost),
      hourlyRate: formatInputMoney(member.hourlyRate),
      skills: member.skills,
    },
    schema: staffSchema,
    async onSubmit(_, changedValues) {
      await updateRecord("staff", member.id, changedValues);
      showToast("Staff member saved");
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title="Edit staff member" submitLabel="Save staff member">
      <NameField />
      <EmploymentFields />
    </FormScreen>
  );
}
