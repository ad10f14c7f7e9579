from crewslate.accounts.credentials import replace_password
from crewslate.accounts.passwords import hash_password
from crewslate.accounts.reauthentication import open_confirmed_transaction
from crewslate.accounts.schemas import PasswordChangeRequest, SessionResponse
from crewslate.accounts.sessions import start_session
from crewslate.core.caller import Caller
from crewslate.core.context import StorageAdapters
from crewslate.core.settings import Settings


async def change_password(
    settings: Settings, adapters: StorageAdapters, caller: Caller, payload: PasswordChangeRequest
) -> SessionResponse:
    """End every session of `caller` and return a new one."""
    password_hash = await hash_password(settings, payload.new_password)
    confirmation = open_confirmed_transaction(settings, adapters, caller, payload.current_password, "currentPassword")
    async with confirmation as (transaction, user):
        await replace_password(transaction, user.id, password_hash)
        return start_session(settings, transaction.session, user, transaction.now)
