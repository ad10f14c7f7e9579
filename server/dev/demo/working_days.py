from calendar import SATURDAY
from datetime import date, timedelta
from functools import cache


@cache
def add_working_days(start_date: date, day_count: int) -> date:
    """A `day_count` of 0 returns `start_date`, also at a weekend."""
    step = timedelta(days=1 if day_count > 0 else -1)
    end_date = start_date
    for _ in range(abs(day_count)):
        end_date += step
        while end_date.weekday() >= SATURDAY:
            end_date += step
    return end_date
