import pytest

from marquee.moderation.verification import is_same_domain

RESUBMISSION = {
    "title": "Assistant coach",
    "organizationName": "Lakeview College",
    "organizationType": "college",
    "staffUrl": "https://example.com/athletics",
}


@pytest.fixture
def admin(factory):
    return factory.create_admin()


@pytest.fixture
def recruiter(factory):
    return factory.create_recruiter(verified=False)


@pytest.fixture
def decide(client, admin, recruiter):
    [review] = client.get("/admin/memberships", headers=admin.headers).json()["items"]

    def post_decision(decision):
        path = f"/admin/memberships/{review['id']}/{decision}"
        return client.post(path, json={"reason": "Not on the staff page"}, headers=admin.headers)

    return post_decision


def test_verified_recruiter_can_search(client, recruiter, decide):
    decide("verify")

    assert client.get("/discover", headers=recruiter.headers).status_code == 200


def test_rejected_recruiter_sees_the_reason(client, recruiter, decide):
    decide("reject")

    membership = client.get("/me", headers=recruiter.headers).json()["membership"]

    assert membership["rejectionReason"] == "Not on the staff page"


def test_resubmission_returns_to_the_queue(client, admin, recruiter, decide):
    decide("reject")

    client.put("/me/membership", json=RESUBMISSION, headers=recruiter.headers)

    assert client.get("/admin/counts", headers=admin.headers).json()["pendingMembershipCount"] == 1


def test_verified_recruiter_cannot_swap_organization(client, recruiter, decide):
    decide("verify")

    response = client.put("/me/membership", json=RESUBMISSION, headers=recruiter.headers)

    assert response.status_code == 409


def test_membership_is_decided_once(decide):
    decide("reject")

    assert decide("verify").json()["code"] == "already_decided"


def test_queue_pages_through_every_membership(client, factory, admin):
    expected_emails = {factory.create_recruiter(verified=False).user.email for _ in range(25)}

    first = client.get("/admin/memberships", headers=admin.headers).json()
    params = {"cursor": first["nextCursor"]}
    second = client.get("/admin/memberships", params=params, headers=admin.headers).json()

    assert sorted(item["email"] for item in first["items"] + second["items"]) == sorted(
        expected_emails
    )


@pytest.mark.parametrize(
    ("email", "staff_url", "expected"),
    [
        ("dana@lakeview.edu", "https://www.lakeview.edu/staff", True),
        ("dana@lakeview.edu", "https://athletics.lakeview.edu", True),
        ("dana@mail.lakeview.edu", "https://lakeview.edu", True),
        ("dana@notlakeview.edu", "https://lakeview.edu", False),
        ("dana@lakeview.edu.example.com", "https://lakeview.edu", False),
    ],
)
def test_email_domain_is_compared_with_the_staff_page(email, staff_url, expected):
    assert is_same_domain(email, staff_url) is expected
