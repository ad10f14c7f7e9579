from fastapi import APIRouter

from crewslate.accounts.dependencies import Owner
from crewslate.analytics.dashboard import build_dashboard
from crewslate.analytics.schemas import Dashboard
from crewslate.businesses.models import Business
from crewslate.core.context import AppAdapters
from crewslate.records.dependencies import Snapshot

router = APIRouter(tags=["analytics"])


@router.get("/dashboard")
async def get_dashboard(owner: Owner, session: Snapshot, adapters: AppAdapters) -> Dashboard:
    business = await session.get_one(Business, owner.business_id)
    return await build_dashboard(await session.connection(), business, adapters.clock.get_time())
