from dataclasses import dataclass
from typing import Self
from uuid import UUID

CURSOR_PATTERN = r"^[0-9a-f]{32}(\.[0-9]{1,18}){1,2}$"


@dataclass(frozen=True)
class Cursor:
    """The position that a device has pulled up to. Devices treat its text as opaque.

    `initial_revision` is the business's revision when the device began its first pull, with an empty cache. A record
    that was deleted or hidden by then has never reached the device, so the feed omits its id.
    """

    sync_epoch: UUID
    revision: int
    initial_revision: int = 0

    @classmethod
    def from_text(cls, text: str) -> Self:
        sync_epoch, *revisions = text.split(".")
        return cls(UUID(sync_epoch), *map(int, revisions))

    def __str__(self) -> str:
        suffix = f".{self.initial_revision}" if self.initial_revision > self.revision else ""
        return f"{self.sync_epoch.hex}.{self.revision}{suffix}"
