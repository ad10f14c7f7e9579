import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useRecordsById } from "@/store/records";
import { formatCount } from "@/utils/text";

import { StepScreen } from "./StepScreen";

const MIN_VISIBLE_SHARE = 0.03;

/**
 * The upload is the first half of the bar, and the customers' arrival through the change feed the second.
 *
 * @param {{ flow: import("./useImportFlow").ImportFlow }} props
 */
export function ProgressStep({ flow }) {
  const customersById = useRecordsById("customers");
  const customers = flow.listSelectedCustomers();
  const arrivedCount = customers.filter(({ id }) => customersById.has(id)).length;
  const percentage = Math.round(50 * (flow.uploadedShare + arrivedCount / customers.length));
  const uploadText = flow.uploadedShare < 1 ? "Sending…" : "Saving…";

  return (
    <StepScreen flow={flow}>
      <ScrollContent>
        <EmptyState
          icon="cloud-upload-outline"
          title={`Importing ${formatCount(customers.length, "customer")}`}
          message="Keep Crewslate open for a moment."
        >
          <ProgressBar
            share={Math.max(percentage / 100, MIN_VISIBLE_SHARE)}
            accessible
            role="progressbar"
            aria-label="Import progress"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
          />
          <Text variant="caption" color="textMuted" className="text-center">
            {arrivedCount > 0 ? `${arrivedCount} of ${customers.length} on this phone` : uploadText}
          </Text>
        </EmptyState>
      </ScrollContent>
    </StepScreen>
  );
}
