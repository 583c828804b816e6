from datetime import timedelta

import pytest

from marquee.auth import codes
from marquee.models.users import UserStatus

EMAIL = "maya@example.com"


@pytest.fixture
def request_code(client, read_emails):
    def start_and_read_code(email=EMAIL):
        client.post("/auth/start", json={"email": email})
        return read_emails(email.strip())[0].subject.split()[0]

    return start_and_read_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(client, code, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    return [verify_code(client, wrong_code) for _ in range(attempt_count)]


def test_emailed_code_gives_a_working_token(client, request_code):
    token = verify_code(client, request_code()).json()["token"]

    me = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (me["email"], me["setupStep"]) == (EMAIL, "role")


def test_email_is_trimmed_and_lower_cased(client, request_code):
    code = request_code(" Maya@Example.COM ")

    assert verify_code(client, code).json()["user"]["email"] == EMAIL


def test_code_keeps_its_leading_zeros(client, request_code, monkeypatch):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _: 8266)
    request_code()

    assert verify_code(client, "008266").status_code == 200


def test_wrong_code_is_422(client, request_code):
    [response] = submit_wrong_codes(client, request_code(), 1)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).status_code == 422


def test_code_expires_after_ten_minutes(client, request_code, clock):
    code = request_code()
    clock.shift(timedelta(minutes=10))

    assert verify_code(client, code).status_code == 422


def test_five_failures_lock_the_email_for_fifteen_minutes(client, request_code):
    code = request_code()
    submit_wrong_codes(client, code, 5)

    response = verify_code(client, code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_resending_keeps_the_failure_count(client, request_code):
    submit_wrong_codes(client, request_code(), 4)
    code = request_code()
    submit_wrong_codes(client, code, 1)

    assert verify_code(client, code).json()["code"] == "email_locked"


def test_lock_ends_after_fifteen_minutes(client, request_code, clock):
    submit_wrong_codes(client, request_code(), 5)
    clock.shift(timedelta(minutes=15))

    assert verify_code(client, request_code()).status_code == 200


def test_start_answers_alike_for_known_and_unknown_emails(client, factory):
    known_email = factory.create_student().user.email

    known, unknown = (client.post("/auth/start", json={"email": to}) for to in (known_email, EMAIL))

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_eleventh_code_in_an_hour_is_refused(client):
    responses = [client.post("/auth/start", json={"email": EMAIL}) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


def test_suspended_user_cannot_sign_in(client, factory, request_code):
    factory.create_recruiter(email=EMAIL, status=UserStatus.SUSPENDED)

    assert verify_code(client, request_code()).json()["code"] == "account_suspended"


def test_sign_out_ends_the_session(client, factory):
    student = factory.create_student()

    client.post("/auth/signout", headers=student.headers)

    assert client.get("/me", headers=student.headers).status_code == 401


def test_malformed_token_is_401(client):
    assert client.get("/me", headers={"Authorization": "Bearer abc"}).status_code == 401
