import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { isPlanLimitError } from "@/api/errors";
import { createStaffMember, regeneratePassword } from "@/api/staff";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { closeScreen } from "@/components/layout/navigation";
import { useSheet } from "@/components/overlays/useSheet";
import { useAppConfig } from "@/store/appConfig";
import { openPaywall } from "@/store/plan";
import { useBusiness } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useSyncedRequest } from "@/store/useSyncedRequest";
import { pickChangedValues } from "@/utils/objects";

import { CredentialsSheet } from "../CredentialsSheet";
import { EmploymentFields, NameField } from "./StaffFields";
import { newStaffSchema, suggestLoginName } from "./staffSchema";

export function NewStaffScreen() {
  const hourlyRate = useFormatter().formatInputMoney(useBusiness().defaultHourlyRate);
  const loginDomain = useAppConfig()?.staffLoginDomain;
  const credentialsSheet = useSheet();
  const form = useForm({
    initialValues: { name: "", loginName: "", email: "", hourlyCost: "", hourlyRate, skills: [] },
    schema: newStaffSchema,
    onSubmit: useStaffCreation(credentialsSheet.openSheet),
    errorMessages: { login_taken: "Login already taken. Try adding a number." },
    errorFields: { login_taken: "loginName" },
  });
  const { name, loginName } = form.values;

  /** The login name follows the name until the owner edits it. */
  function changeName(nextName) {
    const isSuggested = loginName === suggestLoginName(name);
    form.setValues({ ...form.values, name: nextName, loginName: isSuggested ? suggestLoginName(nextName) : loginName });
  }

  function closeForm() {
    credentialsSheet.closeSheet();
    closeScreen();
  }

  return (
    <FormScreen
      form={form}
      title="New staff member"
      submitLabel="Save staff member"
      offlineActivity="Adding a staff member"
    >
      <NameField onChangeText={changeName} />
      <TextField
        name="loginName"
        label="Login name"
        icon="at-outline"
        keyboard="verbatim"
        placeholder="first.last"
        hint={loginDomain && `Signs in as ${loginName.trim() || "first.last"}@${loginDomain}`}
        isRequired
      />
      <EmploymentFields />
      <CredentialsSheet {...credentialsSheet.sheetProps} credentials={credentialsSheet.value} onClose={closeForm} />
    </FormScreen>
  );
}

/** Returns the form's submit handler. All of its attempts use one id, so that a retry creates no second member. */
function useStaffCreation(onCreated) {
  const { apiClient, requestSync, updateRecord } = useRuntime();
  const sendSyncedRequest = useSyncedRequest();
  const [staffId] = useState(() => randomUUID());

  /** An earlier attempt was stored, and its response, with the password, was lost. `fields` may have changed since. */
  async function completeEarlierAttempt(member, fields) {
    const changedFields = pickChangedValues(fields, member);
    await updateRecord("staff", staffId, changedFields);
    return regeneratePassword(apiClient, staffId);
  }

  return async function createMember({ loginName, ...fields }) {
    try {
      // A queued deactivation frees capacity under the plan limit.
      const member = await sendSyncedRequest(createStaffMember, { id: staffId, loginName, ...fields });
      onCreated(member.password === null ? await completeEarlierAttempt(member, fields) : member);
    } catch (error) {
      if (!isPlanLimitError(error)) {
        throw error;
      }
      openPaywall("staff");
      return false;
    }
    await requestSync();
    return true;
  };
}
