"""Seeds quotes and invoices."""

from datetime import timedelta

from crewslate.documents.models import LabourLine
from crewslate.documents.schemas import DocumentContent, DocumentCreate, StatusChange
from crewslate.documents.service import create_document
from crewslate.documents.status import change_status
from crewslate.jobs.models import Job
from dev.demo.content import DemoDocument, DemoJob
from dev.demo.context import SeedContext

# Working days until a sent document is accepted, paid or voided.
RESPONSE_DAY_COUNT = 8


async def seed_documents(context: SeedContext, seeded_jobs: list[tuple[Job, DemoJob]]) -> None:
    """Documents are created in date order, so that their numbers rise with their dates."""
    entries = [(document, job, demo_job) for job, demo_job in seeded_jobs for document in demo_job.documents]
    for demo_document, job, demo_job in sorted(entries, key=lambda entry: entry[0].day):
        transaction = context.backdate_transaction(demo_document.day)
        document = await create_document(transaction, _build_payload(context, demo_document, job, demo_job))
        if demo_document.status == "draft":
            continue
        await transaction.session.flush()  # Applies the column default of `status`.
        content = DocumentContent.model_validate(document, from_attributes=True)
        await change_status(transaction, document, StatusChange(status="sent", shown_content=content))
        response_transaction = context.backdate_transaction(demo_document.day + RESPONSE_DAY_COUNT)
        await change_status(response_transaction, document, StatusChange(status=demo_document.status))


def _build_payload(context: SeedContext, demo_document: DemoDocument, job: Job, demo_job: DemoJob) -> DocumentCreate:
    business = context.transaction.business
    issued_at = context.get_date(demo_document.day)
    is_invoice = demo_document.kind == "invoice"
    member_hours = [(context.staff[key], hours) for key, hours in demo_job.planned_hours.items()]
    return DocumentCreate(
        id=context.generate_id(),
        job_id=job.id,
        kind=demo_document.kind,
        currency=business.currency,
        labour_lines=[
            LabourLine(staff_id=member.id, description=f"Labour, {member.name}", hours=hours, rate=member.hourly_rate)
            for member, hours in member_hours
        ],
        material_lines=job.material_lines,
        margin_pct=business.default_margin_pct,
        vat_pct=business.default_vat_pct,
        issued_at=issued_at,
        due_at=issued_at + timedelta(days=business.payment_term_days) if is_invoice else None,
        service_date=context.get_date(demo_job.appointments[-1].day) if is_invoice else None,
    )
