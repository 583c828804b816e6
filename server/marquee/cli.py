"""The `marquee` command: the production entry point."""

import sys
import tempfile
from pathlib import Path

import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from marquee import worker
from marquee.accounts.deletion import delete_account
from marquee.auth.users import find_user
from marquee.core.database import open_transaction
from marquee.core.runtime import configure_process
from marquee.core.schemas import Email
from marquee.core.settings import ProductionSettings
from marquee.migrations.upgrade import is_database_current, upgrade_database
from marquee.models.users import Role, User

MAX_SOCKET_MESSAGE_BYTES = 4096


def run_api(
    host: str = "127.0.0.1", port: int = 8000, workers: int = 1, trusted_proxies: str = "127.0.0.1"
) -> None:
    """Serve the HTTP API. Only --trusted-proxies may set X-Forwarded-For."""
    if not is_database_current():
        sys.exit("The database schema does not match this release: run `marquee migrate`")
    uvicorn.run(
        "marquee.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=trusted_proxies,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are a few ids long, and compression state costs memory for every socket.
        ws_per_message_deflate=False,
        log_config=None,
        access_log=False,
    )


def run_beat() -> None:
    """Enqueue the scheduled jobs. Run exactly one."""
    with tempfile.TemporaryDirectory() as state_directory:
        worker.run_beat(Path(state_directory) / "schedule")


def create_admin(email: str, name: str = "Marquee admin") -> None:
    """Create an admin account, which then signs in with an emailed code."""
    try:
        email = TypeAdapter(Email).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(f"{email!r} is not an email address") from error
    with open_transaction() as session:
        if find_user(session, email) is not None:
            raise typer.BadParameter(f"{email} already has an account")
        session.add(User(email=email, role=Role.ADMIN, display_name=name))
    typer.echo(f"Created admin {email}")


def delete_user_account(email: str) -> None:
    """Delete an account at its owner's request. A suspended user cannot do so in the app."""
    typer.confirm(f"Delete the account of {email} and its data for good?", abort=True)
    with open_transaction() as session:
        user = find_user(session, email.strip().lower())
        if user is None:
            raise typer.BadParameter(f"{email} has no account")
        delete_account(session, user.id)
    typer.echo(f"Deleted {email}")


def create_cli() -> typer.Typer:
    """The commands that production and development share."""
    cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
    cli.command("worker")(worker.run_worker)
    cli.command("beat")(run_beat)
    cli.command("migrate")(upgrade_database)
    cli.command("create-admin")(create_admin)
    cli.command("delete-account")(delete_user_account)
    return cli


def configure_production() -> None:
    """Run the Marquee server. Settings come from the environment."""
    try:
        configure_process(ProductionSettings())
    except ValidationError as error:
        for problem in error.errors():
            variable = "".join(map(str, problem["loc"])).upper() or "Settings"
            typer.echo(f"{variable}: {problem['msg']}", err=True)
        raise typer.Exit(1) from error


def run_cli() -> None:
    cli = create_cli()
    cli.callback()(configure_production)
    cli.command("api")(run_api)
    try:
        cli()
    except OperationalError as error:
        sys.exit(f"DATABASE_URL: {str(error.orig).splitlines()[0]}")
