"""Reads and validates the files in `data/`. A `day` is an offset in working days from today."""

import csv
import tomllib
from datetime import time
from decimal import Decimal
from pathlib import Path
from typing import Any

from crewslate.core.schemas import RequestSchema
from crewslate.customers.schemas import CustomerCreate
from crewslate.documents.models import DocumentKind, DocumentStatus
from crewslate.jobs.models import JobStatus, MaterialLine, ProjectType
from crewslate.staff.schemas import StaffCreate

DATA_DIRECTORY = Path(__file__).parent / "data"
REGISTRATION_DAY = -640


class DemoStaffMember(RequestSchema):
    record: StaffCreate
    arrival_delays_min: list[int]


class DemoNote(RequestSchema):
    day: int
    text: str


class DemoCustomer(RequestSchema):
    record: CustomerCreate
    created_day: int
    deleted_day: int | None = None
    dated_notes: tuple[DemoNote, ...] = ()


class DemoAppointment(RequestSchema):
    day: int
    start: time
    hours: Decimal
    staff: list[str]
    is_unread: bool = False


class DemoDocument(RequestSchema):
    day: int
    kind: DocumentKind
    status: DocumentStatus


class DemoJob(RequestSchema):
    title: str
    customer: str
    project_type: ProjectType
    status: JobStatus
    description: str | None = None
    site_index: int = 0
    planned_hours: dict[str, Decimal]
    material_lines: tuple[MaterialLine, ...] = ()
    appointments: tuple[DemoAppointment, ...] = ()
    documents: tuple[DemoDocument, ...] = ()

    @property
    def created_day(self) -> int:
        return min(0, *(event.day for event in self.appointments + self.documents)) - 2


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def read_profile() -> dict[str, Any]:
    return dict(read_toml("business.toml")["profile"])


def read_staff() -> dict[str, DemoStaffMember]:
    return {key: DemoStaffMember(**member) for key, member in read_toml("business.toml")["staff"].items()}


def read_listed_customers() -> list[DemoCustomer]:
    customers = []
    with (DATA_DIRECTORY / "customers.csv").open(encoding="utf-8", newline="") as file:
        for row_index, row in enumerate(csv.DictReader(file)):
            tag = row.pop("tag")
            record = CustomerCreate(**{name: value for name, value in row.items() if value}, tags=[tag] if tag else [])
            customers.append(DemoCustomer(record=record, created_day=REGISTRATION_DAY + 6 * row_index))
    return customers


def read_detailed_customers() -> list[DemoCustomer]:
    return [DemoCustomer(**customer) for customer in read_toml("customers.toml")["customers"]]


def read_jobs() -> list[DemoJob]:
    return [DemoJob(**job) for name in ("closed_jobs.toml", "open_jobs.toml") for job in read_toml(name)["jobs"]]
