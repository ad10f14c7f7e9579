import { useMemo } from "react";

import { planPushes } from "@/domain/pushes/pushSchedule";
import { useNotificationSettings } from "@/store/notificationSettings";
import { usePushAllocation } from "@/store/pushAllocation";
import { useAreRecordsLoaded, useRecordsById } from "@/store/records";

/** The pushes that this phone should have scheduled. Null until everything that they depend on has been read. */
export function usePlannedPushes() {
  const allocation = usePushAllocation();
  const { permission, areRemindersOn, areTipsOn } = useNotificationSettings();
  const appointments = useRecordsById("appointments");
  const jobs = useRecordsById("jobs");
  const customers = useRecordsById("customers");
  const isLoaded = useAreRecordsLoaded(["appointments", "jobs", "customers"]) && permission !== null;

  return useMemo(() => {
    if (!isLoaded || !allocation) {
      return null;
    }
    const kinds = [areRemindersOn && "reminder", areTipsOn && "tip"].filter(Boolean);
    return planPushes({ allocation, records: { appointments, jobs, customers }, kinds, now: new Date() });
  }, [allocation, appointments, areRemindersOn, areTipsOn, customers, isLoaded, jobs]);
}
