from crewslate.core.change_notifier import PostgresChangeNotifier
from crewslate.core.clock import SystemClock
from crewslate.core.context import Adapters
from crewslate.core.database import Database, create_engine
from crewslate.core.mail import SmtpMailer
from crewslate.core.receipts import RejectingReceiptVerifier
from crewslate.core.settings import Settings


def build_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        database=Database(create_engine(settings.database_url)),
        clock=SystemClock(),
        change_notifier=PostgresChangeNotifier(settings.database_url),
        mailer=SmtpMailer(settings),
        receipt_verifier=RejectingReceiptVerifier(),
    )
