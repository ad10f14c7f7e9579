from crewslate.customers import schemas, service
from crewslate.customers.models import Customer, CustomerNote
from crewslate.jobs.assignments import build_customer_filter
from crewslate.records.collection import Collection, StaffAccess

CUSTOMERS = Collection(
    model=Customer,
    create_schema=schemas.CustomerCreate,
    update_schema=schemas.CustomerUpdate,
    response_schema=schemas.CustomerResponse,
    create_record=service.create_customer,
    update_record=service.update_customer,
    delete_record=service.delete_customer,
    staff_access=StaffAccess(response_schema=schemas.CustomerStaffView, build_filter=build_customer_filter),
)

CUSTOMER_NOTES = Collection(
    model=CustomerNote,
    create_schema=schemas.CustomerNoteCreate,
    update_schema=schemas.CustomerNoteUpdate,
    response_schema=schemas.CustomerNoteResponse,
    create_record=service.create_note,
)
