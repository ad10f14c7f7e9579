from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from crewslate.core.models import Base, Editable


class Record(Editable):
    """One synchronised row of a tenant."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime | None]
    # The id of the record whose deletion removed this one; a restore selects its records by it.
    deleted_with_id: Mapped[UUID | None]
    # Set once the content of a tombstone has been erased.
    erased_at: Mapped[datetime | None]


RecordT = TypeVar("RecordT", bound=Record)


def build_table_args(**table_name_by_column: str) -> tuple[SchemaItem, ...]:
    """Return a record table's indexes, and an indexed tenant-scoped foreign key for each given column."""
    table_args: list[SchemaItem] = [
        Index(None, "business_id", "revision"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL AND erased_at IS NULL")),
    ]
    for column_name, table_name in table_name_by_column.items():
        table_args += [
            # Deferred, because a flush does not insert parents before their children.
            ForeignKeyConstraint(
                ["business_id", column_name],
                [f"{table_name}.business_id", f"{table_name}.id"],
                deferrable=True,
                initially="DEFERRED",
            ),
            Index(None, "business_id", column_name),
        ]
    return tuple(table_args)


class IdempotencyKey(Base):
    """The id of a mutation that has been applied."""

    __tablename__ = "idempotency_keys"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
