from datetime import date

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.models import Base
from crewslate.jobs.models import ProjectType


class MarketRate(Base):
    __tablename__ = "market_rates"

    project_type: Mapped[ProjectType] = mapped_column(Text, primary_key=True)
    currency: Mapped[str]
    median_hourly: Mapped[int]
    updated_at: Mapped[date]
