from sqlalchemy import true

from crewslate.records.collection import Collection, StaffAccess
from crewslate.staff import schemas, service
from crewslate.staff.models import StaffMember

STAFF = Collection(
    model=StaffMember,
    update_schema=schemas.StaffUpdate,
    response_schema=schemas.StaffResponse,
    update_record=service.update_staff_member,
    delete_record=service.deactivate_staff_member,
    staff_access=StaffAccess(response_schema=schemas.ColleagueResponse, build_filter=lambda staff_id: true()),
)
