from crewslate.core.clock import SystemClock


def test_system_time_is_in_whole_milliseconds():
    assert {SystemClock().get_time().microsecond % 1000 for _ in range(100)} == {0}
