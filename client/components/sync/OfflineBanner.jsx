import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";

import { Banner } from "../Banner";

/** `activity` is what needs the connection: "Importing". Renders nothing while online. */
export function OfflineBanner({ activity }) {
  const { requestSync } = useRuntime();

  return (
    useIsOffline() && (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={`You're offline. ${activity} needs a connection.`}
        actionLabel="Try again"
        onPress={requestSync}
      />
    )
  );
}
