import pytest

from tests.support.records import get_json
from tests.support.work_records import create_appointment, log_in_staff_member

ARRIVAL = {"arrivedAt": "2027-03-15T08:35:00Z"}
OUTDATED_READ = {"start": "2027-03-01T08:00:00Z"}


@pytest.fixture
async def shared_path(owner_client, staff_client, anonymous_client, job, member, colleague):
    """The path of an appointment that nobody has read, and at which both members have arrived."""
    appointment = await create_appointment(owner_client, job, staffIds=[member["id"], colleague["id"]])
    path = f"/appointments/{appointment['id']}"
    for client in (staff_client, await log_in_staff_member(anonymous_client, colleague)):
        (await client.post(f"{path}/arrival", json=ARRIVAL)).raise_for_status()
    return path


def assert_only_own_entries(appointment, member):
    assert (appointment["unreadBy"], list(appointment["arrivals"])) == ([member["id"]], [member["id"]])


@pytest.mark.parametrize(
    ("method", "suffix", "payload"),
    [("GET", "", None), ("POST", "/arrival", ARRIVAL), ("POST", "/read", OUTDATED_READ)],
)
async def test_response_has_only_own_marker_and_arrival(staff_client, member, shared_path, method, suffix, payload):
    response = await staff_client.request(method, shared_path + suffix, json=payload)

    assert_only_own_entries(response.json(), member)


async def test_list_has_only_own_marker_and_arrival(staff_client, member, shared_path):
    [appointment] = (await get_json(staff_client, "/appointments"))["items"]

    assert_only_own_entries(appointment, member)


async def test_change_feed_has_only_own_marker_and_arrival(staff_client, member, shared_path):
    [appointment] = (await get_json(staff_client, "/changes"))["collections"]["appointments"]["records"]

    assert_only_own_entries(appointment, member)
