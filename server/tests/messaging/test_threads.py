from datetime import timedelta
from uuid import uuid4

import pytest

from marquee.models.messaging import RequestStatus
from marquee.models.profiles import Visibility
from marquee.models.users import UserStatus
from tests.messaging.api import get_error


def test_all_participants_write(api, recruiter, student, parent, thread):
    for sender in (recruiter, student, parent):
        api.send_message(sender, thread)

    messages = api.list_messages(recruiter, thread)

    senders = [(message["senderRole"], message["senderFirstName"]) for message in messages]
    assert senders == [("parent", "Ana"), ("student", "Maya"), ("recruiter", "Dana")]


def test_message_requires_acceptance(api, recruiter, pending_request):
    assert get_error(api.send_message(recruiter, pending_request)) == (409, "thread_not_open")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 201), (2001, 422)])
def test_message_length_is_bounded(api, student, thread, length, expected_status):
    assert api.send_message(student, thread, "a" * length).status_code == expected_status


def test_message_61_within_a_minute_is_refused(api, student, thread):
    responses = [api.send_message(student, thread) for _ in range(61)]

    assert responses[59].status_code == 201
    assert get_error(responses[60]) == (429, "message_limit_reached")


def test_id_of_another_senders_message_is_a_conflict(api, recruiter, student, thread):
    message_id = uuid4()
    api.send_message(student, thread, message_id=message_id)

    response = api.send_message(recruiter, thread, message_id=message_id)

    assert get_error(response) == (409, "conflict")


def test_history_pages_from_newest_to_oldest(api, client, student, thread):
    for _ in range(55):
        api.send_message(student, thread)
    path = f"/requests/{thread.id}/messages"

    first_page = client.get(path, headers=student.headers).json()
    older_items = api.list_items(student, path, cursor=first_page["nextCursor"])

    sequences = [message["sequence"] for message in first_page["items"] + older_items]
    assert sequences == list(range(55, 0, -1))


def test_threads_are_ordered_by_last_message(api, factory, clock, student, thread):
    clock.shift(timedelta(minutes=1))
    factory.create_request(factory.create_recruiter(), student.profile, RequestStatus.ACCEPTED)
    clock.shift(timedelta(minutes=1))
    api.send_message(student, thread, "Newest")

    threads = api.list_items(student, "/threads")

    previews = [item["lastMessage"] for item in threads]
    assert previews == [{"senderId": str(student.user.id), "body": "Newest"}, None]


def test_each_participant_has_own_unread_count(api, recruiter, student, parent, thread):
    api.send_message(recruiter, thread)
    api.send_message(recruiter, thread)

    api.mark_read(parent, thread, 1)

    summaries = [api.get_summary(actor) for actor in (recruiter, parent, student)]
    assert [summary["unreadMessageCount"] for summary in summaries] == [0, 1, 2]


def test_read_marker_never_moves_back(api, recruiter, student, thread):
    api.send_message(recruiter, thread)
    api.mark_read(student, thread, 1)

    api.mark_read(student, thread, 0)

    assert api.get_request(student, thread).json()["unreadCount"] == 0


def test_read_marker_does_not_cover_future_messages(api, recruiter, student, thread):
    api.mark_read(student, thread, 10**12)

    api.send_message(recruiter, thread)

    assert api.get_request(student, thread).json()["unreadCount"] == 1


def test_summary_names_latest_unread_thread(api, recruiter, student, thread):
    api.send_message(recruiter, thread)

    assert api.get_summary(student)["latest"]["id"] == str(thread.id)


def test_recruiter_sees_parents_only_after_acceptance(api, recruiter, parent, pending_request):
    assert api.get_request(recruiter, pending_request).json()["parentFirstNames"] == []

    api.post_action(parent, pending_request, "accept")

    assert api.get_request(recruiter, pending_request).json()["parentFirstNames"] == ["Ana"]


def test_parent_stops_reading_when_student_turns_18(api, clock, recruiter, parent, thread):
    clock.shift(timedelta(days=2 * 365))

    assert api.get_request(parent, thread).status_code == 404
    assert api.get_request(recruiter, thread).json()["parentFirstNames"] == []


def test_view_only_parent_reads_but_does_not_write(api, factory, student, thread):
    parent = factory.create_parent(student.profile, can_edit=False)

    assert api.get_request(parent, thread).json()["canRespond"] is False
    assert get_error(api.send_message(parent, thread)) == (403, "read_only_access")


def test_student_under_13_does_not_write(api, factory, recruiter):
    child = factory.create_student(age=12, visibility=Visibility.RECRUITERS)
    factory.create_parent(child.profile)
    thread = factory.create_request(recruiter, child.profile, RequestStatus.ACCEPTED)

    assert get_error(api.send_message(child, thread)) == (403, "parent_required")


def test_other_recruiter_does_not_find_thread(api, factory, thread):
    assert api.get_request(factory.create_recruiter(), thread).status_code == 404


def test_roster_leader_has_no_inbox(api, factory, student, thread):
    assert api.get_request(factory.create_leader(student.profile), thread).status_code == 403


def test_ended_thread_refuses_messages(api, recruiter, student, thread):
    api.post_action(student, thread, "end")

    assert get_error(api.send_message(recruiter, thread)) == (409, "thread_not_open")


def test_ended_thread_keeps_history(api, recruiter, student, thread):
    api.send_message(recruiter, thread, "See you Saturday")

    api.post_action(student, thread, "end")

    assert api.list_messages(student, thread)[0]["body"] == "See you Saturday"


def test_private_profile_leaves_recruiters_inbox(api, factory, recruiter, student, thread):
    api.send_message(student, thread)

    factory.update_row(student.profile, visibility=Visibility.PRIVATE)

    assert api.list_items(recruiter, "/threads") == []
    assert api.get_summary(recruiter)["unreadMessageCount"] == 0
    assert api.send_message(recruiter, thread).status_code == 404


def test_private_profile_pauses_thread_for_family(api, factory, student, thread):
    factory.update_row(student.profile, visibility=Visibility.PRIVATE)

    assert api.get_request(student, thread).json()["pauseReason"] == "profile_hidden"
    assert get_error(api.send_message(student, thread)) == (409, "thread_paused")


def test_suspended_recruiter_pauses_thread(api, factory, recruiter, student, thread):
    factory.update_row(recruiter.user, status=UserStatus.SUSPENDED)

    assert api.get_request(student, thread).json()["pauseReason"] == "recruiter_unavailable"
