from datetime import datetime, timedelta

from crewslate.appointments.models import Appointment
from crewslate.appointments.schemas import AppointmentCreate, AppointmentUpdate
from crewslate.core.errors import ForbiddenError
from crewslate.jobs.assignments import update_assignments
from crewslate.jobs.models import Job
from crewslate.records.service import add_record, apply_update, check_records_exist, delete_record, get_record
from crewslate.records.transaction import RequestTransaction, Transaction
from crewslate.staff.models import StaffMember

# After a move, an arrival further than this from the appointment was for the previous time.
STALE_ARRIVAL_THRESHOLD = timedelta(hours=3)


async def create_appointment(transaction: Transaction, payload: AppointmentCreate) -> Appointment:
    """Deactivated staff are accepted, because the appointment may have been planned offline before the deactivation."""
    job = await get_record(transaction, Job, payload.job_id)
    await check_records_exist(transaction, StaffMember, set(payload.staff_ids))
    appointment = add_record(transaction, Appointment, payload)
    _mark_unread(transaction, appointment)
    await update_assignments(transaction, job)
    return appointment


async def update_appointment(transaction: Transaction, appointment: Appointment, payload: AppointmentUpdate) -> None:
    previous_values = apply_update(transaction, appointment, payload)
    if not previous_values:
        return
    _mark_unread(transaction, appointment)
    if "start" in previous_values:
        _remove_stale_arrivals(appointment)
    await check_records_exist(transaction, StaffMember, set(appointment.staff_ids))
    await update_assignments(transaction, await get_record(transaction, Job, appointment.job_id))
    if "job_id" in previous_values:
        await update_assignments(transaction, await get_record(transaction, Job, previous_values["job_id"]))


async def delete_appointment(transaction: Transaction, appointment: Appointment) -> None:
    await delete_record(transaction, appointment)
    await update_assignments(transaction, await get_record(transaction, Job, appointment.job_id))


def mark_read(transaction: RequestTransaction, appointment: Appointment, shown_start: datetime) -> None:
    """An appointment that has moved since the caller saw `shown_start` stays unread."""
    if appointment.start == shown_start:
        viewer_id = transaction.caller.viewer_id
        appointment.unread_by = [unread_id for unread_id in appointment.unread_by if unread_id != viewer_id]


def record_arrival(transaction: RequestTransaction, appointment: Appointment, arrived_at: datetime) -> None:
    """The caller's first arrival counts. A stale one, queued offline for the previous time, is ignored."""
    staff_id = transaction.caller.staff_id
    if staff_id is None:
        raise ForbiddenError("arrival requires role=staff, got role=owner")
    arrived_at = min(arrived_at, transaction.now)
    if not _is_arrival_stale(appointment, arrived_at):
        appointment.arrivals = {staff_id: arrived_at} | appointment.arrivals


def _remove_stale_arrivals(appointment: Appointment) -> None:
    appointment.arrivals = {
        staff_id: arrived_at
        for staff_id, arrived_at in appointment.arrivals.items()
        if not _is_arrival_stale(appointment, arrived_at)
    }


def _is_arrival_stale(appointment: Appointment, arrived_at: datetime) -> bool:
    has_moved = "start" in appointment.field_updated_at
    end = appointment.start + timedelta(minutes=appointment.duration_min)
    return has_moved and not appointment.start - STALE_ARRIVAL_THRESHOLD <= arrived_at <= end + STALE_ARRIVAL_THRESHOLD


def _mark_unread(transaction: Transaction, appointment: Appointment) -> None:
    appointment.unread_by = [transaction.business.owner_uid, *appointment.staff_ids]
