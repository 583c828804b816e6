"""Keeps email addresses and phone numbers out of text that the other side reads."""

import re
from urllib.parse import unquote_plus

from phonenumbers import Leniency, PhoneNumberMatcher
from pydantic import AfterValidator, AnyUrl
from pydantic_core import PydanticCustomError

from marquee.core.errors import InvalidInputError

EMAIL_PATTERN = re.compile(r"[\w.+-]@[\w-]+\.[a-z]{2,}", re.IGNORECASE)
# Matches by shape too, since a mistyped or unassigned number still invites outside contact.
# Ten plain digits that start with 0 or 1 are a file number or a timestamp.
US_PHONE_PATTERN = re.compile(r"(?<![\d.])(?![01]\d{9})\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}(?!\d)")
# Video hosts use long numeric ids, so in a URL only a number with separators counts.
URL_PHONE_PATTERN = re.compile(r"(?<![\w.])\(?\d{3}\)?[ .-]\d{3}[ .-]\d{4}(?!\w)")


class ContactDetailsError(InvalidInputError):
    code = "contains_contact_details"


def has_contact_details(text: str) -> bool:
    return bool(
        EMAIL_PATTERN.search(text)
        or US_PHONE_PATTERN.search(text)
        or PhoneNumberMatcher(text, "US", Leniency.STRICT_GROUPING).has_next()
    )


def reject_contact_details(text: str, *, field: str) -> None:
    if has_contact_details(text):
        raise ContactDetailsError(f"{field} contains an email address or phone number", field=field)


def build_validation_error() -> PydanticCustomError:
    return PydanticCustomError(
        ContactDetailsError.code, "Value contains an email address or phone number"
    )


def validate_public_text(text: str) -> str:
    if has_contact_details(text):
        raise build_validation_error()
    return text


def validate_public_url(url: AnyUrl) -> AnyUrl:
    text = unquote_plus(str(url))
    if EMAIL_PATTERN.search(text) or URL_PHONE_PATTERN.search(text):
        raise build_validation_error()
    return url


# Marks profile text that someone outside the family reads.
PUBLIC = AfterValidator(validate_public_text)
