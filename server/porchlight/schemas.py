"""Base classes and field types shared by the API schemas of every domain."""

import re
from datetime import UTC, datetime
from functools import partial
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from porchlight.limits import MAX_ORDERED_ID_COUNT

# The default of a PATCH field. Pydantic does not validate defaults, so the field may be omitted
# while an explicit null is accepted only if its type allows it.
UNSET: Any = None

CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
CONTROL_CHARACTER_EXCEPT_TAB = re.compile(r"[\x00-\x08\x0a-\x1f\x7f-\x9f]")
CONTROL_CHARACTER_EXCEPT_WHITESPACE = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]")
# Word processors put these into copied text, where the host can neither see nor remove them.
PASTED_LINE_BREAK = re.compile(r"[\x0b\x0c\x85]")

EARLIEST_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class ApiSchema(BaseModel):
    """A JSON object with camelCase keys. As a response, it always has every field."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(ApiSchema):
    """A request body. An unknown field is an error, because ignoring it would lose an edit."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class UpdateSchema(RequestSchema):
    """A PATCH body, in which every field defaults to `UNSET`."""

    def apply_to(self, model: object) -> None:
        """Copy the fields that the request contains to the same attributes of `model`."""
        for name, value in self.model_dump(exclude_unset=True, by_alias=False).items():
            setattr(model, name, value)


def _reject_characters(forbidden_character: re.Pattern[str], text: str) -> str:
    if forbidden_character.search(text):
        raise PydanticCustomError("invalid_characters", "must not contain control characters")
    return text


def _normalize_multiline_text(text: str) -> str:
    return _reject_characters(
        CONTROL_CHARACTER_EXCEPT_WHITESPACE, PASTED_LINE_BREAK.sub("\n", text)
    )


def _require_visible_text(text: str) -> str:
    if not text.strip():
        raise PydanticCustomError("required", "must not be blank")
    return text


def _normalize_timestamp(timestamp: datetime) -> datetime:
    if not EARLIEST_TIMESTAMP <= timestamp < LATEST_TIMESTAMP:
        raise PydanticCustomError("out_of_range", "must be between the years 1970 and 2199")
    return timestamp.astimezone(UTC)


# Text rules. List them after `Field(max_length=...)`, so that the limit is in the OpenAPI file.
SINGLE_LINE = AfterValidator(partial(_reject_characters, CONTROL_CHARACTER_EXCEPT_TAB))
MULTILINE = AfterValidator(_normalize_multiline_text)
PRINTABLE = AfterValidator(partial(_reject_characters, CONTROL_CHARACTER))
NOT_BLANK = AfterValidator(_require_visible_text)

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_normalize_timestamp)]


class OrderUpdate(RequestSchema):
    """Unknown ids are ignored. Items that are not listed go last, in their current order."""

    ordered_ids: Annotated[list[UUID], Field(max_length=MAX_ORDERED_ID_COUNT)]
