"""The API with development settings."""

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.settings import DevelopmentSettings
from marquee.core.runtime import configure_process
from marquee.main import create_app


def create_development_app() -> ASGIApp:
    configure_process(DevelopmentSettings())
    # Only the browser preview needs CORS; a phone sends no Origin header.
    return CORSMiddleware(
        create_app(),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
