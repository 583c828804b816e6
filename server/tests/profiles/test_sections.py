from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from marquee.models.tracker import Task
from tests.profiles.helpers import build_event, build_item, build_stat, get_profile, save_section


@pytest.fixture
def student(factory):
    return factory.create_student()


def get_section(client, student, name):
    return get_profile(client, student)["sections"][name]


class TestVersions:
    def test_save_increments_only_its_own_section(self, client, student):
        sections = save_section(client, student, "bio", bio="Hello").json()["sections"]

        assert (sections["bio"]["version"], sections["basics"]["version"]) == (1, 0)

    def test_stale_save_is_refused_and_changes_nothing(self, client, student):
        save_section(client, student, "bio", bio="First")

        response = save_section(client, student, "bio", bio="Second", version=0)

        assert (response.status_code, response.json()["code"]) == (409, "stale_section")
        assert get_section(client, student, "bio")["bio"] == "First"

    def test_one_of_several_concurrent_saves_wins(self, client, student):
        def save_bio(bio):
            return save_section(client, student, "bio", bio=bio, version=0).status_code

        with ThreadPoolExecutor(4) as executor:
            statuses = sorted(executor.map(save_bio, "abcd"))

        assert statuses == [200, 409, 409, 409]


class TestPartialUpdates:
    @pytest.fixture
    def patch_section(self, client, student):
        def send_fields(name, **fields):
            url = f"/profiles/{student.profile.id}/sections/{name}"
            return client.patch(url, json={"version": 0, **fields}, headers=student.headers)

        return send_fields

    @pytest.mark.parametrize(
        ("name", "changes"),
        [("basics", {"gradYear": 2030}), ("basics", {"state": None}), ("academics", {"gpa": 4.5})],
    )
    def test_omitted_fields_keep_their_values(
        self, client, factory, student, patch_section, name, changes
    ):
        scores = [{"name": "SAT", "score": 1280}]
        factory.update_row(
            student.profile, city="Austin", state="TX", gpa_scale=5, test_scores=scores
        )
        expected = get_section(client, student, name) | changes | {"version": 1}

        patch_section(name, **changes)

        assert get_section(client, student, name) == expected

    def test_new_scale_is_checked_against_the_stored_gpa(self, factory, student, patch_section):
        factory.update_row(student.profile, gpa=4.5, gpa_scale=5)

        assert patch_section("academics", gpaScale=4).json()["code"] == "gpa_above_scale"

    def test_new_track_is_checked_against_the_stored_discipline(self, patch_section):
        response = patch_section("basics", track="creative")

        assert response.json()["code"] == "discipline_track_mismatch"

    def test_null_for_a_required_value_is_refused(self, patch_section):
        assert list(patch_section("basics", displayName=None).json()["fields"]) == ["displayName"]

    def test_item_needs_no_id_or_featured_flag(self, patch_section):
        items = [{"season": "Fall 2026", "label": "Goals", "value": "12"}] * 2

        assert patch_section("stats", items=items).status_code == 200


class TestBasics:
    @pytest.mark.parametrize("grad_year", [2027, 2033])
    def test_grad_year_at_a_bound_is_saved(self, client, student, grad_year):
        save_section(client, student, "basics", gradYear=grad_year)

        assert get_section(client, student, "basics")["gradYear"] == grad_year

    @pytest.mark.parametrize("grad_year", [2026, 2034, 10**12])
    def test_grad_year_out_of_range_saves_nothing(self, client, student, grad_year):
        expected = get_section(client, student, "basics")

        response = save_section(client, student, "basics", gradYear=grad_year, city="Austin")

        assert response.json()["fields"] == {"gradYear": "grad_year_out_of_range"}
        assert get_section(client, student, "basics") == expected

    def test_graduate_saves_with_an_unchanged_past_year(self, client, factory):
        graduate = factory.create_student(age=19, grad_year=2026)

        assert save_section(client, graduate, "basics", city="Austin").status_code == 200

    def test_teenager_cannot_clear_the_grad_year(self, client, student):
        response = save_section(client, student, "basics", gradYear=None)

        assert response.json()["fields"] == {"gradYear": "grad_year_required"}

    def test_under_13_grad_year_may_be_empty(self, client, factory):
        child = factory.create_profile(age=9)
        parent = factory.create_parent(child)

        assert save_section(client, parent, "basics", child, gradYear=None).status_code == 200

    def test_new_grad_year_seeds_tasks(self, client, session, student):
        save_section(client, student, "basics", gradYear=2030)

        assert session.scalars(select(Task).where(Task.profile_id == student.profile.id)).all()

    def test_discipline_must_belong_to_the_track(self, client, student):
        response = save_section(client, student, "basics", discipline="dance")

        assert response.json()["fields"] == {"discipline": "discipline_track_mismatch"}

    @pytest.mark.parametrize("field", ["discipline", "state"])
    def test_code_outside_the_catalog_is_refused(self, client, student, field):
        response = save_section(client, student, "basics", **{field: "atlantis"})

        assert list(response.json()["fields"]) == [field]

    def test_position_aliases_become_one_label_and_custom_text_stays(self, client, student):
        save_section(client, student, "basics", positionOrFocus=["gk", "Keeper", "Sweeper"])

        positions = get_section(client, student, "basics")["positionOrFocus"]
        assert positions == ["Goalkeeper", "Sweeper"]

    def test_creative_has_no_team_category(self, client, student):
        save_section(
            client, student, "basics", track="creative", discipline="dance", teamCategory="open"
        )

        assert get_section(client, student, "basics")["teamCategory"] is None

    def test_name_is_copied_to_the_account(self, client, session, student):
        save_section(client, student, "basics", displayName="Maya T.")

        session.refresh(student.user)
        assert student.user.display_name == "Maya T."


