import { useLocalSearchParams } from "expo-router";

import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { DeletedRecordBanner, useEditedRecord } from "@/components/records/editedRecord";
import { RecordNotFound } from "@/components/records/RecordNotFound";
import { useRuntime } from "@/store/runtime";
import { useViewerId } from "@/store/sessionStore";

import { AppointmentForm } from "./AppointmentForm";

export function EditAppointmentScreen() {
  const { id: appointmentId } = useLocalSearchParams();
  const { record: appointment, isDeleted } = useEditedRecord("appointments", appointmentId);
  const { updateRecord } = useRuntime();
  const ownerId = useViewerId();

  async function updateAppointment({ staffIds }, changedFields) {
    const optimisticFields = { unreadBy: [ownerId, ...staffIds] };
    await updateRecord("appointments", appointmentId, changedFields, { optimisticFields });
    showToast("Appointment saved");
    closeScreen();
  }

  if (!appointment) {
    return <RecordNotFound title="This appointment was deleted" />;
  }
  return (
    <AppointmentForm
      title="Edit appointment"
      appointment={appointment}
      leadingContent={isDeleted && <DeletedRecordBanner />}
      onSave={updateAppointment}
    />
  );
}
