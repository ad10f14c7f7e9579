from pydantic.alias_generators import to_camel

from crewslate.analytics.revenue import is_revenue
from crewslate.analytics.score_updates import invalidate_scores
from crewslate.core.errors import ConflictError, InvalidInputError
from crewslate.documents.models import Document, DocumentKind, DocumentStatus
from crewslate.documents.schemas import DocumentContent, StatusChange
from crewslate.jobs.models import Job
from crewslate.records.service import list_records
from crewslate.records.transaction import Transaction

NEXT_STATUSES: dict[DocumentKind, dict[DocumentStatus, set[DocumentStatus]]] = {
    "quote": {"draft": {"sent", "void"}, "sent": {"accepted", "void"}, "accepted": {"void"}, "void": set()},
    "invoice": {"draft": {"sent", "void"}, "sent": {"paid", "void"}, "paid": {"sent", "void"}, "void": set()},
}


async def change_status(transaction: Transaction, document: Document, change: StatusChange) -> None:
    if change.shown_content:
        _check_shown_content(document, change.shown_content)
    if change.status == document.status or _is_delayed_send(document, change):
        return
    if change.status not in NEXT_STATUSES[document.kind][document.status]:
        message = f"{document.kind} cannot change from status={document.status} to status={change.status}"
        raise ConflictError(message, code="invalid_status_transition")
    if (document.status, change.status) == ("draft", "sent") and change.shown_content is None:
        raise InvalidInputError("shownContent is required to change status from draft to sent")

    was_revenue = is_revenue(document)
    document.status = change.status
    today = transaction.business.get_local_date(transaction.now)
    document.paid_at = (change.paid_at or today) if change.status == "paid" else None
    if is_revenue(document) != was_revenue and await _has_done_job(transaction, document):
        invalidate_scores(transaction)


def _is_delayed_send(document: Document, change: StatusChange) -> bool:
    """A device that still showed the draft must not undo a payment. An undo carries no `shownContent`."""
    return change.status == "sent" and change.shown_content is not None and document.status in ("accepted", "paid")


async def _has_done_job(transaction: Transaction, document: Document) -> bool:
    return bool(await list_records(transaction, Job, Job.id == document.job_id, Job.status == "done"))


def _check_shown_content(document: Document, shown_content: DocumentContent) -> None:
    differing_fields = [to_camel(name) for name, value in shown_content if getattr(document, name) != value]
    if differing_fields:
        message = f"shownContent differs from the stored document in {', '.join(differing_fields)}"
        raise ConflictError(message, code="document_changed")
