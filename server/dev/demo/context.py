from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from crewslate.core.caller import Caller
from crewslate.customers.models import Customer
from crewslate.records.transaction import RequestTransaction, Transaction
from crewslate.staff.models import StaffMember
from dev.demo.working_days import add_working_days

END_OF_WORKING_DAY = time(19)


@dataclass
class SeedContext:
    """The open transaction, and the records that the data files refer to by key or name."""

    transaction: Transaction
    staff: dict[str, StaffMember] = field(default_factory=dict)
    arrival_delays_min: dict[str, Iterator[int]] = field(default_factory=dict)
    customers: dict[str, Customer] = field(default_factory=dict)
    _random: Random = field(default_factory=lambda: Random(0))

    def generate_id(self) -> UUID:
        """Ids break ties in sorted lists, so they are the same in every run."""
        return UUID(int=self._random.getrandbits(128), version=4)

    def get_date(self, day: int) -> date:
        return add_working_days(self.transaction.business.get_local_date(self.transaction.now), day)

    def get_time(self, day: int, local_time: time) -> datetime:
        time_zone = ZoneInfo(self.transaction.business.time_zone)
        return datetime.combine(self.get_date(day), local_time, time_zone).astimezone(UTC)

    def backdate_transaction(self, day: int, member: StaffMember | None = None) -> RequestTransaction:
        """Return the transaction as a request of `member`, or of the owner, at the end of `day` or else now."""
        business = self.transaction.business
        caller = Caller(
            user_id=member.auth_uid if member else business.owner_uid,
            session_id=UUID(int=0),
            business_id=business.id,
            staff_id=member.id if member else None,
        )
        now = min(self.get_time(day, END_OF_WORKING_DAY), self.transaction.now)
        return RequestTransaction(self.transaction.session, business, now, caller, is_replay=False)
