from uuid import UUID

from crewslate.core.errors import ForbiddenError, NotFoundError
from crewslate.jobs.models import Job, JobAssignment
from crewslate.records.service import add_record, get_record
from crewslate.records.transaction import RequestTransaction, Transaction
from crewslate.staff.models import StaffMember
from crewslate.time_entries.models import TimeEntry
from crewslate.time_entries.schemas import TimeEntryCreate


async def create_time_entry(transaction: RequestTransaction, payload: TimeEntryCreate) -> TimeEntry:
    if transaction.caller.staff_id:
        await _check_staff_access(transaction, transaction.caller.staff_id, payload)
    await get_record(transaction, Job, payload.job_id)
    staff_id = payload.staff_id or transaction.caller.staff_id
    hourly_cost = await _get_hourly_cost(transaction, staff_id)
    return add_record(transaction, TimeEntry, payload, staff_id=staff_id, hourly_cost=hourly_cost)


async def _check_staff_access(transaction: Transaction, staff_id: UUID, payload: TimeEntryCreate) -> None:
    if payload.staff_id not in (None, staff_id):
        raise ForbiddenError(f"staffId must be the caller's own, got {payload.staff_id}")
    # A past assignment counts, so that hours logged offline still arrive after the owner has replanned.
    if not await transaction.session.get(JobAssignment, (transaction.business.id, payload.job_id, staff_id)):
        raise NotFoundError(f"jobs has no record with id={payload.job_id}")


async def _get_hourly_cost(transaction: Transaction, staff_id: UUID | None) -> int:
    if staff_id is None:
        return transaction.business.default_hourly_rate or 0
    return (await get_record(transaction, StaffMember, staff_id)).hourly_cost
