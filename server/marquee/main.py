"""Assembles the HTTP application."""

from importlib.metadata import version

from fastapi import Depends, FastAPI

from marquee.access.caller import get_current_user
from marquee.accounts import router as accounts
from marquee.auth import router as auth
from marquee.catalog import router as catalog
from marquee.core import health
from marquee.core.body_limit import BodyLimitMiddleware
from marquee.core.error_handlers import ErrorResponse, install_error_handlers
from marquee.core.logs import RequestLogMiddleware
from marquee.core.openapi import build_operation_id
from marquee.core.runtime import configure_process
from marquee.core.settings import ProductionSettings
from marquee.discovery import router as discovery
from marquee.families import router as families
from marquee.media import router as media
from marquee.messaging import router as messaging
from marquee.messaging.lifespan import run_event_listener
from marquee.moderation import router as moderation
from marquee.notifications import router as notifications
from marquee.outreach import router as outreach
from marquee.profiles import router as profiles
from marquee.programs import router as programs
from marquee.tracker import router as tracker

# A public router's routes are open, or authenticate by themselves (search, files, sockets).
PUBLIC_ROUTERS = [
    health.public_router,
    discovery.public_router,
    auth.public_router,
    catalog.public_router,
    accounts.public_router,
    media.public_router,
    messaging.public_router,
    programs.public_router,
    outreach.public_router,
    moderation.public_router,
    notifications.public_router,
]
AUTHENTICATED_ROUTERS = [
    discovery.router,
    auth.router,
    accounts.router,
    profiles.router,
    media.router,
    tracker.router,
    messaging.router,
    families.router,
    programs.router,
    outreach.router,
    moderation.router,
]


def create_app() -> FastAPI:
    app = FastAPI(
        title="Marquee",
        version=version("marquee-server"),
        openapi_url=None,
        generate_unique_id_function=build_operation_id,
        responses={"4XX": {"model": ErrorResponse}},
        lifespan=run_event_listener,
    )
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_current_user)])
    return app


def create_production_app() -> FastAPI:
    configure_process(ProductionSettings())
    return create_app()
