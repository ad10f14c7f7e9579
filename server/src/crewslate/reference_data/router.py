from fastapi import APIRouter
from sqlalchemy import select

from crewslate.core.context import AppAdapters, AppSettings
from crewslate.reference_data.schemas import AppConfig, FreeLimits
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


@router.get("/health", status_code=204)
async def check_health(adapters: AppAdapters) -> None:
    async with adapters.database.open_snapshot() as session:
        await session.execute(select(1))
