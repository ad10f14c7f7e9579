import { IconButton } from "@/components/IconButton";
import { useRecordDeletion } from "@/components/records/useRecordDeletion";

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment }} props */
export function DeleteAppointmentButton({ appointment }) {
  const confirmDeletion = useRecordDeletion("appointments");

  function deleteAppointment() {
    const calendarsText = appointment.staffIds.length > 0 ? "your calendar and the team's" : "your calendar";
    return confirmDeletion(appointment.id, {
      title: "Delete this appointment?",
      message: `It's removed from ${calendarsText}, with its reminder. The job and its logged hours stay.`,
      successMessage: "Appointment deleted",
    });
  }

  return <IconButton icon="trash-outline" label="Delete appointment" onPress={deleteAppointment} />;
}
