import { router } from "expo-router";

import { countLimitedRecords, getPlan, getRemainingCapacity } from "@/domain/subscriptions/plans";

import { useAppConfig } from "./appConfig";
import { useClockValue } from "./clock";
import { useBusiness, useRecords } from "./records";

/** @returns {"free" | "trial" | "pro"} */
export function usePlan() {
  const business = useBusiness();
  return useClockValue((now) => getPlan(business, now));
}

/**
 * @param {string} [limit] What the free plan lacks: "customers", "jobs", "staff", "invitations", "watermark" or "pushes".
 * @param {string} [next] The URL to continue with after an upgrade. Without it, the Paywall goes back.
 */
export function openPaywall(limit, next) {
  router.push({ pathname: "/paywall", params: { limit, next } });
}

/** The counts that the free limits apply to. */
export function useRecordCounts() {
  return {
    customers: countLimitedRecords(useRecords("customers")),
    jobs: countLimitedRecords(useRecords("jobs")),
    staff: countLimitedRecords(useRecords("staff")),
  };
}

/** @param {"customers" | "jobs" | "staff"} collection */
export function usePlanLimit(collection) {
  const remainingCapacity = getRemainingCapacity({
    plan: usePlan(),
    freeLimit: useAppConfig()?.freeLimits[collection],
    records: useRecords(collection),
  });

  /** Opens the form at `url`, or the Paywall if the plan has no room for another record. */
  function openCreateForm(url) {
    if (remainingCapacity > 0) {
      router.push(url);
    } else {
      openPaywall(collection, url);
    }
  }

  return { remainingCapacity, openCreateForm };
}
