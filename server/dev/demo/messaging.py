"""Requests in every state, and conversations for the student, creative, parent and recruiter."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile, get_demo_user
from dev.demo.students import CREATIVE, OTHER_STUDENTS, STUDENT
from marquee.core.clock import get_now
from marquee.models.messaging import Block, ContactRequest, Message, ReadMarker, RequestStatus

PENDING, ACCEPTED = RequestStatus.PENDING, RequestStatus.ACCEPTED
DECLINED, EXPIRED = RequestStatus.DECLINED, RequestStatus.EXPIRED
SOCCER_ACCOUNTS = [
    (f"student{number}", student.name)
    for number, student in enumerate(OTHER_STUDENTS, start=1)
    if student.discipline == "soccer"
]


@dataclass(frozen=True)
class DemoRequest:
    recruiter: str
    student_name: str
    status: RequestStatus
    age_days: float
    introduction: str
    # (sender's account, age in hours, text). Each sender has read up to their own last message.
    messages: Sequence[tuple[str, float, str]] = ()


FAMILY_REQUESTS = [
    DemoRequest(
        "recruiter",
        STUDENT.name,
        ACCEPTED,
        3,
        "I watched your fall highlights and liked how you switch play under pressure. "
        "Could we talk about our ID camp?",
        [
            ("student", 27, "Thank you, Coach! I would love to hear more."),
            ("recruiter", 9, "It runs for two days. Will you be at the Desert showcase first?"),
            ("parent", 8.5, "She will. We play Saturday at 10."),
            ("student", 8, "I wear number 8!"),
            ("recruiter", 0.6, "Perfect. I'll be there with our assistant."),
            ("recruiter", 0.58, "Bring any questions about the biology program, too."),
        ],
    ),
    DemoRequest(
        "coach",
        STUDENT.name,
        PENDING,
        1.2,
        "We graduate two midfielders in your year, and your passing range stood out. "
        "Would you and your family like to hear about North Ridge?",
    ),
    DemoRequest(
        "scout",
        STUDENT.name,
        ACCEPTED,
        13,
        "Trying again now that your season is over: we'd love to show you Coastal Tech.",
        [
            ("parent", 280, "Thanks for following up. Do you hold visit days in the spring?"),
            ("scout", 262, "Every second Friday from March. Families are welcome all day."),
            ("student", 255, "That sounds great. We'll look at April!"),
        ],
    ),
    DemoRequest("scout", STUDENT.name, EXPIRED, 44, "Are you open to playing on the coast?"),
    DemoRequest(
        "director",
        CREATIVE.name,
        ACCEPTED,
        9,
        "Your ballad cut shows real storytelling. I'd like to tell you about our auditions.",
        [
            ("creative", 190, "That means a lot, thank you. Is the dance call on the same day?"),
            ("director", 170, "Yes, in the morning. Bring tap shoes and two contrasting songs."),
            ("creative", 168, "Will do. Is a 32-bar cut all right for both?"),
            ("director", 3, "32 bars is ideal. Please mark the cuts for our accompanist."),
        ],
    ),
    DemoRequest(
        "coach",
        CREATIVE.name,
        PENDING,
        0.3,
        "A colleague in our theatre department asked me to reach out about their spring workshop.",
    ),
    DemoRequest("scout", CREATIVE.name, DECLINED, 20, "Have you thought about Coastal Tech?"),
]


def build_recruiter_requests() -> list[DemoRequest]:
    (first_account, first_name), (second_account, second_name), *others = SOCCER_ACCOUNTS
    introduction = "I enjoyed your film and would like to tell you about Lakeview soccer."
    first_messages = [
        (first_account, 100, "Hi Coach Okafor! Lakeview is on my list."),
        ("recruiter", 96, "Glad to hear it. Could you add a full half to your profile?"),
        (first_account, 2, "I just added our regional final. My best stretch starts at 4:10."),
    ]
    second_messages = [
        (second_account, 260, "Thanks for writing. Do you offer nursing?"),
        ("recruiter", 250, "We do, and four of our players are in that program."),
    ]
    unanswered = zip(
        others, [(PENDING, 2), (PENDING, 24), (DECLINED, 15), (EXPIRED, 38)], strict=False
    )
    return [
        DemoRequest("recruiter", first_name, ACCEPTED, 6, introduction, first_messages),
        DemoRequest("recruiter", second_name, ACCEPTED, 12, introduction, second_messages),
        *(
            DemoRequest("recruiter", name, status, age_days, introduction)
            for (_, name), (status, age_days) in unanswered
        ),
    ]


def add_request(session: Session, demo: DemoRequest) -> None:
    created_at = get_now() - timedelta(days=demo.age_days)
    is_answered = demo.status in (ACCEPTED, DECLINED)
    request = ContactRequest(
        recruiter_id=get_demo_user(session, demo.recruiter).id,
        profile_id=get_demo_profile(session, demo.student_name).id,
        message=demo.introduction,
        status=demo.status,
        created_at=created_at,
        answered_at=created_at + timedelta(hours=5) if is_answered else None,
        last_activity_at=created_at,
        message_count=len(demo.messages),
    )
    session.add(request)
    for sequence, (account, age_hours, body) in enumerate(demo.messages, start=1):
        sender = get_demo_user(session, account)
        request.last_activity_at = get_now() - timedelta(hours=age_hours)
        message = Message(
            request_id=request.id,
            sequence=sequence,
            sender_id=sender.id,
            sender_role=sender.role,
            body=body,
            sent_at=request.last_activity_at,
        )
        session.add(message)
        session.merge(ReadMarker(request_id=request.id, user_id=sender.id, sequence=sequence))


def seed_messaging(session: Session) -> None:
    for demo in [*FAMILY_REQUESTS, *build_recruiter_requests()]:
        add_request(session, demo)
    session.add(
        Block(
            profile_id=get_demo_profile(session, CREATIVE.name).id,
            recruiter_id=get_demo_user(session, "scout").id,
        )
    )
