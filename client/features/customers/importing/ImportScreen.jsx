import { usePreventRemove } from "expo-router/react-navigation";

import { ColumnsStep } from "./ColumnsStep";
import { ContactsStep } from "./ContactsStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";
import { ReviewStep } from "./ReviewStep";
import { SourceStep } from "./SourceStep";
import { useImportFlow } from "./useImportFlow";

const STEPS = {
  source: SourceStep,
  contacts: ContactsStep,
  columns: ColumnsStep,
  review: ReviewStep,
  importing: ProgressStep,
  result: ResultStep,
};

export function ImportScreen() {
  const flow = useImportFlow();
  const Step = STEPS[flow.step];
  // The back swipe and the hardware back key go back one step.
  usePreventRemove(flow.hasPreviousStep, flow.openPreviousStep);

  return <Step flow={flow} />;
}
