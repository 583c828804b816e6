from datetime import timedelta

import pytest
from sqlalchemy import select

from marquee.core.clock import get_now
from marquee.core.database import get_engine
from marquee.models.users import User


@pytest.fixture
def absent_student(factory):
    student = factory.create_student()
    factory.update_row(student.user, last_active_at=get_now() - timedelta(days=20))
    return student


def get_inactive_day_count(student):
    statement = select(User.last_active_at).where(User.id == student.user.id)
    with get_engine().connect() as connection:
        return (get_now() - connection.scalar(statement)).days


def test_request_records_activity(client, absent_student):
    client.get("/me", headers=absent_student.headers).raise_for_status()

    assert get_inactive_day_count(absent_student) == 0


def test_background_fetch_records_no_activity(client, absent_student):
    client.post("/me/digest/claim", headers=absent_student.headers).raise_for_status()

    assert get_inactive_day_count(absent_student) == 20
