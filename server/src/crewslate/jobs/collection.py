from crewslate.jobs import schemas, service
from crewslate.jobs.assignments import build_job_filter
from crewslate.jobs.models import Job
from crewslate.records.collection import Collection, StaffAccess

JOBS = Collection(
    model=Job,
    create_schema=schemas.JobCreate,
    update_schema=schemas.JobUpdate,
    response_schema=schemas.JobResponse,
    create_record=service.create_job,
    update_record=service.update_job,
    delete_record=service.delete_job,
    staff_access=StaffAccess(response_schema=schemas.JobStaffView, build_filter=build_job_filter),
)
