/** The logo is cached as a data URI, so that a PDF can embed it offline. */

import { useEffect, useRef } from "react";

import { fetchLogoDataUri } from "@/api/businesses";

import { useBusiness } from "./records";
import { useRuntime } from "./runtime";
import { userValues, useUserValue } from "./storedValues";
import { useSyncStore } from "./syncStore";

const VALUE_NAME = "businessLogo";

/** @returns {string | null} A data URI. A replaced logo stays until its successor has been downloaded. */
export function useBusinessLogo() {
  return useUserValue(VALUE_NAME)?.dataUri ?? null;
}

/** Keeps the cached logo in step with the business's `logoUrl`. Mounted once. */
export function BusinessLogoRefresh() {
  const { apiClient } = useRuntime();
  // Undefined before the first pull and for staff, and null for a business without a logo.
  const logoUrl = useBusiness()?.logoUrl;
  const cachedUrl = useUserValue(VALUE_NAME)?.logoUrl ?? null;
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  const requestedUrlRef = useRef(undefined);

  useEffect(() => {
    async function cacheLogo() {
      try {
        const dataUri = logoUrl && (await fetchLogoDataUri(apiClient));
        if (requestedUrlRef.current === logoUrl) {
          await userValues.setValue(VALUE_NAME, { logoUrl, dataUri });
        }
      } catch {
        // The next change of `lastSyncedAt` repeats the download.
        requestedUrlRef.current = undefined;
      }
    }

    const isRequested = requestedUrlRef.current === logoUrl;
    requestedUrlRef.current = logoUrl;
    if (logoUrl !== undefined && logoUrl !== cachedUrl && !isRequested) {
      cacheLogo();
    }
  }, [apiClient, logoUrl, cachedUrl, lastSyncedAt]);

  return null;
}
