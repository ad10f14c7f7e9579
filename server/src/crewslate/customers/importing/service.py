from collections.abc import Iterable
from itertools import islice
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.customers.importing.duplicates import ImportTarget, StoredCustomer
from crewslate.customers.importing.schemas import ImportCustomer, ImportResult
from crewslate.customers.models import Customer
from crewslate.records.transaction import Transaction
from crewslate.subscriptions.limits import check_plan_limit

# Rows are converted on the event loop, which serves other requests between batches.
_BATCH_SIZE = 500


async def load_import_target(session: AsyncSession, business_id: UUID) -> ImportTarget:
    business = await session.get_one(Business, business_id)
    query = select(
        Customer.id,
        Customer.name,
        Customer.email,
        Customer.phone,
        Customer.address,
        Customer.contacts,
        Customer.merged_into_id,
        Customer.deleted_at.is_not(None),
    ).where(Customer.business_id == business_id)
    result = await session.stream(query)
    customers = [StoredCustomer(*row) async for rows in result.partitions(_BATCH_SIZE) for row in rows]
    return ImportTarget(business_id, business.country_code, customers)


async def import_customers(transaction: Transaction, customers: Iterable[ImportCustomer]) -> ImportResult:
    """Create each customer whose id is not stored. Similar customers are created too: the owner has included them."""
    created_count = existing_count = 0
    remaining_customers = iter(customers)
    while batch := list(islice(remaining_customers, _BATCH_SIZE)):
        existing_ids = await _find_existing_ids(transaction, batch)
        new_customers = [customer for customer in batch if customer.id not in existing_ids]
        if new_customers:
            await check_plan_limit(transaction, "customers", added_count=len(new_customers))
            await _insert_customers(transaction, new_customers)
        created_count += len(new_customers)
        existing_count += len(existing_ids)
    return ImportResult(created_count=created_count, existing_count=existing_count)


async def _find_existing_ids(transaction: Transaction, customers: list[ImportCustomer]) -> set[UUID]:
    customer_ids = [customer.id for customer in customers]
    query = select(Customer.id).where(Customer.business_id == transaction.business.id, Customer.id.in_(customer_ids))
    return set(await transaction.session.scalars(query))


async def _insert_customers(transaction: Transaction, customers: list[ImportCustomer]) -> None:
    business = transaction.business
    shared_values = {"business_id": business.id, "created_at": transaction.now, "updated_at": transaction.now}
    # A bulk insert bypasses the flush that assigns revisions.
    rows = [
        dict(customer) | shared_values | {"revision": revision}
        for revision, customer in enumerate(customers, start=business.revision + 1)
    ]
    business.revision += len(rows)
    # Without `render_nulls`, rows with different empty fields are sent as separate statements.
    await transaction.session.execute(insert(Customer).execution_options(render_nulls=True), rows)
