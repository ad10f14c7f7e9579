import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useIsOffline } from "@/store/syncStore";

/** Loads the billing adapter's offers, and again when the connection changes. `status` is "loading", "loaded" or "failed". */
export function useOffers() {
  const { billing } = useAdapters();
  const isOffline = useIsOffline();
  const [{ status, offers }, setState] = useState({ status: "loading", offers: [] });

  const loadOffers = useCallback(() => {
    billing.getOffers().then(
      (loadedOffers) => setState({ status: "loaded", offers: loadedOffers }),
      () => setState({ status: "failed", offers: [] }),
    );
  }, [billing]);

  useEffect(loadOffers, [isOffline, loadOffers]);

  return {
    status,
    paidOffers: offers.filter(({ planId }) => planId !== "trial"),
    trialOffer: offers.find(({ planId }) => planId === "trial"),
    loadOffers,
  };
}
