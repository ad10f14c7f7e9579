"""The production entry point: `uvicorn crewslate.main:app`."""

from crewslate.app import create_app
from crewslate.core.change_notifier import PostgresChangeNotifier
from crewslate.core.clock import SystemClock
from crewslate.core.context import Adapters
from crewslate.core.database import Database, create_engine
from crewslate.core.settings import Settings, load_settings

settings = load_settings(Settings)
adapters = Adapters(
    database=Database(create_engine(settings.database_url)),
    clock=SystemClock(),
    change_notifier=PostgresChangeNotifier(settings.database_url),
)
app = create_app(settings, adapters)
