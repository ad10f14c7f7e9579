from uuid import UUID

from fastapi import APIRouter

from crewslate.appointments import service
from crewslate.appointments.collection import APPOINTMENTS
from crewslate.appointments.schemas import AppointmentResponse, ArrivalRequest, ReadRequest
from crewslate.records.dependencies import MemberTransaction
from crewslate.records.operations import get_visible_record
from crewslate.records.schemas import RecordResponse

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.post("/{appointment_id}/read", response_model=AppointmentResponse)
async def mark_read(appointment_id: UUID, payload: ReadRequest, transaction: MemberTransaction) -> RecordResponse:
    appointment = await get_visible_record(APPOINTMENTS, transaction.session, transaction.caller, appointment_id)
    if not transaction.is_replay:
        service.mark_read(transaction, appointment, payload.start)
    return APPOINTMENTS.build_response(transaction.caller, appointment)


@router.post("/{appointment_id}/arrival", response_model=AppointmentResponse)
async def record_arrival(
    appointment_id: UUID, payload: ArrivalRequest, transaction: MemberTransaction
) -> RecordResponse:
    appointment = await get_visible_record(APPOINTMENTS, transaction.session, transaction.caller, appointment_id)
    if not transaction.is_replay:
        service.record_arrival(transaction, appointment, payload.arrived_at)
    return APPOINTMENTS.build_response(transaction.caller, appointment)
