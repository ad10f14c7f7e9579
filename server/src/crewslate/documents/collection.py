from crewslate.documents import schemas, service
from crewslate.documents.models import Document
from crewslate.records.collection import Collection

DOCUMENTS = Collection(
    model=Document,
    create_schema=schemas.DocumentCreate,
    update_schema=schemas.DocumentUpdate,
    response_schema=schemas.DocumentResponse,
    create_record=service.create_document,
    update_record=service.update_document,
    delete_record=service.delete_document,
)
