from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast

from crewslate.appointments import schemas, service
from crewslate.appointments.models import Appointment
from crewslate.records.collection import Collection, StaffAccess


def build_appointment_filter(staff_id: UUID) -> ColumnElement[bool]:
    # A substring test on the JSON text is exact for UUIDs, and portable, which JSON containment is not.
    return cast(Appointment.staff_ids, Text).contains(str(staff_id))


def redact_appointment(response: schemas.AppointmentResponse, staff_id: UUID) -> None:
    response.unread_by = [staff_id] if staff_id in response.unread_by else []
    response.arrivals = {staff_id: response.arrivals[staff_id]} if staff_id in response.arrivals else {}


APPOINTMENTS = Collection(
    model=Appointment,
    create_schema=schemas.AppointmentCreate,
    update_schema=schemas.AppointmentUpdate,
    response_schema=schemas.AppointmentResponse,
    create_record=service.create_appointment,
    update_record=service.update_appointment,
    delete_record=service.delete_appointment,
    staff_access=StaffAccess(
        response_schema=schemas.AppointmentResponse,
        build_filter=build_appointment_filter,
        redact_response=redact_appointment,
    ),
)
