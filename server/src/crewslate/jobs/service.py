from collections.abc import Sequence
from uuid import UUID

from crewslate.analytics.score_updates import invalidate_scores
from crewslate.appointments.models import Appointment
from crewslate.customers.lookup import resolve_customer
from crewslate.documents.copies import update_draft_copies
from crewslate.documents.models import Document
from crewslate.jobs.assignments import get_planned_staff_ids, update_assignments
from crewslate.jobs.models import Job
from crewslate.jobs.schemas import JobCreate, JobUpdate
from crewslate.records.service import add_record, apply_update, check_records_exist, list_records, write_tombstones
from crewslate.records.transaction import Transaction, mark_changed
from crewslate.staff.models import StaffMember
from crewslate.subscriptions.limits import check_plan_limit
from crewslate.time_entries.models import TimeEntry


async def create_job(transaction: Transaction, payload: JobCreate) -> Job:
    customer = await resolve_customer(transaction, payload.customer_id)
    await check_plan_limit(transaction, "jobs")
    job = add_record(transaction, Job, payload, customer_id=customer.id)
    _update_completion_time(job)
    if job.planned_hours:
        await _assign_planned_staff(transaction, job)
    if job.status == "done":
        invalidate_scores(transaction)
    return job


async def update_job(transaction: Transaction, job: Job, payload: JobUpdate) -> None:
    previous_values = apply_update(transaction, job, payload)
    if "customer_id" in previous_values:
        await _move_job(transaction, job, previous_values["customer_id"])
    if previous_values.keys() & {"customer_id", "title"}:
        await update_draft_copies(transaction, Job.id == job.id)
    if "planned_hours" in previous_values:
        await _assign_planned_staff(transaction, job)
    if "status" in previous_values:
        _update_completion_time(job)
        if "done" in (job.status, previous_values["status"]):
            invalidate_scores(transaction)


async def delete_job(transaction: Transaction, job: Job) -> None:
    await delete_jobs(transaction, [job], deleted_with_id=job.id)
    # Staff stop receiving a customer with whom they have no job left.
    mark_changed(await resolve_customer(transaction, job.customer_id))


async def delete_jobs(transaction: Transaction, jobs: Sequence[Job], deleted_with_id: UUID) -> None:
    """Delete `jobs` with their appointments, time entries and quotes. Invoices outlive their job."""
    job_ids = [job.id for job in jobs]
    appointments = await list_records(transaction, Appointment, Appointment.job_id.in_(job_ids))
    time_entries = await list_records(transaction, TimeEntry, TimeEntry.job_id.in_(job_ids))
    quotes = await list_records(transaction, Document, Document.job_id.in_(job_ids), Document.kind == "quote")
    write_tombstones(transaction, [*jobs, *appointments, *time_entries, *quotes], deleted_with_id)
    if any(job.status == "done" for job in jobs):
        invalidate_scores(transaction)


async def _move_job(transaction: Transaction, job: Job, previous_customer_id: UUID) -> None:
    customer = await resolve_customer(transaction, job.customer_id)
    job.customer_id = customer.id
    # The job's staff gain one customer and may lose the other.
    mark_changed(customer)
    mark_changed(await resolve_customer(transaction, previous_customer_id))


async def _assign_planned_staff(transaction: Transaction, job: Job) -> None:
    await check_records_exist(transaction, StaffMember, get_planned_staff_ids(job))
    await update_assignments(transaction, job)


def _update_completion_time(job: Job) -> None:
    job.completed_at = job.updated_at if job.status == "done" else None
