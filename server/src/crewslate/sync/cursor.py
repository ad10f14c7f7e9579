from dataclasses import dataclass
from typing import Self
from uuid import UUID

CURSOR_PATTERN = r"^[0-9a-f]{32}\.[0-9]{1,18}$"


@dataclass(frozen=True)
class Cursor:
    """The position that a device has pulled up to. Devices treat its text as opaque."""

    sync_epoch: UUID
    revision: int

    @classmethod
    def from_text(cls, text: str) -> Self:
        sync_epoch, revision = text.split(".")
        return cls(UUID(sync_epoch), int(revision))

    def __str__(self) -> str:
        return f"{self.sync_epoch.hex}.{self.revision}"
