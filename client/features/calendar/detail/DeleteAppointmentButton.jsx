import { IconButton } from "@/components/IconButton";
import { closeScreen } from "@/components/layout/navigation";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { useRuntime } from "@/store/runtime";

/** @param {{ appointment: import("@/domain/appointmentInterval").Appointment }} props */
export function DeleteAppointmentButton({ appointment }) {
  const { deleteRecord } = useRuntime();

  async function deleteAppointment() {
    const calendarsText = appointment.staffIds.length > 0 ? "your calendar and the team's" : "your calendar";
    const isConfirmed = await confirmAction({
      title: "Delete this appointment?",
      message: `It's removed from ${calendarsText}, with its reminder. The job and its logged hours stay.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      closeScreen();
      await runWithFeedback(() => deleteRecord("appointments", appointment.id), "Appointment deleted");
    }
  }

  return <IconButton icon="trash-outline" label="Delete appointment" onPress={deleteAppointment} />;
}
