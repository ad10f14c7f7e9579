import { useAdapters } from "@/adapters/AdaptersContext";
import { addGeneratedDocument } from "@/domain/ratingPrompt";

import { deviceValues } from "./storedValues";

const VALUE_NAME = "ratingHistory";

export function useRatingPrompt() {
  const { storeReview } = useAdapters();

  /** Never rejects: the user did not ask for the prompt, so its failure is not reported. */
  async function recordGeneratedDocument(documentId) {
    const storedHistory = deviceValues.getValue(VALUE_NAME);
    const { history, isPromptDue } = addGeneratedDocument(storedHistory, documentId, new Date());
    await deviceValues.setValue(VALUE_NAME, history);
    if (isPromptDue) {
      await storeReview.requestReview().catch(() => {});
    }
  }

  return { recordGeneratedDocument };
}
