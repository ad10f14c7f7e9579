import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { useNow } from "@/store/clock";
import { useRecord, useRecordsById } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useViewerId } from "@/store/sessionStore";
import { toCalendarDate } from "@/utils/dates";

import { useDateParameter } from "../useDateParameter";
import { AppointmentForm } from "./AppointmentForm";
import { getDefaultDurationMin, getDefaultStart, listPlannedStaffIds } from "./appointmentSchema";

/**
 * With the `returnTo` parameter, it goes back to that path with the new appointment's `date`. It returns the `jobId`
 * parameter only if the appointment has that job, so that the calendar's filter does not hide it.
 */
export function NewAppointmentScreen() {
  // Fixed at mount, because coming back from the job form replaces the parameters.
  const [{ jobId, returnTo }] = useState(useLocalSearchParams());
  const { createRecord } = useRuntime();
  const ownerId = useViewerId();
  const job = useRecord("jobs", jobId);
  const appointment = {
    jobId: job?.id ?? null,
    start: getDefaultStart(useDateParameter(), useNow()),
    durationMin: getDefaultDurationMin(job),
    staffIds: listPlannedStaffIds(job, useRecordsById("staff")),
  };

  async function createAppointment(fields) {
    await createRecord("appointments", fields, { optimisticFields: { unreadBy: [ownerId, ...fields.staffIds] } });
    showToast("Appointment saved");
    if (returnTo) {
      const params = { date: toCalendarDate(fields.start), ...(fields.jobId === jobId && { jobId }) };
      router.dismissTo({ pathname: returnTo, params });
    } else {
      closeScreen();
    }
  }

  return <AppointmentForm title="New appointment" appointment={appointment} onSave={createAppointment} />;
}
