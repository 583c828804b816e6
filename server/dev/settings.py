"""Development defaults. The environment and the repository's .env file override them."""

from pathlib import Path
from typing import Literal, Self

from pydantic import SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from marquee.core.database import build_engine_url
from marquee.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevelopmentSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///marquee"
    celery_broker_url: str = ""
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://127.0.0.1:8000"
    media_directory: Path = SERVER_DIRECTORY / ".data" / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: str = "Marquee <hello@example.com>"
    support_email: str = "support@example.com"
    log_format: Literal["json", "console"] = "console"
    inbox_port: int = 8025

    @model_validator(mode="after")
    def default_broker_to_database(self) -> Self:
        if not self.celery_broker_url:
            engine_url = build_engine_url(self.database_url)
            self.celery_broker_url = f"sqla+{engine_url.render_as_string(hide_password=False)}"
        return self
