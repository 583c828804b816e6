"""The base of every request and response schema, and field types that features share."""

from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )


def reject_null_character(value: object) -> object:
    """PostgreSQL cannot store U+0000 in text."""
    items = value if isinstance(value, list) else [value]
    if any(isinstance(item, str) and "\x00" in item for item in items):
        raise PydanticCustomError("invalid_character", "Text contains U+0000")
    return value


class RequestModel(ApiModel):
    """A schema for client input."""

    validate_text = field_validator("*")(reject_null_character)


# For text that arrives outside a RequestModel, such as a single query parameter.
StoredText = Annotated[str, AfterValidator(reject_null_character)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
PersonName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
