from typing import Annotated

from pydantic import HttpUrl, StringConstraints, UrlConstraints

from marquee.core.schemas import Email, RequestModel


class EmailAddress(RequestModel):
    email: Email


class EmailCode(EmailAddress):
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class StaffDetails(RequestModel):
    title: Annotated[str, StringConstraints(min_length=1, max_length=80)]
    staff_url: Annotated[HttpUrl, UrlConstraints(max_length=500)]
