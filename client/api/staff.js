/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * Repeating the request with the same `member.id` returns the stored member with a null `password`.
 *
 * @param {Schemas["StaffCreate"]} member
 * @returns {Promise<Schemas["StaffCredentialsResponse"]>}
 */
export async function createStaffMember(apiClient, member) {
  return (await apiClient.post("/staff", member)).data;
}

/** @returns {Promise<Schemas["StaffCredentialsResponse"]>} */
export async function regeneratePassword(apiClient, staffId) {
  return (await apiClient.post(`/staff/${staffId}/password`)).data;
}

/** @returns {Promise<Schemas["InvitationResponse"]>} */
export async function sendInvitation(apiClient, staffId) {
  return (await apiClient.post(`/staff/${staffId}/invitations`)).data;
}
