from crewslate.accounts.reauthentication import open_confirmed_transaction
from crewslate.businesses.logo_storage import delete_business_files
from crewslate.core.caller import Caller
from crewslate.core.context import StorageAdapters
from crewslate.core.settings import Settings


async def delete_account(settings: Settings, adapters: StorageAdapters, owner: Caller, password: str) -> None:
    async with open_confirmed_transaction(settings, adapters, owner, password, "password") as (transaction, _):
        # Every table of a tenant cascades from its business row.
        await transaction.session.delete(transaction.business)
        # Makes open WebSockets check their sessions.
        await adapters.change_notifier.publish_change(transaction.session, owner.business_id)
    await delete_business_files(settings, owner.business_id)
