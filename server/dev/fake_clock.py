from datetime import datetime, timedelta


class FakeClock:
    def __init__(self, time: datetime) -> None:
        self._time = time

    def get_time(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = time

    def advance_time(self, duration: timedelta) -> None:
        self._time += duration
