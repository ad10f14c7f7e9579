"""The dev entry point: `python -m dev` prepares the database, seeds the demo data and serves the API."""

import argparse
import asyncio
import signal
from contextlib import AsyncExitStack

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from crewslate.app import create_app
from crewslate.core.change_notifier import PostgresChangeNotifier
from crewslate.core.clock import SystemClock
from crewslate.core.context import Adapters
from crewslate.core.database import Database, create_engine, exit_on_connection_error
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.demo.seed import describe_test_logins, seed_demo_data
from dev.settings import build_dev_settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", choices=["persistent", "temporary"], default="persistent")
    return parser.parse_args()


async def serve_api(arguments: argparse.Namespace) -> None:
    async with AsyncExitStack() as exit_stack:
        database_url = get_database_url()
        with exit_on_connection_error(database_url):
            if arguments.database == "temporary":
                database_url = await exit_stack.enter_async_context(create_temporary_database())
            else:
                await prepare_database(database_url)

        settings = build_dev_settings(database_url)
        adapters = Adapters(
            database=Database(create_engine(database_url)),
            clock=SystemClock(),
            change_notifier=PostgresChangeNotifier(database_url),
        )
        await seed_demo_data(settings, adapters)
        print(f"API: http://localhost:{arguments.port}\n{describe_test_logins()}")

        # The browser preview has another origin than the API. A phone needs no CORS headers.
        app = CORSMiddleware(
            create_app(settings, adapters), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
        )
        # uvicorn stops on these signals and then raises them again, which would skip dropping a temporary database.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        await uvicorn.Server(uvicorn.Config(app, arguments.host, arguments.port, log_level="warning")).serve()


asyncio.run(serve_api(parse_arguments()))
