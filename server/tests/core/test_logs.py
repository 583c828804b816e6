import sys

from structlog.testing import capture_logs

from marquee.core.logs import describe_exception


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
