"""US states and the regions that group them."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from marquee.catalog.data_files import read_data_file
from marquee.core.schemas import ApiModel


class State(ApiModel):
    code: str
    label: str


class Region(ApiModel):
    code: str
    label: str
    state_codes: list[str]


# ZZ is the ISO 3166 user-assigned code for an unspecified territory.
OTHER_STATE = State(code="ZZ", label="Other")


@cache
def load_states_by_code() -> dict[str, State]:
    states = [
        State(code=code, label=label)
        for region in read_data_file("regions.yaml")
        for code, label in region["states"].items()
    ]
    states.sort(key=lambda state: state.label)
    return {state.code: state for state in (*states, OTHER_STATE)}


@cache
def load_regions_by_code() -> dict[str, Region]:
    return {
        entry["code"]: Region(
            code=entry["code"], label=entry["label"], state_codes=list(entry["states"])
        )
        for entry in read_data_file("regions.yaml")
    }


def list_states() -> tuple[State, ...]:
    """Returns the states in alphabetical order, followed by OTHER_STATE."""
    return tuple(load_states_by_code().values())


def list_regions() -> tuple[Region, ...]:
    return tuple(load_regions_by_code().values())


def get_region(code: str) -> Region:
    """Raises KeyError for a code that is not in the catalog."""
    return load_regions_by_code()[code]


def format_location(city: str, state_code: str | None) -> str:
    """Returns "Austin, TX", omitting an empty part and the code of OTHER_STATE."""
    parts = (city, None if state_code == OTHER_STATE.code else state_code)
    return ", ".join(part for part in parts if part)


def validate_state_code(code: str) -> str:
    if code not in load_states_by_code():
        raise PydanticCustomError("unknown_state", "state is not a catalog code")
    return code


StateCode = Annotated[str, AfterValidator(validate_state_code)]
