"""Seeds a job with its appointments, arrivals and time entries."""

from datetime import timedelta

from crewslate.appointments.models import Appointment
from crewslate.appointments.schemas import AppointmentCreate
from crewslate.appointments.service import create_appointment, mark_read, record_arrival
from crewslate.customers.models import Customer
from crewslate.jobs.models import Job, JobSite, PlannedHoursLine
from crewslate.jobs.schemas import JobCreate, JobUpdate
from crewslate.jobs.service import create_job, update_job
from crewslate.time_entries.schemas import TimeEntryCreate
from crewslate.time_entries.service import create_time_entry
from dev.demo.content import DemoAppointment, DemoJob
from dev.demo.context import SeedContext


async def seed_job(context: SeedContext, demo_job: DemoJob) -> Job:
    customer = context.customers[demo_job.customer]
    payload = JobCreate(
        id=context.generate_id(),
        customer_id=customer.id,
        title=demo_job.title,
        project_type=demo_job.project_type,
        description=demo_job.description,
        site=_build_site(customer, demo_job.site_index),
        planned_hours=[
            PlannedHoursLine(staff_id=context.staff[key].id, hours=hours)
            for key, hours in demo_job.planned_hours.items()
        ],
        material_lines=demo_job.material_lines,
    )
    job = await create_job(context.backdate_transaction(demo_job.created_day), payload)
    for demo_appointment in demo_job.appointments:
        appointment = await _seed_appointment(context, job, demo_appointment, demo_job.created_day)
        if demo_appointment.day < 0:
            _seed_arrivals(context, appointment, demo_appointment)
            await _seed_time_entries(context, job, demo_appointment)
    return job


async def seed_job_status(context: SeedContext, job: Job, demo_job: DemoJob) -> None:
    past_days = [appointment.day for appointment in demo_job.appointments if appointment.day < 0]
    transaction = context.backdate_transaction(max(past_days, default=demo_job.created_day))
    await update_job(transaction, job, JobUpdate(status=demo_job.status, updated_at=transaction.now))


def _build_site(customer: Customer, site_index: int) -> JobSite:
    if not customer.sites:
        return JobSite(address=customer.address)
    site = customer.sites[site_index]
    return JobSite(address=site.address, access_note=site.access_note)


async def _seed_appointment(
    context: SeedContext, job: Job, demo_appointment: DemoAppointment, created_day: int
) -> Appointment:
    members = [context.staff[key] for key in demo_appointment.staff]
    payload = AppointmentCreate(
        id=context.generate_id(),
        job_id=job.id,
        staff_ids=[member.id for member in members],
        start=context.get_time(demo_appointment.day, demo_appointment.start),
        duration_min=int(demo_appointment.hours * 60),
    )
    appointment = await create_appointment(context.backdate_transaction(created_day), payload)
    if not demo_appointment.is_unread:
        for viewer in [None, *members]:
            mark_read(context.backdate_transaction(created_day, viewer), appointment, appointment.start)
    return appointment


def _seed_arrivals(context: SeedContext, appointment: Appointment, demo_appointment: DemoAppointment) -> None:
    for key in demo_appointment.staff:
        arrived_at = appointment.start + timedelta(minutes=next(context.arrival_delays_min[key]))
        record_arrival(context.backdate_transaction(demo_appointment.day, context.staff[key]), appointment, arrived_at)


async def _seed_time_entries(context: SeedContext, job: Job, demo_appointment: DemoAppointment) -> None:
    day, hours = demo_appointment.day, demo_appointment.hours
    for key in demo_appointment.staff:
        payload = TimeEntryCreate(
            id=context.generate_id(),
            job_id=job.id,
            staff_id=context.staff[key].id,
            date=context.get_date(day),
            hours=hours,
        )
        await create_time_entry(context.backdate_transaction(day), payload)
