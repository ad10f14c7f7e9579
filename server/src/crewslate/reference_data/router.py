from fastapi import APIRouter
from sqlalchemy import select

from crewslate.accounts.dependencies import Owner
from crewslate.core.context import AppAdapters, AppSettings
from crewslate.records.dependencies import Snapshot
from crewslate.reference_data.models import MarketRate
from crewslate.reference_data.schemas import AppConfig, FreeLimits, MarketRateResponse
from crewslate.subscriptions.limits import FREE_PUSHES_PER_DAY, FREE_RECORD_LIMITS

router = APIRouter(tags=["reference-data"])


@router.get("/config")
async def get_config(settings: AppSettings) -> AppConfig:
    return AppConfig(
        min_version=settings.min_app_version,
        free_limits=FreeLimits.model_validate({**FREE_RECORD_LIMITS, "push_per_day": FREE_PUSHES_PER_DAY}),
        staff_login_domain=settings.staff_login_domain,
        contact_email=settings.contact_email,
    )


@router.get("/market-rates")
async def list_market_rates(owner: Owner, session: Snapshot) -> list[MarketRateResponse]:
    market_rates = await session.scalars(select(MarketRate).order_by(MarketRate.project_type))
    return [MarketRateResponse.model_validate(market_rate) for market_rate in market_rates]


@router.get("/health", status_code=204)
async def check_health(adapters: AppAdapters) -> None:
    async with adapters.database.open_snapshot() as session:
        await session.execute(select(1))
