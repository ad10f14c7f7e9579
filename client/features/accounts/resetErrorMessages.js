/** The user's words for a refused request for a reset code. */
export const RESET_ERROR_MESSAGES = {
  mail_not_configured: "E-mail isn't set up for Crewslate yet, so we can't send a code. Contact support.",
  mail_unavailable: "We can't send e-mail right now. Try again in a few minutes.",
};
