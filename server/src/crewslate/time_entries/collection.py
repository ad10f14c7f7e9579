from crewslate.records.collection import Collection, StaffAccess
from crewslate.time_entries import schemas, service
from crewslate.time_entries.models import TimeEntry

TIME_ENTRIES = Collection(
    model=TimeEntry,
    create_schema=schemas.TimeEntryCreate,
    update_schema=schemas.TimeEntryUpdate,
    response_schema=schemas.TimeEntryResponse,
    create_record=service.create_time_entry,
    staff_access=StaffAccess(
        response_schema=schemas.TimeEntryStaffView,
        build_filter=lambda staff_id: TimeEntry.staff_id == staff_id,
        is_writable=True,
    ),
)
