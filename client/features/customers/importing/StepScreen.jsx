import { ErrorBanner } from "@/components/Banner";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { useIsOffline } from "@/store/syncStore";

/**
 * The frame of an import step. The reason why its `actions` fail or are disabled appears above them.
 *
 * @param {{ flow: import("./useImportFlow").ImportFlow }} props
 */
export function StepScreen({ flow, title = "Import customers", actions, children }) {
  const { hasPreviousStep, openPreviousStep, errorMessage } = flow;
  const isOffline = useIsOffline();
  const header = hasPreviousStep ? (
    <StackHeader title={title} onBack={openPreviousStep} />
  ) : (
    <StackHeader title={title} isModal />
  );
  const footer = actions && (
    <>
      <OfflineBanner activity="Importing" />
      {!isOffline && <ErrorBanner message={errorMessage} />}
      {actions}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
