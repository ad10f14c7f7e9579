from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.accounts.dependencies import Owner
from crewslate.core.context import AppAdapters
from crewslate.customers.exporting.csv_writer import write_csv
from crewslate.customers.exporting.vcard_writer import write_vcards
from crewslate.customers.models import Customer
from crewslate.customers.schemas import CustomerContent

router = APIRouter()

ExportFormat = Annotated[Literal["csv", "vcard"], Query(alias="format")]

_BATCH_SIZE = 500
_WRITER_AND_FILE_NAME_BY_FORMAT = {"csv": (write_csv, "customers.csv"), "vcard": (write_vcards, "customers.vcf")}
_RESPONSE_CONTENT = {f"text/{name}": {"schema": {"type": "string"}} for name in _WRITER_AND_FILE_NAME_BY_FORMAT}


@router.get("/export", response_class=Response, responses={200: {"content": _RESPONSE_CONTENT}})
async def export_customers(owner: Owner, adapters: AppAdapters, export_format: ExportFormat = "csv") -> Response:
    """Return all customers as one file, on every plan."""
    async with adapters.database.open_snapshot() as session:
        customers = await _list_customers(session, owner.business_id)
    write_file, file_name = _WRITER_AND_FILE_NAME_BY_FORMAT[export_format]
    return Response(
        await run_in_threadpool(write_file, customers),
        media_type=f"text/{export_format}",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


async def _list_customers(session: AsyncSession, business_id: UUID) -> list[CustomerContent]:
    result = await session.stream(
        select(*(Customer.__table__.c[field_name] for field_name in CustomerContent.model_fields))
        .where(Customer.business_id == business_id, Customer.deleted_at.is_(None))
        .order_by(func.lower(Customer.name), Customer.id)
    )
    return [CustomerContent(**row) async for rows in result.mappings().partitions(_BATCH_SIZE) for row in rows]
