"""Which staff members are assigned to a job, and so which jobs and customers they receive."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_

from crewslate.appointments.models import Appointment
from crewslate.customers.models import Customer
from crewslate.jobs.models import Job, JobAssignment
from crewslate.records.service import get_record, list_records
from crewslate.records.transaction import Transaction, mark_changed


async def update_assignments(transaction: Transaction, job: Job) -> None:
    """Call after a change to the planned hours or appointments of `job`."""
    staff_ids = await _list_named_staff_ids(transaction, job)
    query = select(JobAssignment).where(JobAssignment.business_id == job.business_id, JobAssignment.job_id == job.id)
    assignments = (await transaction.session.scalars(query)).all()
    if staff_ids == {assignment.staff_id for assignment in assignments if assignment.is_current}:
        return

    for assignment in assignments:
        assignment.is_current = assignment.staff_id in staff_ids
    transaction.session.add_all(
        JobAssignment(business_id=job.business_id, job_id=job.id, staff_id=staff_id, is_current=True)
        for staff_id in staff_ids - {assignment.staff_id for assignment in assignments}
    )
    mark_changed(job)
    mark_changed(await get_record(transaction, Customer, job.customer_id))


def build_job_filter(staff_id: UUID) -> ColumnElement[bool]:
    # Uncorrelated: PostgreSQL costs an EXISTS once per row, which makes it JIT-compile each query of a first sync.
    job_keys = select(JobAssignment.business_id, JobAssignment.job_id).where(
        JobAssignment.staff_id == staff_id, JobAssignment.is_current
    )
    return tuple_(Job.business_id, Job.id).in_(job_keys)


def build_customer_filter(staff_id: UUID) -> ColumnElement[bool]:
    customer_keys = select(Job.business_id, Job.customer_id).where(Job.deleted_at.is_(None), build_job_filter(staff_id))
    return tuple_(Customer.business_id, Customer.id).in_(customer_keys)


def get_planned_staff_ids(job: Job) -> set[UUID]:
    return {line.staff_id for line in job.planned_hours if line.staff_id}


async def _list_named_staff_ids(transaction: Transaction, job: Job) -> set[UUID]:
    appointments = await list_records(transaction, Appointment, Appointment.job_id == job.id)
    return get_planned_staff_ids(job).union(*(appointment.staff_ids for appointment in appointments))