class TestAcademics:
    def test_gpa_and_scores_are_saved(self, client, student):
        scores = [{"name": "SAT", "score": 1280}]

        save_section(client, student, "academics", gpa=4.35, gpaScale=5, testScores=scores)

        expected = {"version": 1, "gpa": 4.35, "gpaScale": 5, "testScores": scores}
        assert get_section(client, student, "academics") == expected

    @pytest.mark.parametrize("gpa", [4.01, -0.1, 3.456, "NaN"])
    def test_invalid_gpa_is_refused(self, client, student, gpa):
        response = save_section(client, student, "academics", gpa=gpa, gpaScale=4)

        assert list(response.json()["fields"]) == ["gpa"]


class TestPublicText:
    @pytest.mark.parametrize("bio", ["Write to maya@example.com", "Call (512) 555-0142"])
    def test_bio_refuses_contact_details(self, client, student, bio):
        response = save_section(client, student, "bio", bio=bio)

        assert response.json()["fields"] == {"bio": "contains_contact_details"}

    def test_bio_accepts_times_and_years(self, client, student):
        bio = "I ran 4:32.10 in the 1600 in 2025-2026 and scored 1280."

        assert save_section(client, student, "bio", bio=bio).status_code == 200

    @pytest.mark.parametrize(("length", "expected_status"), [(600, 200), (601, 422)])
    def test_bio_holds_600_characters(self, client, student, length, expected_status):
        assert save_section(client, student, "bio", bio="é" * length).status_code == expected_status

    def test_list_item_refuses_contact_details(self, client, student):
        award = build_item(title="MVP, text 512-555-0142", year=2026)

        response = save_section(client, student, "awards", items=[award])

        assert response.json()["fields"] == {"items.0.title": "contains_contact_details"}

    def test_event_location_refuses_contact_details(self, client, student):
        event = build_event(location="Field 4, call 512-555-0142")

        response = save_section(client, student, "schedule", items=[event])

        assert response.json()["fields"] == {"items.0.location": "contains_contact_details"}

    @pytest.mark.parametrize("path", ["?to=maya%40example.com", "call/512-555-0142"])
    def test_film_link_refuses_contact_details(self, client, student, path):
        link = build_item(title="Film", url=f"https://example.com/{path}")

        response = save_section(client, student, "media", items=[link])

        assert response.json()["fields"] == {"items.0.url": "contains_contact_details"}


class TestLists:
    @pytest.mark.parametrize(
        ("name", "item"),
        [
            ("stats", build_stat(value="6'2\"")),
            ("credits", build_item(role="Viola", production="Twelfth Night", year=2026)),
            ("awards", build_item(title="All-State", year=2026)),
            ("schedule", build_event()),
        ],
    )
    def test_item_is_stored_as_sent(self, client, student, name, item):
        save_section(client, student, name, items=[item])

        assert get_section(client, student, name)["items"] == [item]

    def test_save_edits_and_deletes_items(self, client, student):
        kept, removed = build_stat(), build_stat(label="Assists")
        save_section(client, student, "stats", items=[kept, removed])

        response = save_section(client, student, "stats", items=[kept | {"value": "13"}])

        assert response.json()["sections"]["stats"]["items"] == [kept | {"value": "13"}]

    def test_item_id_of_another_profile_leaves_that_profile_intact(self, client, factory, student):
        stat = build_stat()
        save_section(client, student, "stats", items=[stat])

        save_section(client, factory.create_student(), "stats", items=[stat | {"value": "0"}])

        assert get_section(client, student, "stats")["items"] == [stat]

    def test_duplicate_ids_are_refused(self, client, student):
        assert save_section(client, student, "stats", items=[build_stat()] * 2).status_code == 422

    @pytest.mark.parametrize(("row_count", "expected_status"), [(200, 200), (201, 422)])
    def test_list_holds_200_items(self, client, student, row_count, expected_status):
        items = [build_stat() for _ in range(row_count)]

        assert save_section(client, student, "stats", items=items).status_code == expected_status

    def test_fourth_featured_stat_is_refused(self, client, student):
        items = [build_stat(featured=True) for _ in range(4)]

        response = save_section(client, student, "stats", items=items)

        assert response.json()["code"] == "too_many_featured_stats"

    @pytest.mark.parametrize("starts_at", ["2027-03-01T17:00:00", "0001-01-01T00:00:00+14:00"])
    def test_event_needs_a_plausible_time_with_an_offset(self, client, student, starts_at):
        items = [build_event(startsAt=starts_at)]

        assert save_section(client, student, "schedule", items=items).status_code == 422


class TestFilmLinks:
    @pytest.mark.parametrize(
        ("url", "expected_host"),
        [
            ("https://www.hudl.com/video/3/1234567890", "hudl.com"),
            ("https://youtube.com/@maya.torres", "youtube.com"),
            ("https://y\u043eutube.com/watch", "xn--yutube-wqf.com"),
        ],
    )
    def test_link_reports_its_real_host(self, client, student, url, expected_host):
        save_section(client, student, "media", items=[build_item(title="Full match", url=url)])

        assert get_section(client, student, "media")["items"][0]["host"] == expected_host

    @pytest.mark.parametrize(
        "url",
        ["http://example.com", "javascript:alert(1)", "https://hudl.com@example.com", "hudl"],
    )
    def test_only_a_plain_https_url_is_accepted(self, client, student, url):
        response = save_section(client, student, "media", items=[build_item(title="Film", url=url)])

        assert list(response.json()["fields"]) == ["items.0.url"]

    def test_sixth_link_is_refused(self, client, student):
        items = [build_item(title="Film", url="https://example.com") for _ in range(6)]

        assert save_section(client, student, "media", items=items).status_code == 422
