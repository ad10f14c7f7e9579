import { object } from "yup";

import { ApiError, isPlanLimitError } from "@/api/errors";
import { sendInvitation } from "@/api/staff";
import { FormSheet } from "@/components/forms/FormSheet";
import { showToast } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { emailSchema } from "@/domain/validation";
import { openPaywall } from "@/store/plan";
import { getRecords } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useSyncedRequest } from "@/store/useSyncedRequest";
import { getFirstName } from "@/utils/text";

import { PersonalEmailField } from "../form/StaffFields";

const invitationSchema = object({ email: emailSchema.required("Enter their e-mail address.") });
const ERROR_MESSAGES = {
  mail_not_configured: "E-mail isn't set up on your Crewslate server. Give them a new password instead.",
  mail_unavailable: "The e-mail couldn't be sent just now. Try again in a few minutes.",
  recipient_rejected: "This address was refused. Check it for typing mistakes.",
  staff_email_missing: "This address couldn't be saved. Check it and try again.",
  staff_inactive: "They've been deactivated. Reactivate them before you invite them.",
  too_many_attempts: "That's a lot of invitations. Wait 15 minutes and try again.",
};
const ERROR_FIELDS = { recipient_rejected: "email", staff_email_missing: "email" };

/**
 * Confirms or asks for the member's personal address, and sends the invitation to it.
 *
 * @param {{ member: import("@/api/schema").components["schemas"]["StaffResponse"] }} props
 */
export function InvitationSheet({ member, ...sheetProps }) {
  const { updateRecord } = useRuntime();
  const sendSyncedRequest = useSyncedRequest();

  /** The server mails its stored address, so a correction that has not been stored must stop the invitation. */
  function assertEmailStored(email) {
    if (getRecords().staff.get(member.id).email !== email) {
      const message = `email of staff member with id=${member.id} was not stored`;
      throw new ApiError({ status: 422, code: "staff_email_missing", message });
    }
  }

  async function inviteMember({ email }) {
    if (email !== member.email) {
      await updateRecord("staff", member.id, { email });
    }
    try {
      const invitation = await sendSyncedRequest((apiClient) => {
        assertEmailStored(email);
        return sendInvitation(apiClient, member.id);
      });
      showToast(`Invitation sent to ${invitation.email}`);
    } catch (error) {
      if (!isPlanLimitError(error)) {
        throw error;
      }
      openPaywall("invitations");
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      title={`Invite ${getFirstName(member.name)}`}
      initialValues={{ email: member.email ?? "" }}
      schema={invitationSchema}
      errorMessages={ERROR_MESSAGES}
      errorFields={ERROR_FIELDS}
      submitLabel="Send invitation"
      onSubmit={inviteMember}
    >
      <Text color="textSecondary">
        They get their login and a code to choose their own password. The code works once, for 7 days.
      </Text>
      <PersonalEmailField autoFocus={!member.email} />
    </FormSheet>
  );
}
