"""Keeps email addresses and phone numbers out of text that the other side reads."""

import re

from phonenumbers import Leniency, PhoneNumberMatcher

from marquee.core.errors import InvalidInputError

EMAIL_PATTERN = re.compile(r"[\w.+-]@[\w-]+\.[a-z]{2,}", re.IGNORECASE)
# Matches by shape too, since a mistyped or unassigned number still invites outside contact.
US_PHONE_PATTERN = re.compile(r"(?<![\d.])\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}(?!\d)")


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
