"""The content of an email and its rendering as text and HTML."""

from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from uuid import UUID

from pydantic import BaseModel

from marquee.core.clock import get_now
from marquee.core.settings import get_settings
from marquee.core.templates import create_template_environment

templates = create_template_environment("marquee.notifications")


class EmailAction(BaseModel):
    label: str
    url: str


class EmailContent(BaseModel):
    """All values are plain text; the HTML template escapes them."""

    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    action: EmailAction | None = None
    footer: str | None = None


def build_app_action(label: str, app_path: str) -> EmailAction:
    """Links to marquee://app_path through a web page, since mail apps drop custom schemes."""
    return EmailAction(label=label, url=f"{get_settings().public_url}/open/{app_path}")


def render_email(email_id: UUID, recipient: str, content: EmailContent) -> EmailMessage:
    settings = get_settings()
    sender_domain = parseaddr(settings.mail_from)[1].partition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = format_datetime(get_now())
    # A stable id lets the recipient's server drop a copy that a crash made the worker resend.
    message["Message-ID"] = f"<{email_id}@{sender_domain}>"
    message.set_content(templates.get_template("email.txt").render(content=content))
    message.add_alternative(templates.get_template("email.html").render(content=content), "html")
    return message
