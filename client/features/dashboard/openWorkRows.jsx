import { AppointmentRow } from "@/components/records/AppointmentRow";
import { DocumentRow } from "@/components/records/DocumentRow";

export function renderVisitRow(appointment) {
  return <AppointmentRow key={appointment.id} appointment={appointment} />;
}

/** @param {import("@/domain/documentStatus").Document} document */
export function renderDocumentRow(document) {
  return (
    <DocumentRow key={document.id} document={document} title={document.recipient.name} subtitle={document.number} />
  );
}
