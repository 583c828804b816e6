"""SMTP delivery."""

import asyncio
from email.message import EmailMessage

import aiosmtplib

from marquee.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_CODE = 500


class MailRefusedError(Exception):
    """The server refused this recipient or message for good."""


class MailDeferredError(Exception):
    """The server refused this recipient or message for now."""


class MailServerUnavailableError(Exception):
    """No message can be sent at present, whatever its recipient."""


def classify_refusal(smtp_code: int) -> Exception:
    error_class = MailRefusedError if smtp_code >= FIRST_PERMANENT_SMTP_CODE else MailDeferredError
    return error_class(f"SMTP code {smtp_code}")


def send_mail(message: EmailMessage) -> None:
    settings = get_settings()
    password = settings.smtp_password
    try:
        asyncio.run(
            aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise classify_refusal(error.recipients[0].code) from error
    except aiosmtplib.SMTPDataError as error:
        raise classify_refusal(error.code) from error
    except aiosmtplib.SMTPNotSupported as error:
        raise MailRefusedError("The server cannot deliver to a non-ASCII address") from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailServerUnavailableError(type(error).__name__) from error
