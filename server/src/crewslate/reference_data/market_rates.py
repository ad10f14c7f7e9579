"""The bundled market rates: this project's own indicative estimates per hour before VAT, not survey results."""

from contextlib import suppress
from datetime import date

from sqlalchemy.exc import IntegrityError

from crewslate.core.database import Database
from crewslate.jobs.models import ProjectType
from crewslate.reference_data.models import MarketRate

CURRENCY = "EUR"
ESTIMATE_DATE = date(2027, 1, 9)
MEDIAN_HOURLY_CENTS: dict[ProjectType, int] = {
    "cleaning": 2800,
    "consulting": 8500,
    "garden": 3800,
    "installation": 4800,
    "repair": 5200,
}


async def seed_market_rates(database: Database) -> None:
    """Insert or update the bundled rates."""
    # A primary key conflict means that another worker has just committed the same rows.
    with suppress(IntegrityError):
        async with database.open_transaction() as session:
            for project_type, median_hourly in MEDIAN_HOURLY_CENTS.items():
                market_rate = MarketRate(
                    project_type=project_type, currency=CURRENCY, median_hourly=median_hourly, updated_at=ESTIMATE_DATE
                )
                await session.merge(market_rate)
