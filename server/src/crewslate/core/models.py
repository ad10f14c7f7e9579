"""The declarative base and its column types, which are portable between PostgreSQL and SQLite."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, ClassVar

from pydantic import TypeAdapter
from sqlalchemy import JSON, DateTime, Dialect, MetaData, Numeric, Text, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime in UTC, also on SQLite, which stores no offset."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value if value is None or value.tzinfo else value.replace(tzinfo=UTC)


class TypedJson(TypeDecorator[Any]):
    """A JSON column whose Python value has `value_type`. Assign a new value: in-place changes are not tracked."""

    impl = JSON
    cache_ok = True

    def __init__(self, value_type: type[object]) -> None:
        super().__init__()
        self.value_type = value_type
        self._type_adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return self._type_adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return self._type_adapter.validate_python(value)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: UtcDateTime, Decimal: Numeric(8, 2)}


class Editable(Base):
    """A row that several devices edit, merged per field by the time of the edit."""

    __abstract__ = True

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    field_updated_at: Mapped[dict[str, datetime]] = mapped_column(TypedJson(dict[str, datetime]), default=dict)
