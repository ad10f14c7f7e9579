"""Assembles the application from the settings and adapters that an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from crewslate.accounts.router import router as accounts_router
from crewslate.analytics.router import router as analytics_router
from crewslate.appointments.collection import APPOINTMENTS
from crewslate.appointments.router import router as appointments_router
from crewslate.businesses.router import router as businesses_router
from crewslate.core.body_limit import BodyLimitMiddleware
from crewslate.core.context import Adapters
from crewslate.core.error_handlers import add_error_handlers
from crewslate.core.logs import RequestLogMiddleware
from crewslate.core.schemas import ErrorResponse
from crewslate.core.settings import Settings
from crewslate.customers.collection import CUSTOMER_NOTES, CUSTOMERS
from crewslate.customers.router import router as customers_router
from crewslate.documents.collection import DOCUMENTS
from crewslate.documents.router import router as documents_router
from crewslate.invitations.router import router as invitations_router
from crewslate.jobs.collection import JOBS
from crewslate.pushes.router import router as pushes_router
from crewslate.records.collection import Collection
from crewslate.records.router import build_collection_router
from crewslate.reference_data.market_rates import seed_market_rates
from crewslate.reference_data.router import router as reference_data_router
from crewslate.scheduler import run_scheduler
from crewslate.staff.collection import STAFF
from crewslate.staff.router import router as staff_router
from crewslate.subscriptions.router import router as subscriptions_router
from crewslate.sync.router import build_sync_router
from crewslate.time_entries.collection import TIME_ENTRIES

COLLECTIONS: list[Collection[Any]] = [
    CUSTOMERS,
    CUSTOMER_NOTES,
    STAFF,
    JOBS,
    APPOINTMENTS,
    TIME_ENTRIES,
    DOCUMENTS,
]

FEATURE_ROUTERS = [
    accounts_router,
    analytics_router,
    appointments_router,
    businesses_router,
    customers_router,
    documents_router,
    invitations_router,
    pushes_router,
    reference_data_router,
    staff_router,
    subscriptions_router,
]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.adapters = adapters
    return app


def build_api() -> FastAPI:
    """Return the routes without settings or adapters, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Crewslate",
        version=version("crewslate"),
        lifespan=_run_background_tasks,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.upload_lock = asyncio.Lock()
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    # Feature routers come first, so that `/customers/export` is not matched as `/customers/{record_id}`.
    for router in [*FEATURE_ROUTERS, *map(build_collection_router, COLLECTIONS), build_sync_router(COLLECTIONS)]:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    adapters: Adapters = app.state.adapters
    await seed_market_rates(adapters.database)
    notifier_task = asyncio.create_task(adapters.change_notifier.receive_changes())
    with run_scheduler(adapters) if settings.scheduler_enabled else nullcontext():
        yield
    notifier_task.cancel()
    await adapters.database.engine.dispose()
