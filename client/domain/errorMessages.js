import { ApiError, isConnectionError } from "@/api/errors";

const MESSAGES_BY_CODE = {
  dependency_rejected: "This is waiting for another change that couldn't be saved.",
  document_changed: "The document was changed on another device. Check it, then mark it as sent again.",
  document_frozen: "This document is no longer a draft, so it can't be changed. Duplicate it to correct it.",
  forbidden: "Only the owner can do this.",
  invalid_input: "Some of these details weren't accepted. Check them and try again.",
  invalid_status_transition: "The status was changed on another device.",
  invoice_not_deletable: "An invoice can't be deleted. Mark it as void instead.",
  not_found: "This is no longer available to you.",
  payload_too_large: "This is too large to send.",
  plan_limit_reached: "The free plan has no room for this.",
  record_deleted: "This was deleted on another device.",
  superseded: "A newer edit from another device was kept instead.",
  too_many_attempts: "Too many attempts. Wait 15 minutes and try again.",
  too_many_lines: "A quote or invoice has room for 500 lines.",
  total_too_large: "The total is too large. Keep it under 1 billion.",
};

/**
 * Returns the user's words for a failed request, a rejected mutation or a failed storage write.
 *
 * @param {Record<string, string>} [messagesByCode] Messages for the codes that only one screen meets.
 */
export function describeError(error, messagesByCode = {}) {
  if (isConnectionError(error)) {
    return "This needs a connection. Check your signal and try again.";
  }
  const isServerFault = error instanceof ApiError || error.status >= 500;
  const defaultMessage = isServerFault
    ? "Something went wrong on our side. Try again in a moment."
    : "That didn't work. Check that your phone has free storage and try again.";
  return messagesByCode[error.code] ?? MESSAGES_BY_CODE[error.code] ?? defaultMessage;
}
