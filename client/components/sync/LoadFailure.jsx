import { describeError } from "@/domain/errorMessages";
import { useIsOffline } from "@/store/syncStore";

import { Button } from "../Button";
import { EmptyState } from "../EmptyState";

/** Stands in for content that only the server has. `error` is required unless the device is offline. */
export function LoadFailure({ title, offlineMessage, error, errorMessages, onRetry }) {
  const stateProps = useIsOffline()
    ? { icon: "cloud-offline-outline", tone: "neutral", title: "You're offline", message: offlineMessage }
    : { icon: "alert-circle-outline", tone: "danger", title, message: describeError(error, errorMessages) };

  return (
    <EmptyState {...stateProps}>
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
