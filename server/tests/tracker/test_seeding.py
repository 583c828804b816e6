from datetime import UTC, datetime

import pytest

from marquee.core.clock import get_today
from marquee.models.profiles import ProfileStatus, Track
from marquee.tracker import seeding
from marquee.tracker.jobs import sync_all_tasks
from marquee.tracker.queries import list_tasks as query_tasks
from marquee.tracker.seeding import sync_tasks


@pytest.fixture
def reseed(factory, session, student):
    def update_profile(**columns):
        factory.update_row(student.profile, **columns)
        session.expunge_all()
        session.add(student.profile)
        sync_tasks(session, student.profile)

    return update_profile


@pytest.fixture
def run_daily_job_on(clock):
    def run_job(year, month, day):
        clock.move_to(datetime(year, month, day, 7, 20, tzinfo=UTC))
        sync_all_tasks()

    return run_job


def test_repeated_sync_changes_nothing(student, reseed, list_tasks, clock):
    expected = list_tasks(student)
    clock.move_to(datetime(2027, 3, 1, tzinfo=UTC))

    reseed()

    assert list_tasks(student) == expected


def test_profile_without_grad_year_gets_the_tasks_for_six_years_out(factory, session, list_tasks):
    without_year = factory.create_student(grad_year=None)
    six_years_out = factory.create_student(grad_year=2033)

    sync_tasks(session, without_year.profile)
    sync_tasks(session, six_years_out.profile)

    assert list(list_tasks(without_year)) == list(list_tasks(six_years_out))


def test_grad_year_change_replaces_open_tasks(student, reseed, list_tasks):
    reseed(grad_year=2033)

    tasks = list_tasks(student)
    assert "save_first_clips" in tasks
    assert "submit_fafsa" not in tasks


def test_grad_year_change_moves_the_dates_of_tasks_that_still_match(student, reseed, list_tasks):
    reseed(grad_year=2029)

    assert list_tasks(student)["upgrade_ncaa_account"]["dueDate"] == "2028-02-15"


def test_track_change_replaces_only_the_tracks_own_tasks(student, reseed, list_tasks):
    shared_task = list_tasks(student)["write_bio"]

    reseed(track=Track.CREATIVE, discipline="acting")

    tasks = list_tasks(student)
    assert "choose_monologues" in tasks
    assert "email_coaches" not in tasks
    assert tasks["write_bio"] == shared_task


@pytest.mark.parametrize("update", [{"status": "done"}, {"notes": "Ask Mom"}])
def test_reseed_keeps_a_task_that_the_student_touched(
    student, reseed, list_tasks, patch_task, update
):
    expected = patch_task(student, list_tasks(student)["submit_fafsa"]["id"], **update).json()

    reseed(grad_year=2033)

    assert list_tasks(student)["submit_fafsa"] == expected


def test_reseed_keeps_custom_tasks(student, reseed, list_tasks, create_task):
    create_task(student.profile, title="Buy cleats")

    reseed(grad_year=2033)

    assert "Buy cleats" in list_tasks(student)


def test_late_checkmark_restores_an_archived_task(student, reseed, list_tasks, patch_task):
    task_id = list_tasks(student)["submit_fafsa"]["id"]
    reseed(grad_year=2033)

    patch_task(student, task_id, status="done")

    assert list_tasks(student)["submit_fafsa"]["status"] == "done"


def test_reverting_the_grad_year_restores_the_original_tasks(student, reseed, list_tasks):
    expected = list_tasks(student)

    reseed(grad_year=2033)
    reseed(grad_year=2028)

    assert list_tasks(student) == expected


def test_daily_job_adds_templates_that_match_in_the_new_year(student, list_tasks, run_daily_job_on):
    run_daily_job_on(2027, 12, 31)
    assert "reply_to_college" not in list_tasks(student)

    run_daily_job_on(2028, 1, 1)

    assert list_tasks(student)["reply_to_college"]["dueDate"] == "2028-05-01"


def test_daily_job_keeps_open_tasks_from_earlier_years(student, list_tasks, run_daily_job_on):
    earlier_tasks = list_tasks(student)

    run_daily_job_on(2028, 1, 1)

    assert earlier_tasks.items() <= list_tasks(student).items()


def test_daily_job_reads_no_tasks_when_profiles_are_current(student, executed_statements):
    executed_statements.clear()

    sync_all_tasks()

    assert len(executed_statements) == 1


def test_daily_job_continues_past_the_first_batch(factory, session, monkeypatch):
    monkeypatch.setattr(seeding, "SYNC_BATCH_SIZE", 2)
    profiles = [factory.create_profile() for _ in range(5)]

    sync_all_tasks()

    assert all(query_tasks(session, profile.id) for profile in profiles)


def test_daily_job_skips_a_deleted_profile(factory, session):
    profile = factory.create_profile(status=ProfileStatus.DELETED)

    sync_all_tasks()

    assert query_tasks(session, profile.id) == []


@pytest.mark.parametrize(
    ("track", "discipline", "milestones"),
    [
        (
            Track.ATHLETE,
            "soccer",
            {
                "plan_ninth_grade": "2029-03-01",
                "create_ncaa_profile": "2029-10-01",
                "email_coaches": "2031-04-20",
                "send_ncaa_transcript": "2032-06-20",
                "submit_regular_applications": "2033-01-01",
                "request_final_certification": "2033-04-10",
            },
        ),
        (
            Track.CREATIVE,
            "acting",
            {
                "write_arts_resume": "2029-11-01",
                "explore_youngarts": "2030-10-01",
                "choose_monologues": "2032-05-20",
                "submit_prescreens": "2032-12-01",
                "reply_to_college": "2033-05-01",
            },
        ),
    ],
)
def test_student_gets_each_milestone_on_time_from_grade_6_to_graduation(
    factory, list_tasks, run_daily_job_on, track, discipline, milestones
):
    student = factory.create_student(track=track, discipline=discipline, grad_year=2033)

    for year in range(2027, 2035):
        run_daily_job_on(year, 1, 1)

    tasks = list_tasks(student)
    assert {code: tasks[code]["dueDate"] for code in milestones} == milestones


def test_no_task_is_overdue_on_the_day_that_it_is_added(factory, list_tasks, run_daily_job_on):
    student = factory.create_student(grad_year=2033)

    for year in range(2028, 2034):
        earlier_codes = list_tasks(student).keys()
        run_daily_job_on(year, 1, 1)

        tasks = list_tasks(student)
        new_due_dates = [tasks[code]["dueDate"] for code in tasks.keys() - earlier_codes]
        assert min(new_due_dates) >= get_today().isoformat()
