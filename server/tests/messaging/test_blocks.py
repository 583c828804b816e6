from tests.messaging.api import get_error


def test_blocked_recruiter_sees_same_as_for_private_profile(api, recruiter, student, thread):
    api.block_recruiter(student, student.profile, recruiter)

    assert api.list_items(recruiter, "/requests") == []
    assert get_error(api.send_message(recruiter, thread)) == (404, "not_found")
    assert get_error(api.create_request(recruiter, student.profile)) == (404, "not_found")


def test_block_declines_pending_request(api, recruiter, student, pending_request):
    api.block_recruiter(student, student.profile, recruiter)

    request = api.get_request(student, pending_request).json()

    assert (request["status"], request["isBlocked"]) == ("declined", True)


def test_block_leaves_other_recruiters_requests(api, factory, recruiter, student, thread):
    other_request = factory.create_request(factory.create_recruiter(), student.profile)

    api.block_recruiter(student, student.profile, recruiter)

    request = api.get_request(student, other_request).json()
    assert (request["status"], request["isBlocked"]) == ("pending", False)
    assert request["pauseReason"] is None


def test_repeated_block_is_listed_once(api, recruiter, student, parent, thread):
    api.block_recruiter(student, student.profile, recruiter)
    api.block_recruiter(parent, student.profile, recruiter)

    blocks = api.list_items(parent, f"/profiles/{student.profile.id}/blocks")

    assert [block["displayName"] for block in blocks] == ["Dana Okafor"]


def test_unblock_does_not_reopen_thread(api, recruiter, student, thread):
    api.block_recruiter(student, student.profile, recruiter)

    api.unblock_recruiter(student, student.profile, recruiter)

    assert get_error(api.send_message(recruiter, thread)) == (409, "thread_not_open")


def test_recruiter_without_request_cannot_be_blocked(api, recruiter, student):
    assert api.block_recruiter(student, student.profile, recruiter).status_code == 404


def test_view_only_parent_cannot_unblock(api, factory, recruiter, student):
    factory.create_block(recruiter, student.profile)
    parent = factory.create_parent(student.profile, can_edit=False)

    response = api.unblock_recruiter(parent, student.profile, recruiter)

    assert get_error(response) == (403, "read_only_access")
