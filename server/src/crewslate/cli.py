"""The `crewslate` command."""

import argparse
import asyncio
import json
from datetime import date

from crewslate import administration
from crewslate.app import build_api
from crewslate.core.change_notifier import PostgresChangeNotifier
from crewslate.core.clock import SystemClock
from crewslate.core.context import StorageAdapters
from crewslate.core.database import Database, create_engine, exit_on_connection_error
from crewslate.core.errors import ApiError
from crewslate.core.settings import DatabaseSettings, load_settings
from crewslate.core.startup import check_database


def main(argv: list[str] | None = None) -> None:
    arguments = _parse_arguments(argv)
    if arguments.command == "print-openapi":
        print(json.dumps(build_api().openapi(), indent=2))
        return

    database_url = load_settings(DatabaseSettings).database_url
    check_database(database_url)
    try:
        with exit_on_connection_error(database_url):
            print(asyncio.run(_run_database_command(database_url, arguments)))
    except ApiError as error:
        raise SystemExit(str(error)) from None


def _parse_arguments(argv: list[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="crewslate")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("print-openapi", help="print the OpenAPI document")
    commands.add_parser("reset-sync", help="after a restore from backup: sign out and resync every device")
    set_plan_parser = commands.add_parser("set-plan", help="grant or end the pro plan of a business")
    set_plan_parser.add_argument("owner_email")
    set_plan_parser.add_argument("plan", choices=["pro", "free"])
    set_plan_parser.add_argument("--until", type=date.fromisoformat, metavar="YYYY-MM-DD", help="the last day of pro")

    arguments = parser.parse_args(argv)
    if arguments.command == "set-plan" and (arguments.plan == "pro") != (arguments.until is not None):
        set_plan_parser.error("--until is required for plan=pro and not allowed for plan=free")
    return arguments


async def _run_database_command(database_url: str, arguments: argparse.Namespace) -> str:
    database = Database(create_engine(database_url))
    adapters = StorageAdapters(database, SystemClock(), PostgresChangeNotifier(database_url))
    try:
        if arguments.command == "set-plan":
            await administration.set_plan(adapters, arguments.owner_email, arguments.until)
            return f"{arguments.owner_email} is on the {arguments.plan} plan."
        await administration.reset_sync(adapters)
        return "All sessions have ended. Each device pulls everything again after its next sign-in."
    finally:
        await database.engine.dispose()
