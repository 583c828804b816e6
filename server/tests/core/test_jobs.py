import socket

from celery import Celery
from structlog.testing import capture_logs

from dev.inbox import find_free_port
from marquee.core.jobs import REDIS_TRANSPORT_OPTIONS, publish_job


def create_job(redis_port):
    app = Celery(broker=f"redis://127.0.0.1:{redis_port}", set_as_current=False)
    app.conf.update(broker_transport_options=REDIS_TRANSPORT_OPTIONS, task_publish_retry=False)

    @app.task(shared=False)
    def do_nothing():
        pass

    return do_nothing


def test_stopped_broker_is_not_retried(monkeypatch):
    delays = []
    monkeypatch.setattr("kombu.utils.functional.sleep", delays.append)

    with capture_logs():
        publish_job(create_job(find_free_port()), ())

    assert delays == []


def test_unresponsive_broker_times_out():
    with socket.create_server(("127.0.0.1", 0)) as silent_server, capture_logs() as logs:
        publish_job(create_job(silent_server.getsockname()[1]), ())

    assert [entry["event"] for entry in logs] == ["job_publish_failed"]
