import { differenceInDays } from "date-fns";

const PROMPT_DOCUMENT_COUNT = 5;
const PROMPT_INTERVAL_DAYS = 90;

/** @typedef {{ documentIds: string[], promptedAt: string | null }} RatingHistory */

/**
 * The prompt is due from the 5th distinct document on, at most once in 90 days.
 *
 * @param {RatingHistory | undefined} history
 * @returns {{ history: RatingHistory, isPromptDue: boolean }}
 */
export function addGeneratedDocument({ documentIds = [], promptedAt = null } = {}, documentId, now) {
  const distinctIds = [...new Set([...documentIds, documentId])].slice(0, PROMPT_DOCUMENT_COUNT);
  const hasIntervalElapsed = promptedAt === null || differenceInDays(now, promptedAt) >= PROMPT_INTERVAL_DAYS;
  const isPromptDue = distinctIds.length === PROMPT_DOCUMENT_COUNT && hasIntervalElapsed;
  return {
    history: { documentIds: distinctIds, promptedAt: isPromptDue ? now.toISOString() : promptedAt },
    isPromptDue,
  };
}
