"""Generates the routine jobs of the last twelve months, whose revenue rises gently."""

from collections.abc import Iterator
from datetime import date, time
from itertools import cycle, groupby, islice, product

from dev.demo.content import DemoAppointment, DemoDocument, DemoJob, read_jobs, read_listed_customers, read_toml
from dev.demo.working_days import add_working_days

# Billed hours per member and day, oldest month first.
DAILY_HOURS_BY_MONTH = [4, 4.75, 4.5, 5.25, 5.75, 5.25, 6, 6.75, 6.5, 7.5, 7.25, 8.5]
# Positions, among a month's working days, on which a job ends.
COMPLETION_INDEXES = slice(0, 20, 5)
TEAMS = [["anna", "marek"], ["sara", "leo"], ["anna", "sara"], ["marek", "sara"], ["marek", "leo"], ["anna", "marek"]]
OVERRUN_HOURS = [0, 0.5, -0.25, 0.25, -0.5, 0, 0.75]
LAST_PAID_DAY = -10
# Coprime with the customer count, so that consecutive jobs go to different customers across the alphabet.
CUSTOMER_STRIDE = 23


def generate_history(today: date) -> list[DemoJob]:
    customer_names = [customer.record.name for customer in read_listed_customers() if customer.record.address]
    templates = cycle(read_toml("job_templates.toml")["templates"])
    teams, overruns = cycle(TEAMS), cycle(OVERRUN_HOURS)
    bookings = set(list_bookings(read_jobs()))
    jobs = []
    for job_index, (completion_day, daily_hours) in enumerate(_generate_schedule(today)):
        days = [completion_day - 1, completion_day]
        team = next(team for team in islice(teams, len(TEAMS)) if bookings.isdisjoint(product(days, team)))
        logged_hours = daily_hours + next(overruns)
        invoice_status = "paid" if completion_day <= LAST_PAID_DAY else "sent"
        jobs.append(
            DemoJob(
                **next(templates),
                customer=customer_names[job_index * CUSTOMER_STRIDE % len(customer_names)],
                status="done",
                planned_hours=dict.fromkeys(team, daily_hours * len(days)),
                appointments=[DemoAppointment(day=day, start=time(8), hours=logged_hours, staff=team) for day in days],
                documents=[DemoDocument(day=completion_day, kind="invoice", status=invoice_status)],
            )
        )
    return jobs


def list_bookings(jobs: list[DemoJob]) -> list[tuple[int, str]]:
    """Return the day and the staff key for each member of each appointment."""
    return [(appointment.day, key) for job in jobs for appointment in job.appointments for key in appointment.staff]


def _generate_schedule(today: date) -> Iterator[tuple[int, float]]:
    """Yield the completion day and the daily hours of each job, oldest first."""
    for month_age, days in groupby(range(-270, 0), lambda day: _get_month_age(today, day)):
        if month_age < len(DAILY_HOURS_BY_MONTH):
            for day in list(days)[COMPLETION_INDEXES]:
                yield day, DAILY_HOURS_BY_MONTH[-1 - month_age]


def _get_month_age(today: date, day: int) -> int:
    past_date = add_working_days(today, day)
    return (today.year - past_date.year) * 12 + today.month - past_date.month
