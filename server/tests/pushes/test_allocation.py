from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from crewslate.pushes.allocation import allocate_pushes

BERLIN = ZoneInfo("Europe/Berlin")
FIRST_DATE = date(2027, 3, 16)

start_lists = st.lists(
    st.integers(0, 95).map(lambda hour: datetime(2027, 3, 14, tzinfo=BERLIN) + timedelta(hours=hour))
)


def build_starts(day, *hours):
    return [datetime(2027, 3, day, hour, tzinfo=BERLIN) for hour in hours]


def allocate_days(starts, cap=3, first_date=FIRST_DATE):
    start_by_id = {UUID(int=index): start for index, start in enumerate(starts)}
    return allocate_pushes(start_by_id, BERLIN, first_date, day_count=3, get_cap=lambda time: cap)


def format_pushes(allocation):
    return [
        f"{push.due_at.astimezone(BERLIN):%H:%M} {'held ' if push.is_held else ''}"
        f"{'reminder' if push.appointment_id else 'tip'}"
        for push in allocation.pushes
    ]


def test_day_has_its_tip_at_8_and_a_reminder_60_minutes_before_the_start():
    assert format_pushes(allocate_days(build_starts(16, 10))[0]) == ["08:00 tip", "09:00 reminder"]


def test_earliest_reminders_fill_the_cap():
    days = allocate_days(build_starts(16, 16, 10, 14, 12))

    assert format_pushes(days[0]) == ["09:00 reminder", "11:00 reminder", "13:00 reminder"]


def test_pushes_over_the_cap_are_held_until_the_next_morning():
    days = allocate_days(build_starts(16, 10, 12, 14, 16))

    assert format_pushes(days[1]) == ["08:00 held reminder", "08:00 held tip"]


def test_held_tip_replaces_the_next_tip():
    assert format_pushes(allocate_days(build_starts(16, 10, 12, 14))[1]) == ["08:00 held tip"]


def test_held_reminder_has_priority_over_the_tip():
    days = allocate_days(build_starts(16, 10, 12, 14, 16) + build_starts(17, 10, 12))

    assert format_pushes(days[1]) == ["08:00 held reminder", "09:00 reminder", "11:00 reminder"]


def test_push_is_held_for_one_day_only():
    days = allocate_days(build_starts(16, 10, 12, 14, 16) + build_starts(17, 10, 12, 14))

    assert format_pushes(days[2]) == ["08:00 tip"]


def test_nothing_is_held_without_a_cap():
    days = allocate_days(build_starts(16, 10, 12, 14, 16), cap=None)

    assert [len(day.pushes) for day in days] == [5, 1, 1]


def test_reminder_before_midnight_counts_for_the_day_before_the_appointment():
    assert format_pushes(allocate_days(build_starts(17, 0))[0]) == ["08:00 tip", "23:00 reminder"]


def test_tip_stays_at_8_local_time_across_the_clock_change():
    days = allocate_days([], first_date=date(2027, 3, 27))

    assert [f"{day.pushes[0].due_at:%H:%M%z}" for day in days] == ["07:00+0000", "06:00+0000", "06:00+0000"]


def test_lead_time_is_elapsed_time_during_the_clock_change():
    days = allocate_days(build_starts(28, 3), first_date=date(2027, 3, 28))

    assert format_pushes(days[0]) == ["01:00 reminder", "08:00 tip"]


@given(start_lists)
def test_no_day_exceeds_the_cap(starts):
    assert max(len(day.pushes) for day in allocate_days(starts)) <= 3


@given(start_lists)
def test_allocation_of_a_day_does_not_depend_on_the_first_date(starts):
    assert allocate_days(starts, cap=2)[0] == allocate_days(starts, cap=2, first_date=date(2027, 3, 14))[2]
