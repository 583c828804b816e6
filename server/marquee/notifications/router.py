"""The page behind every link in an email."""

from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from marquee.notifications.emails import EmailAction, EmailContent, templates

APP_SCHEME = "marquee"

public_router = APIRouter(include_in_schema=False)


@public_router.get("/open/{app_path:path}")
async def show_app_link(app_path: str) -> HTMLResponse:
    content = EmailContent(
        subject="Open Marquee",
        heading="Continue in the app",
        paragraphs=["Open this page on the phone where you use Marquee."],
        action=EmailAction(label="Open Marquee", url=f"{APP_SCHEME}://{quote(app_path)}"),
        footer="No app yet? Install Marquee from your phone's app store, then come back here.",
    )
    return HTMLResponse(
        templates.get_template("email.html").render(content=content),
        headers={"Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex"},
    )
