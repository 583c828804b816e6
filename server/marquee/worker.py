"""Runs the Celery worker and scheduler."""

from pathlib import Path
from typing import Any

import structlog
from celery import Task
from celery.signals import setup_logging, task_postrun, task_prerun

from marquee.core.jobs import DEFAULT_QUEUE, FILES_QUEUE, celery_app

ALL_QUEUES = f"{DEFAULT_QUEUE},{FILES_QUEUE}"
PACKAGES_WITH_JOBS = [
    "marquee.accounts",
    "marquee.auth",
    "marquee.families",
    "marquee.media",
    "marquee.messaging",
    "marquee.moderation",
    "marquee.notifications",
    "marquee.programs",
    "marquee.tracker",
]

logger = structlog.get_logger()


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


@task_prerun.connect
def bind_job_to_logs(task: "Task[Any, Any]", task_id: str, **_: object) -> None:
    structlog.contextvars.bind_contextvars(job=task.name, job_id=task_id)


@task_postrun.connect
def log_job_outcome(state: str, **_: object) -> None:
    logger.info("job", state=state)
    structlog.contextvars.clear_contextvars()


def import_jobs() -> None:
    celery_app.autodiscover_tasks(PACKAGES_WITH_JOBS, related_name="jobs", force=True)


def run_worker(queues: str = ALL_QUEUES, concurrency: int = 2) -> None:
    """Run background jobs."""
    import_jobs()
    # Two workers on one host need different names.
    options = [f"--queues={queues}", f"--concurrency={concurrency}", f"--hostname={queues}@%h"]
    celery_app.start(["--quiet", "worker", *options])


def run_beat(schedule_file: Path) -> None:
    import_jobs()
    celery_app.start(["--quiet", "beat", f"--schedule={schedule_file}"])
