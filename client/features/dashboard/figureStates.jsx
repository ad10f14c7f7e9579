/** What stands beside or in place of the server's figures. `resource` is the result of `useDashboard`. */

import { formatDistance } from "date-fns";

import { Banner } from "@/components/Banner";
import { HintLine } from "@/components/HintLine";
import { LoadFailure } from "@/components/sync/LoadFailure";
import { useNow } from "@/store/clock";
import { useIsOffline } from "@/store/syncStore";
import { formatCount } from "@/utils/text";

/** True while nothing is cached and a response can still arrive. */
export function useIsFirstLoad({ data, error }) {
  return !useIsOffline() && !data && !error;
}

/** For a resource with nothing cached. */
export function MissingFigures({ resource, skeleton }) {
  const { error, refreshResource } = resource;
  if (useIsFirstLoad(resource)) {
    return skeleton;
  }
  return (
    <LoadFailure
      title="Couldn't load your figures"
      offlineMessage="Revenue and rankings appear as soon as you have signal."
      error={error}
      onRetry={refreshResource}
    />
  );
}

/** Gives the age of cached figures that cannot be refreshed. Renders nothing otherwise. */
export function StaleFiguresNotice({ resource: { fetchedAt, error, refreshResource } }) {
  const age = `${formatDistance(fetchedAt, useNow())} ago`;

  if (useIsOffline()) {
    return <HintLine icon="time-outline" message={`Figures updated ${age}`} />;
  }
  const message = `Couldn't update. These figures are from ${age}.`;
  return (
    error && (
      <Banner tone="neutral" icon="time-outline" message={message} actionLabel="Try again" onPress={refreshResource} />
    )
  );
}

/** @param {{ dashboard: import("@/domain/dashboard").Dashboard }} props */
export function OtherCurrencyNote({ dashboard: { currency, otherCurrencyInvoiceCount } }) {
  const text = `Figures in ${currency} leave out ${formatCount(otherCurrencyInvoiceCount, "invoice")} in another currency.`;
  return otherCurrencyInvoiceCount > 0 && <HintLine icon="information-circle-outline" message={text} />;
}
