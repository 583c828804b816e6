import logging
import sys

from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from marquee.core.logs import create_library_formatter, describe_exception
from marquee.main import create_app


def test_request_log_has_the_route_template_instead_of_the_path(client):
    with capture_logs() as logs:
        client.get("/share/secret-token?grant=secret")

    assert [entry["route"] for entry in logs] == ["/share/{token}"]


def test_response_carries_a_request_id(client):
    assert len(client.get("/health").headers["X-Request-Id"]) == 32


def test_logged_exception_omits_its_message():
    email = "maya@example.com"
    try:
        raise ValueError(email)
    except ValueError:
        description = describe_exception(sys.exc_info())

    assert description.endswith("ValueError")
    assert email not in description


def test_unexpected_error_carries_a_request_id():
    app = create_app()
    app.add_api_route("/fault", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/fault")

    assert (response.status_code, len(response.headers["X-Request-Id"])) == (500, 32)


def test_json_log_omits_the_arguments_of_a_library_record():
    record = logging.makeLogRecord({"msg": "Task raised %s", "args": ("maya@example.com",)})

    line = create_library_formatter("json").format(record)

    assert "Task raised" in line
    assert "maya@example.com" not in line
