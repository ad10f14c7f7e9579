from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        """Return whole milliseconds, the precision at which devices compare and send `updatedAt`."""
        now = datetime.now(UTC)
        return now.replace(microsecond=now.microsecond // 1000 * 1000)
