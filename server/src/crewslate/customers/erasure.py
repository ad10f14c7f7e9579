"""Erases the content of tombstones that can no longer be restored."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, select, union, update

from crewslate.appointments.models import Appointment
from crewslate.core.context import StorageAdapters
from crewslate.customers.models import Customer, CustomerNote
from crewslate.documents.models import Document, Issuer, Recipient
from crewslate.jobs.models import Job, JobSite
from crewslate.records.models import Record
from crewslate.records.transaction import open_tenant_transaction
from crewslate.time_entries.models import TimeEntry

RETENTION_PERIOD = timedelta(days=30)

# The JSON columns of a document are validated when they are read, and reject an empty name.
_ERASED_NAME = {"name": "erased"}

# Ids, references, dates and document numbers stay. Staff are deactivated and have no tombstones.
_ERASED_VALUES_BY_MODEL: dict[type[Record], dict[str, object]] = {
    Customer: {
        **dict.fromkeys(["company", "email", "phone", "address", "notes", "vat_id"]),
        "name": "",
        "tags": [],
        "contacts": [],
        "sites": [],
    },
    CustomerNote: {"text": ""},
    Job: {
        "title": "",
        "description": None,
        "site": JobSite(),
        "planned_hours": [],
        "material_lines": [],
        "recommended_price": None,
    },
    Appointment: {"staff_ids": [], "duration_min": 0, "unread_by": [], "arrivals": {}},
    TimeEntry: {"staff_id": None, "hours": 0, "hourly_cost": 0, "note": None},
    Document: {
        **dict.fromkeys(["margin_pct", "subtotal", "total", "vat_amount", "gross_total"], 0),
        "labour_lines": [],
        "material_lines": [],
        "note": None,
        "job_title": "",
        "issuer": Issuer.model_validate(dict.fromkeys(Issuer.model_fields) | _ERASED_NAME),
        "recipient": Recipient.model_validate(dict.fromkeys(Recipient.model_fields) | _ERASED_NAME),
    },
}


async def erase_expired_tombstones(adapters: StorageAdapters) -> None:
    """Erase each tombstone older than `RETENTION_PERIOD` once. Revisions stay, because devices hold no tombstones."""
    now = adapters.clock.get_time()
    queries = [select(model.business_id).where(_build_expiry_filter(model, now)) for model in _ERASED_VALUES_BY_MODEL]
    async with adapters.database.open_snapshot() as session:
        business_ids = (await session.scalars(union(*queries))).all()

    for business_id in business_ids:
        # The tenant lock keeps a restore at the end of the period from reviving a partly erased customer.
        async with open_tenant_transaction(adapters, business_id) as transaction:
            for model, erased_values in _ERASED_VALUES_BY_MODEL.items():
                await transaction.session.execute(
                    update(model)
                    .where(model.business_id == business_id, _build_expiry_filter(model, now))
                    .values(**erased_values, field_updated_at={}, erased_at=now)
                )


def _build_expiry_filter(model: type[Record], now: datetime) -> ColumnElement[bool]:
    return and_(model.deleted_at <= now - RETENTION_PERIOD, model.erased_at.is_(None))
