from fastapi import APIRouter, Response, UploadFile

from crewslate.accounts.dependencies import Owner
from crewslate.accounts.upload_route import OwnerUploadRoute
from crewslate.businesses import logo, service
from crewslate.businesses.logo_validation import MAX_LOGO_BYTES
from crewslate.businesses.models import Business
from crewslate.businesses.responses import build_business_response
from crewslate.businesses.schemas import BusinessResponse, BusinessUpdate
from crewslate.core.context import AppAdapters, AppSettings
from crewslate.records.dependencies import OwnerTransaction, Snapshot

# Above the logo limit, so that a moderately oversized file gets `logo_too_large` and not the generic 413.
MAX_LOGO_BODY_BYTES = 2 * MAX_LOGO_BYTES

router = APIRouter(prefix="/businesses/me", tags=["businesses"])
upload_router = APIRouter(route_class=OwnerUploadRoute)
router.include_router(upload_router)


@router.get("")
async def get_business(owner: Owner, session: Snapshot, adapters: AppAdapters) -> BusinessResponse:
    return build_business_response(await session.get_one(Business, owner.business_id), adapters.clock.get_time())


@router.patch("")
async def update_business(payload: BusinessUpdate, transaction: OwnerTransaction) -> BusinessResponse:
    if not transaction.is_replay:
        await service.update_business(transaction, payload)
    return build_business_response(transaction.business, transaction.now)


@upload_router.put("/logo", max_body_size=MAX_LOGO_BODY_BYTES)
async def upload_logo(file: UploadFile, owner: Owner, settings: AppSettings, adapters: AppAdapters) -> BusinessResponse:
    business = await logo.store_logo(settings, adapters, owner.business_id, await file.read())
    return build_business_response(business, adapters.clock.get_time())


@router.get("/logo", response_class=Response, responses={200: {"content": {"image/*": {}}}})
async def get_logo(owner: Owner, session: Snapshot, settings: AppSettings) -> Response:
    content, media_type = await logo.read_logo(settings, await session.get_one(Business, owner.business_id))
    return Response(content, media_type=media_type, headers={"X-Content-Type-Options": "nosniff"})


@router.delete("/logo")
async def delete_logo(owner: Owner, settings: AppSettings, adapters: AppAdapters) -> BusinessResponse:
    business = await logo.replace_logo(settings, adapters, owner.business_id, file_name=None)
    return build_business_response(business, adapters.clock.get_time())
