"""The production entry point: `uvicorn crewslate.main:app`."""

from crewslate.app import create_app
from crewslate.core.allocator import configure_allocator
from crewslate.core.garbage_collection import configure_garbage_collector
from crewslate.core.logs import configure_logging
from crewslate.core.settings import Settings, load_settings
from crewslate.core.startup import check_database
from crewslate.production import build_production_adapters

configure_logging()
configure_allocator()
settings = load_settings(Settings)
check_database(settings.database_url)
app = create_app(settings, build_production_adapters(settings))
configure_garbage_collector()
