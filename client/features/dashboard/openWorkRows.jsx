import { AppointmentRow } from "@/components/records/AppointmentRow";
import { DocumentRow } from "@/components/records/DocumentRow";

/** @param {import("@/api/schema").components["schemas"]["AppointmentResponse"]} appointment */
export function renderAppointmentRow(appointment) {
  return <AppointmentRow key={appointment.id} appointment={appointment} hasDate={false} />;
}

/** @param {import("@/domain/documents/documentStatus").Document} document */
export function renderDocumentRow(document) {
  return (
    <DocumentRow key={document.id} document={document} title={document.recipient.name} subtitle={document.number} />
  );
}
