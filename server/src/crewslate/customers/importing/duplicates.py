"""Matches a row against the stored customers and the earlier rows, in constant time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4, uuid5

from crewslate.customers.comparison import build_name_key, build_phone_key, build_text_key
from crewslate.customers.importing.schemas import ImportCustomer, ImportRow, IssueCode, RowIssue
from crewslate.customers.models import Contact
from crewslate.customers.schemas import CustomerContent

Key = tuple[str, ...]


class StoredCustomer(NamedTuple):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    address: str | None
    contacts: list[Contact]
    merged_into_id: UUID | None
    is_deleted: bool


@dataclass(frozen=True)
class ImportTarget:
    """What a preview needs of the business. It is loaded first, so that parsing holds no database connection."""

    business_id: UUID
    country_code: str
    customers: Sequence[StoredCustomer]


class _Match(NamedTuple):
    name: str
    customer_id: UUID | None = None
    row_number: int | None = None


class _Criterion(NamedTuple):
    key: Key
    code: IssueCode
    value: str


class _Criteria(NamedTuple):
    """A `sufficient` criterion makes a row a duplicate; a `partial` one only causes a warning."""

    sufficient: list[_Criterion]
    partial: list[_Criterion]
    index_keys: list[Key]


class DuplicateIndex:
    """A duplicate shares an e-mail address, or the name and a phone or address, or the name with nothing that differs.

    Namesakes and colleagues who share an office number are different people, so their rows are new, with a warning.
    """

    def __init__(self, target: ImportTarget) -> None:
        self._target = target
        self._used_ids = {customer.id for customer in target.customers}
        self._match_by_key: dict[Key, _Match] = {}
        customer_by_id = {customer.id: customer for customer in target.customers}
        for customer_id, customer in customer_by_id.items():
            while customer.merged_into_id:
                customer = customer_by_id[customer.merged_into_id]
            if not customer.is_deleted:
                keys = [("id", customer_id.hex), *self._build_criteria(customer).index_keys]
                self._add_keys(keys, _Match(customer.name, customer_id=customer.id))

    def add_row(self, row_number: int, content: CustomerContent, warnings: list[RowIssue]) -> ImportRow:
        """Return the row with its id and status, and index it for the following rows."""
        # Derived from the content, so that two previews of one file cannot create a customer twice.
        content_id = uuid5(self._target.business_id, content.model_dump_json())
        criteria = self._build_criteria(content)
        id_criterion = _Criterion(("id", content_id.hex), "already_imported", content.name)
        reason = self._find_match([id_criterion, *criteria.sufficient])
        partial_match = None if reason else self._find_match(criteria.partial)
        # An unused id lets the owner include a duplicate, or import a deleted customer again.
        customer_id = uuid4() if content_id in self._used_ids else content_id
        self._used_ids.add(customer_id)
        if not reason:
            self._add_keys(criteria.index_keys, _Match(content.name, row_number=row_number))
        return ImportRow(
            row_number=row_number,
            status="duplicate" if reason else "new",
            customer=ImportCustomer(id=customer_id, **dict(content)),
            reason=reason,
            warnings=[*warnings, partial_match] if partial_match else warnings,
        )

    def _build_criteria(self, customer: StoredCustomer | CustomerContent) -> _Criteria:
        name_key = build_name_key(customer.name)
        sufficient: list[_Criterion] = []
        partial: list[_Criterion] = []
        for email in filter(None, [customer.email, *(contact.email for contact in customer.contacts)]):
            sufficient.append(_Criterion(("email", email.casefold()), "same_email", email))
        for phone in filter(None, [customer.phone, *(contact.phone for contact in customer.contacts)]):
            phone_key = build_phone_key(phone, self._target.country_code)
            sufficient.append(_Criterion(("name and phone", name_key, phone_key), "same_phone", phone))
            partial.append(_Criterion(("phone", phone_key), "same_phone", phone))
        if customer.address:
            address_key = build_text_key(customer.address)
            sufficient.append(_Criterion(("name and address", name_key, address_key), "same_name", customer.name))

        any_namesake = _Criterion(("name", name_key), "same_name", customer.name)
        namesake_without_details = _Criterion(("name without details", name_key), "same_name", customer.name)
        if not sufficient:
            return _Criteria([any_namesake], [], index_keys=[any_namesake.key, namesake_without_details.key])
        index_keys = [criterion.key for criterion in [*sufficient, *partial, any_namesake]]
        return _Criteria([*sufficient, namesake_without_details], [*partial, any_namesake], index_keys)

    def _add_keys(self, keys: Iterable[Key], match: _Match) -> None:
        for key in keys:
            self._match_by_key.setdefault(key, match)

    def _find_match(self, criteria: Iterable[_Criterion]) -> RowIssue | None:
        for key, code, value in criteria:
            if match := self._match_by_key.get(key):
                return RowIssue(
                    code=code,
                    value=value,
                    matched_name=match.name,
                    matched_id=match.customer_id,
                    matched_row_number=match.row_number,
                )
        return None
