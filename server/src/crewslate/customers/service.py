from crewslate.customers.lookup import resolve_customer
from crewslate.customers.models import Customer, CustomerNote
from crewslate.customers.schemas import CustomerCreate, CustomerNoteCreate, CustomerUpdate
from crewslate.documents.copies import update_draft_copies
from crewslate.documents.models import Recipient
from crewslate.jobs.models import Job
from crewslate.jobs.service import delete_jobs
from crewslate.records.service import add_record, apply_update, list_records, write_tombstones
from crewslate.records.transaction import Transaction
from crewslate.subscriptions.limits import check_plan_limit


async def create_customer(transaction: Transaction, payload: CustomerCreate) -> Customer:
    await check_plan_limit(transaction, "customers")
    return add_record(transaction, Customer, payload)


async def update_customer(transaction: Transaction, customer: Customer, payload: CustomerUpdate) -> None:
    previous_values = apply_update(transaction, customer, payload)
    if previous_values.keys() & Recipient.model_fields.keys():
        await update_draft_copies(transaction, Job.customer_id == customer.id)


async def delete_customer(transaction: Transaction, customer: Customer) -> None:
    notes = await list_records(transaction, CustomerNote, CustomerNote.customer_id == customer.id)
    jobs = await list_records(transaction, Job, Job.customer_id == customer.id)
    await delete_jobs(transaction, jobs, deleted_with_id=customer.id)
    write_tombstones(transaction, [customer, *notes], deleted_with_id=customer.id)


async def create_note(transaction: Transaction, payload: CustomerNoteCreate) -> CustomerNote:
    customer = await resolve_customer(transaction, payload.customer_id)
    return add_record(transaction, CustomerNote, payload, customer_id=customer.id)
