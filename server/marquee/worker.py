"""Runs the Celery worker and scheduler."""

from pathlib import Path

from celery.signals import setup_logging

from marquee.core.jobs import DEFAULT_QUEUE, FILES_QUEUE, celery_app

ALL_QUEUES = f"{DEFAULT_QUEUE},{FILES_QUEUE}"
PACKAGES_WITH_JOBS = [
    "marquee.accounts",
    "marquee.auth",
    "marquee.discovery",
    "marquee.families",
    "marquee.media",
    "marquee.messaging",
    "marquee.moderation",
    "marquee.notifications",
    "marquee.outreach",
    "marquee.programs",
    "marquee.tracker",
]


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


def import_jobs() -> None:
    celery_app.autodiscover_tasks(PACKAGES_WITH_JOBS, related_name="jobs", force=True)


def run_worker(queues: str = ALL_QUEUES, concurrency: int = 2) -> None:
    """Run background jobs."""
    import_jobs()
    celery_app.start(["--quiet", "worker", f"--queues={queues}", f"--concurrency={concurrency}"])


def run_beat(schedule_file: Path) -> None:
    import_jobs()
    celery_app.start(["--quiet", "beat", f"--schedule={schedule_file}"])
