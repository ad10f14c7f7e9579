from uuid import UUID

from crewslate.customers.models import Customer
from crewslate.records.service import get_record_or_tombstone, reject_tombstone
from crewslate.records.transaction import Transaction


async def resolve_customer(transaction: Transaction, customer_id: UUID) -> Customer:
    """Return the customer that receives the children of `customer_id`: itself, or the one it was merged into."""
    session, business_id = transaction.session, transaction.business.id
    customer = await get_record_or_tombstone(session, business_id, Customer, customer_id)
    while customer.merged_into_id:
        customer = await get_record_or_tombstone(session, business_id, Customer, customer.merged_into_id)
    reject_tombstone(customer)
    return customer
