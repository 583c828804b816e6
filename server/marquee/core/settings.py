"""Process-wide settings. An entry point calls install_settings once before anything runs."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LogFormat = Literal["json", "console"]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    celery_broker_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    support_email: str
    log_format: LogFormat = "json"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


class ProductionSettings(Settings):
    @model_validator(mode="after")
    def require_encrypted_transport(self) -> Self:
        if not self.public_url.startswith("https://"):
            raise ValueError(f"PUBLIC_URL must start with https://, got {self.public_url!r}")
        if self.smtp_security == "none":
            raise ValueError("SMTP_SECURITY must be 'starttls' or 'tls', got 'none'")
        return self


_settings: Settings | None = None


def install_settings(settings: Settings) -> None:
    global _settings
    _settings = settings


def get_settings() -> Settings:
    if _settings is None:
        raise RuntimeError("install_settings must run before get_settings")
    return _settings
