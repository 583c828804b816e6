"""The base of every request and response schema, and field types that features share."""

from collections.abc import Mapping
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from fastapi.exceptions import RequestValidationError
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    ValidationError,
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
# A client that generates the id can retry its request safely.
ClientId = Annotated[UUID, Field(default_factory=uuid4)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
PersonName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
Model = TypeVar("Model", bound=RequestModel)


def parse_form_fields(model: type[Model], fields: Mapping[str, object]) -> Model:
    """For a route that reads its own form. Errors have the format of any other request body."""
    try:
        return model.model_validate(dict(fields))
    except ValidationError as error:
        problems = [{**problem, "loc": ("body", *problem["loc"])} for problem in error.errors()]
        raise RequestValidationError(problems) from error
