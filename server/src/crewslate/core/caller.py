from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class Caller:
    """The authenticated user of a request. `staff_id` is None for the owner."""

    user_id: UUID
    session_id: UUID
    business_id: UUID
    staff_id: UUID | None

    @property
    def is_owner(self) -> bool:
        return self.staff_id is None

    @property
    def viewer_id(self) -> UUID:
        """The id that stands for this user in an appointment's `unreadBy`."""
        return self.staff_id or self.user_id
