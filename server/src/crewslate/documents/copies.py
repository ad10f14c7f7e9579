"""The job title, issuer and recipient on a document, which follow their sources while it is a draft."""

from sqlalchemy import ColumnElement, and_, select

from crewslate.businesses.models import Business
from crewslate.customers.models import Customer
from crewslate.documents.models import Document, Issuer, Recipient
from crewslate.jobs.models import Job
from crewslate.records.transaction import Transaction


def copy_sources(document: Document, business: Business, job: Job, customer: Customer) -> None:
    """A deleted source leaves its last copy in place, because the content of a tombstone gets erased."""
    document.issuer = Issuer.model_validate(business, from_attributes=True)
    if job.deleted_at is None:
        document.job_title = job.title
    if customer.deleted_at is None:
        document.customer_id = customer.id
        document.recipient = Recipient.model_validate(customer, from_attributes=True)


async def update_draft_copies(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Call after a change to a source. `conditions` on `Job` select the affected drafts."""
    rows = await transaction.session.execute(
        select(Document, Job, Customer)
        .join(Job, and_(Job.business_id == Document.business_id, Job.id == Document.job_id))
        .join(Customer, and_(Customer.business_id == Job.business_id, Customer.id == Job.customer_id))
        .where(Document.business_id == transaction.business.id, Document.status == "draft", *conditions)
        .where(Document.deleted_at.is_(None))
    )
    for document, job, customer in rows:
        copy_sources(document, transaction.business, job, customer)
