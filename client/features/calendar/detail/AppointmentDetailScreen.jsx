import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { Button } from "@/components/Button";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { runWithFeedback } from "@/components/overlays/toast";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { canRecordArrival } from "@/domain/appointments/appointmentInterval";
import { useAppointmentActions } from "@/store/appointmentActions";
import { useNow } from "@/store/clock";
import { useRecord } from "@/store/records";
import { useIsOwner, useViewerId } from "@/store/sessionStore";

import { AppointmentSummary } from "./AppointmentSummary";
import { DeleteAppointmentButton } from "./DeleteAppointmentButton";
import { DeviceCalendarRow } from "./DeviceCalendarRow";
import { JobDetails } from "./JobDetails";
import { TeamArrivals } from "./TeamArrivals";

export function AppointmentDetailScreen() {
  const { id: appointmentId } = useLocalSearchParams();
  const appointment = useRecord("appointments", appointmentId);
  const isOwner = useIsOwner();

  if (appointment) {
    return <AppointmentDetail appointment={appointment} />;
  }
  return isOwner ? (
    <RecordNotFound title="This appointment was deleted" />
  ) : (
    <RecordNotFound
      icon="calendar-clear-outline"
      title="No longer in your calendar"
      message="This appointment was deleted, or given to someone else."
    />
  );
}

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment }} props */
function AppointmentDetail({ appointment }) {
  const job = useRecord("jobs", appointment.jobId);
  const customer = useRecord("customers", job?.customerId);
  const isOwner = useIsOwner();
  const hasArrived = useViewerId() in appointment.arrivals;
  const canArrive = canRecordArrival(appointment, useNow()) && !hasArrived && job?.status !== "cancelled";
  const { recordArrival } = useAppointmentActions();
  useReadMarker(appointment);

  const confirmArrival = () => runWithFeedback(() => recordArrival(appointment), "Arrival recorded");
  const header = (
    <StackHeader title="Appointment">{isOwner && <DeleteAppointmentButton appointment={appointment} />}</StackHeader>
  );
  const footer = isOwner ? (
    <Button
      label="Edit appointment"
      icon="create-outline"
      onPress={() => router.push(`/appointments/${appointment.id}/edit`)}
    />
  ) : (
    canArrive && <Button label="I've arrived" icon="checkmark" onPress={confirmArrival} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent isRefreshable>
        <AppointmentSummary appointment={appointment} job={job} customer={customer} />
        {job && <JobDetails job={job} customer={customer} />}
        <TeamArrivals appointment={appointment} />
        <DeviceCalendarRow appointmentId={appointment.id} />
      </ScrollContent>
    </Screen>
  );
}

/** Marks each version of the appointment once. Following `unreadBy` instead would repeat a rejected marker forever. */
function useReadMarker(appointment) {
  const { markRead } = useAppointmentActions();
  const isFocused = useIsFocused();
  const markShownVersion = useEffectEvent(() => runWithFeedback(() => markRead([appointment])));

  useEffect(() => {
    if (isFocused) {
      markShownVersion();
    }
  }, [isFocused, appointment.id, appointment.updatedAt]);
}
