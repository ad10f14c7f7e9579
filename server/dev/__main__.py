"""The dev entry point: `python -m dev` prepares the database, seeds the demo data and serves the API."""

import argparse
import asyncio
import signal
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from crewslate.app import create_app
from crewslate.core.context import Adapters
from crewslate.core.database import exit_on_connection_error
from crewslate.core.settings import Settings
from dev.adapters import build_dev_adapters, create_memory_adapters
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.demo.seed import describe_test_logins, seed_demo_data
from dev.router import router as dev_router
from dev.settings import build_dev_settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", choices=["persistent", "temporary", "memory"], default="persistent")
    return parser.parse_args()


@asynccontextmanager
async def open_environment(database_kind: str) -> AsyncIterator[tuple[Settings, Adapters]]:
    settings = build_dev_settings(get_database_url())
    async with AsyncExitStack() as exit_stack:
        if database_kind != "persistent":
            settings.upload_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        if database_kind == "memory":
            # The scheduled jobs need PostgreSQL's advisory locks.
            settings.scheduler_enabled = False
            yield settings, await exit_stack.enter_async_context(create_memory_adapters(settings))
            return
        with exit_on_connection_error(settings.database_url):
            if database_kind == "temporary":
                settings.database_url = await exit_stack.enter_async_context(create_temporary_database())
            else:
                await prepare_database(settings.database_url)
        yield settings, build_dev_adapters(settings)


async def serve_api(arguments: argparse.Namespace) -> None:
    async with open_environment(arguments.database) as (settings, adapters):
        await seed_demo_data(settings, adapters)
        print(f"API: http://localhost:{arguments.port}\n{describe_test_logins()}")

        api = create_app(settings, adapters)
        api.include_router(dev_router)
        # The browser preview has another origin than the API. A phone needs no CORS headers.
        app = CORSMiddleware(api, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
        # uvicorn stops on these signals and then raises them again, which would skip dropping a temporary database.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        await uvicorn.Server(uvicorn.Config(app, arguments.host, arguments.port, log_level="warning")).serve()


asyncio.run(serve_api(parse_arguments()))
