from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.models import Editable


class Business(Editable):
    __tablename__ = "businesses"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_uid: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # Set while the staff scores await their recomputation.
    score_invalidation_id: Mapped[UUID | None]

    name: Mapped[str]
    tax_id: Mapped[str | None]
    address: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    logo_url: Mapped[str | None]
    time_zone: Mapped[str]
    country_code: Mapped[str]

    currency: Mapped[str] = mapped_column(default="EUR")
    default_margin_pct: Mapped[Decimal] = mapped_column(default=Decimal(0))
    default_vat_pct: Mapped[Decimal | None]
    default_hourly_rate: Mapped[int | None]
    payment_details: Mapped[str | None]
    payment_term_days: Mapped[int] = mapped_column(default=14)

    trial_ends_at: Mapped[datetime | None]
    plan_renews_at: Mapped[datetime | None]
    cancel_at_period_end: Mapped[bool] = mapped_column(default=False)

    push_sent_today: Mapped[int] = mapped_column(default=0)
    push_day: Mapped[date | None]

    def get_local_date(self, time: datetime) -> date:
        return time.astimezone(ZoneInfo(self.time_zone)).date()
