from sqlalchemy import select

from marquee.messaging import anonymization
from marquee.messaging.service import close_threads
from marquee.models.messaging import Message


def test_user_messages_lose_sender_and_body(api, session, recruiter, parent, thread):
    sent = api.send_message(parent, thread).json()

    anonymization.anonymize_user_messages(session, parent.user.id)

    erased_fields = {"senderId": None, "senderFirstName": None, "body": None}
    assert api.list_messages(recruiter, thread) == [sent | erased_fields]


def test_other_senders_messages_remain(api, session, recruiter, student, thread):
    api.send_message(student, thread, "Thank you")

    anonymization.anonymize_user_messages(session, recruiter.user.id)

    assert api.list_messages(student, thread)[0]["body"] == "Thank you"


def test_recruiters_request_is_anonymized_and_closed(api, session, recruiter, student, thread):
    anonymization.anonymize_user_messages(session, recruiter.user.id)

    request = api.get_request(student, thread).json()

    assert (request["recruiter"], request["message"]) == (None, None)
    assert request["closedAt"] is not None


def test_profile_anonymization_covers_whole_family(
    api, session, recruiter, student, parent, thread
):
    for sender in (student, parent, recruiter):
        api.send_message(sender, thread, "Hello")

    anonymization.anonymize_profile_messages(session, student.profile.id)

    bodies = session.scalars(select(Message.body).order_by(Message.sequence)).all()
    assert bodies == [None, None, "Hello"]


def test_close_threads_closes_open_and_expires_pending(api, factory, session, student, thread):
    pending_request = factory.create_request(factory.create_recruiter(), student.profile)

    close_threads(session, student.profile.id)

    assert api.get_request(student, thread).json()["closedAt"] is not None
    assert api.get_request(student, pending_request).json()["status"] == "expired"


def test_removed_message_keeps_sender(api, session, recruiter, student, thread):
    sent = api.send_message(recruiter, thread).json()

    anonymization.remove_message_text(session, sent["id"])

    assert api.list_messages(student, thread) == [sent | {"body": None}]
