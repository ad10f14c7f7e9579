"""Seeds the staff and the customers."""

from itertools import cycle

from crewslate.customers.schemas import CustomerNoteCreate
from crewslate.customers.service import create_customer, create_note, delete_customer
from crewslate.staff.service import create_staff_member
from dev.demo.content import REGISTRATION_DAY, read_detailed_customers, read_listed_customers, read_staff
from dev.demo.context import SeedContext


async def seed_staff(context: SeedContext, login_domain: str, password_hash: str) -> None:
    transaction = context.backdate_transaction(REGISTRATION_DAY)
    for key, demo_member in read_staff().items():
        payload = demo_member.record.model_copy(update={"id": context.generate_id()})
        context.staff[key] = await create_staff_member(transaction, payload, login_domain, password_hash)
        context.arrival_delays_min[key] = cycle(demo_member.arrival_delays_min)


async def seed_customers(context: SeedContext) -> None:
    for demo_customer in read_listed_customers() + read_detailed_customers():
        payload = demo_customer.record.model_copy(update={"id": context.generate_id()})
        customer = await create_customer(context.backdate_transaction(demo_customer.created_day), payload)
        context.customers[customer.name] = customer
        for note in demo_customer.dated_notes:
            note_payload = CustomerNoteCreate(id=context.generate_id(), customer_id=customer.id, text=note.text)
            await create_note(context.backdate_transaction(note.day), note_payload)
        if demo_customer.deleted_day is not None:
            await delete_customer(context.backdate_transaction(demo_customer.deleted_day), customer)
