from datetime import timedelta


def get_views(client, student):
    return client.get(f"/profiles/{student.profile.id}/views", headers=student.headers)


def visit_profile(client, recruiter, student):
    client.post(f"/profiles/{student.profile.id}/visits", headers=recruiter.headers)


def test_link_opens_are_counted_by_week(client, student, share_url, clock):
    client.get(share_url)
    clock.shift(timedelta(weeks=1))
    client.get(share_url)
    client.get(share_url)

    weeks = get_views(client, student).json()["weeks"]

    assert [week["shareLinkOpenCount"] for week in weeks] == [0, 0, 0, 0, 0, 0, 1, 2]


def test_recruiter_visit_counts_in_this_week(client, factory, student):
    visit_profile(client, factory.create_recruiter(), student)

    assert get_views(client, student).json()["weeks"][-1]["recruiterViewCount"] == 1


def test_visit_names_only_the_organization(client, factory, student):
    visit_profile(client, factory.create_recruiter(), student)

    assert get_views(client, student).json()["organizations"] == [
        {"name": "Lakeview College", "lastViewedOn": "2027-01-11"}
    ]
