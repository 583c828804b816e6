"""`python -m dev`: the development entry point."""

import json
import signal
import sys

import psycopg
import typer
import uvicorn

from dev import schema
from dev.databases import create_database_if_missing
from dev.demo.accounts import DEMO_EMAILS
from dev.demo.seed import seed_demo_data
from dev.disposable import start_disposable_server
from dev.inbox import serve_inbox
from dev.settings import SERVER_DIRECTORY, DevelopmentSettings
from marquee.cli import create_cli
from marquee.core.runtime import configure_process
from marquee.migrations.upgrade import upgrade_database

cli = create_cli()
cli.command("openapi")(schema.write_openapi)
cli.command("revision")(schema.create_revision)
cli.command("check")(schema.check_schema)


@cli.callback()
def configure_development() -> None:
    """Run the Marquee server with development settings."""
    configure_process(DevelopmentSettings())


@cli.command("setup")
def set_up_database() -> None:
    """Create the database if it is missing, migrate it, and add the demo data once."""
    try:
        create_database_if_missing(DevelopmentSettings().database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        typer.echo(f"PostgreSQL must be running and accept DATABASE_URL: {cause}", err=True)
        raise typer.Exit(1) from error
    upgrade_database()
    seed_demo_data()
    typer.echo(f"Demo accounts: {', '.join(DEMO_EMAILS)}")


@cli.command("api")
def run_api(host: str = "0.0.0.0", port: int = 8000, reload: bool = False) -> None:
    """Serve the API, by default to phones on the same network too."""
    uvicorn.run(
        "dev.app:create_development_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=[str(SERVER_DIRECTORY / "marquee")] if reload else None,
        log_config=None,
        access_log=False,
    )


@cli.command("inbox")
def run_inbox() -> None:
    """Receive the server's email and show it in a browser."""
    settings = DevelopmentSettings()
    serve_inbox(settings.smtp_port, settings.inbox_port)


@cli.command("disposable")
def run_disposable_server() -> None:
    """Start a throwaway server, print its URLs as JSON, and stop when standard input closes."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with start_disposable_server() as server:
        print(json.dumps({"apiUrl": server.api_url, "inboxUrl": server.inbox_url}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    cli()
