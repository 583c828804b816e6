from datetime import timedelta
from itertools import permutations

import pytest

EARLY = "2027-01-11T10:00:00Z"
MIDDLE = "2027-01-11T11:00:00Z"
LATE = "2027-01-11T12:00:00Z"
SERVER_TIME = "2027-01-11T18:00:00Z"


@pytest.fixture
def set_status(factory, create_task, patch_task):
    student = factory.create_student()
    task = create_task(student.profile)

    def send_change(status, changed_at):
        body = patch_task(student, task.id, status=status, changedAt=changed_at).json()
        return body["status"], body["doneAt"]

    return send_change


def test_check_records_the_time_of_the_change(set_status):
    assert set_status("done", EARLY) == ("done", EARLY)


def test_uncheck_clears_done_at(set_status):
    set_status("done", EARLY)

    assert set_status("todo", LATE) == ("todo", None)


def test_repeated_check_is_not_a_toggle(set_status):
    set_status("done", EARLY)

    assert set_status("done", EARLY) == ("done", EARLY)


def test_earlier_check_does_not_revert_a_later_uncheck(set_status):
    set_status("todo", LATE)

    assert set_status("done", EARLY) == ("todo", None)


@pytest.mark.parametrize(
    "changes", list(permutations([("done", EARLY), ("todo", MIDDLE), ("done", LATE)]))
)
def test_latest_change_wins_in_any_order_of_arrival(set_status, changes):
    results = [set_status(*change) for change in changes]

    assert results[-1] == ("done", LATE)


def test_future_change_is_capped_at_server_time(set_status):
    assert set_status("done", "2030-01-01T00:00:00Z") == ("done", SERVER_TIME)


def test_fast_device_clock_does_not_block_a_later_change(set_status, clock):
    set_status("done", "2030-01-01T00:00:00Z")
    clock.shift(timedelta(minutes=5))

    assert set_status("todo", "2027-01-11T18:01:00Z") == ("todo", None)


@pytest.mark.parametrize(
    "body", [{"changedAt": EARLY}, {"status": "done", "changedAt": "2027-01-11T10:00:00"}]
)
def test_change_without_a_status_or_a_time_zone_is_refused(student, create_task, patch_task, body):
    assert patch_task(student, create_task(student.profile).id, **body).status_code == 422
