import pytest

from marquee.core.clock import get_today
from marquee.models.tracker import Stage, Task
from marquee.tracker.seeding import sync_tasks


@pytest.fixture
def student(factory, session):
    """A grade 11 soccer player with seeded tasks."""
    student = factory.create_student()
    sync_tasks(session, student.profile)
    return student


@pytest.fixture
def list_tasks(client):
    """Returns an actor's tasks in the API's order, keyed by template code or custom title."""

    def get_tasks(actor):
        items = client.get("/tasks", headers=actor.headers).raise_for_status().json()["items"]
        return {task["templateCode"] or task["title"]: task for task in items}

    return get_tasks


@pytest.fixture
def patch_task(client):
    def send_update(actor, task_id, **body):
        return client.patch(f"/tasks/{task_id}", json=body, headers=actor.headers)

    return send_update


@pytest.fixture
def create_task(factory):
    """Adds a custom task that is due today."""

    def add_task(profile, **columns):
        defaults = {"stage": Stage.PREPARE, "title": "Film a reel", "due_date": get_today()}
        return factory.add_row(Task(profile_id=profile.id, **defaults | columns))

    return add_task
