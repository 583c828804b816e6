"""The first step of every entry point."""

from marquee.core.jobs import configure_broker
from marquee.core.logs import configure_logging
from marquee.core.settings import Settings, install_settings


def configure_process(settings: Settings) -> None:
    install_settings(settings)
    configure_logging(settings)
    configure_broker(settings)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
