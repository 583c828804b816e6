import pytest
from pydantic import ValidationError

from marquee.core.settings import ProductionSettings

VALID_SETTINGS = {
    "database_url": "postgresql:///marquee",
    "celery_broker_url": "redis://127.0.0.1",
    "secret_key": "k" * 32,
    "public_url": "https://api.example.com/",
    "media_directory": "media",
    "smtp_host": "smtp.example.com",
    "mail_from": "hello@example.com",
    "support_email": "support@example.com",
}


def test_public_url_loses_its_trailing_slash():
    assert ProductionSettings(**VALID_SETTINGS).public_url == "https://api.example.com"


@pytest.mark.parametrize(
    ("name", "value"),
    [("public_url", "http://api.example.com"), ("smtp_security", "none"), ("secret_key", "short")],
)
def test_production_refuses_an_unsafe_setting(name, value):
    with pytest.raises(ValidationError, match=f"(?i){name}"):
        ProductionSettings(**VALID_SETTINGS | {name: value})
